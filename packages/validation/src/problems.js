import { recordKey } from '@selfcare/records';

function describeError({ keyword, instancePath, params, parentSchema, data }) {
  const path = instancePath.split('/').slice(1);
  if (keyword === 'required') {
    const name = params.missingProperty;
    const { title } = parentSchema.properties[name];
    return { field: [...path, name].join('.'), message: `${title ?? name} is required.` };
  }
  if (keyword === 'additionalProperties') {
    const field = [...path, params.additionalProperty.slice(0, 40)].join('.');
    return { field, message: `${parentSchema.title} has no field "${field}".` };
  }
  return {
    field: path.join('.'),
    message:
      data === null && parentSchema.format
        ? `${parentSchema.title} is required.`
        : `${parentSchema.title} must be ${parentSchema.description}.`,
  };
}

/** What an ajv validator finds in a value, as a list of `{ field, message }`. */
export const problemsFrom = (validate, value) =>
  validate(value)
    ? []
    : validate.errors.filter(({ keyword }) => keyword !== 'if').map(describeError);

const unless = (holds, field, message) => (holds ? [] : [{ field, message }]);

function scheduleProblems(schedule, at) {
  const { kind, weekdays, timesPerWeek, intervalDays, daysOn, anchorDate } = schedule ?? {};
  switch (kind) {
    case 'weekdays':
      return unless(weekdays?.length, `${at}.weekdays`, 'Weekdays must include at least one day.');
    case 'timesPerWeek':
      return unless(timesPerWeek, `${at}.timesPerWeek`, 'Times a week is required.');
    case 'everyNDays':
      return [
        ...unless(intervalDays, `${at}.intervalDays`, 'Repeat interval is required.'),
        ...unless(anchorDate, `${at}.anchorDate`, 'First day is required.'),
        ...unless(
          !intervalDays || (daysOn ?? 1) < intervalDays,
          `${at}.daysOn`,
          `Days on must be a whole number from 1 to ${intervalDays - 1}.`,
        ),
      ];
    default:
      return [];
  }
}

const boundsProblems = ({ startDate, endDate }) =>
  unless(
    !startDate || !endDate || startDate <= endDate,
    'endDate',
    'End date must not be before the start date.',
  );

function versionProblems({ of, key, state, updatedAt }, findProblems) {
  const inner = findProblems(of, { updatedAt, ...state });
  if (inner.length > 0)
    return inner.map(({ field, message }) => ({ field: `state.${field}`, message }));
  return unless(recordKey(of, state) === key, 'key', 'key must identify the record in state.');
}

const RULES_ACROSS_FIELDS = {
  routine: (routine) => [
    ...scheduleProblems(routine.defaultSchedule, 'defaultSchedule'),
    ...boundsProblems(routine),
    ...unless(
      !routine.reminderEnabled || routine.reminderTime,
      'reminderTime',
      'Reminder time is required.',
    ),
    ...unless(!routine.purged || routine.deletedAt, 'purged', 'purged needs deletedAt.'),
  ],
  step: (step) => [
    ...scheduleProblems(step.scheduleOverride, 'scheduleOverride'),
    ...boundsProblems(step),
  ],
  version: versionProblems,
};

export const problemFinder = (validatorOf) =>
  function findProblems(name, value) {
    const problems = problemsFrom(validatorOf(name), value);
    if (problems.length > 0) return problems;
    return RULES_ACROSS_FIELDS[name]?.(value, findProblems) ?? [];
  };

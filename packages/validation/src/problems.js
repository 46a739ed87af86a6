import { scheduleProblems } from '@selfcare/planner';
import { isLive, TYPES } from '@selfcare/records';

function describeError({ keyword, instancePath, params, parentSchema, data }) {
  const path = instancePath.split('/').slice(1);
  if (keyword === 'required') {
    const name = params.missingProperty;
    const { title } = parentSchema.properties[name];
    return { field: [...path, name].join('.'), message: `${title ?? name} is required.` };
  }
  if (keyword === 'additionalProperties') {
    const field = [...path, params.additionalProperty.slice(0, 40)].join('.');
    return { field, message: `${parentSchema.title} has no field "${field}".`, isUnknown: true };
  }
  return {
    field: path.join('.'),
    message:
      data === null && parentSchema.format
        ? `${parentSchema.title} is required.`
        : `${parentSchema.title} must be ${parentSchema.description}.`,
    ...(keyword === 'enum' && { isUnknown: true }),
  };
}

/**
 * What an ajv validator finds in a value, as a list of `{ field, message }`. `isUnknown` marks a
 * field or a choice that this release does not have, though a later one may.
 */
export const problemsFrom = (validate, value) =>
  validate(value)
    ? []
    : validate.errors.filter(({ keyword }) => keyword !== 'if').map(describeError);

const problemsOfSchedule = (type, schedule, name) =>
  scheduleProblems(schedule, { isOfStep: type === 'step' }).map(({ field, message }) => ({
    field: `${name}.${field}`,
    message,
  }));

/** What is wrong with a record whose fields are each valid. */
export function problemsAcrossFields(type, record) {
  const { fields = {}, problems } = TYPES[type] ?? {};
  return [
    ...Object.keys(fields)
      .filter((name) => fields[name].isSchedule && record[name])
      .flatMap((name) => problemsOfSchedule(type, record[name], name)),
    ...(problems && isLive(record) ? problems(record) : []),
  ];
}

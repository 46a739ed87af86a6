import { wallClockAt } from '@selfcare/planner';
import { changedFields } from '@selfcare/records';
import isEmpty from 'lodash/isEmpty.js';
import { alteredSteps, choiceAsOf, firstDayOf } from '../../forms/routine/appliesFrom.js';
import { isWaitingCopy } from '../../forms/routine/copies.js';
import { draftWithTimesApart } from '../../forms/routine/stepTimes.js';
import { selectLive } from './records.js';

const isChanged = (before, after) => !isEmpty(changedFields(before, after));

export const isDraftEdited = ({ original, routine, steps, entry = '' }) =>
  entry.trim() !== '' ||
  isChanged(original.routine, routine) ||
  steps.length !== original.steps.length ||
  steps.some((step, index) => isChanged(original.steps[index], step));

/** A step that the draft changes or removes although it is checked today, if there is one. */
export const selectAlteredCheckedStep = (state, draft) =>
  alteredSteps(draftWithTimesApart(draft)).find(({ id }) =>
    selectLive(state, 'completion', { stepId: id, date: state.clock.date }),
  );

/** The person's choice for the draft of a stored routine or, until they make one, the default. */
export function selectAppliesFrom(state, draft) {
  const { routine } = draft.original;
  if (isWaitingCopy(routine)) return 'start';
  if (draft.appliesFrom) return choiceAsOf(state.clock.date, draft);
  if (selectAlteredCheckedStep(state, draft)) return 'tomorrow';
  const { date: today, timeZone } = state.clock;
  const madeOn = routine.createdAt && wallClockAt(Date.parse(routine.createdAt), timeZone).date;
  return madeOn === today ? 'start' : 'today';
}

export const selectFirstDay = (state, draft) =>
  firstDayOf(selectAppliesFrom(state, draft), state.clock.date);

import { randomUUID as newId } from 'node:crypto';
import {
  newRamp,
  rampErrors,
  reopenRamp,
  stepsWithRamp,
  withoutStage,
  withStage,
  withStageAdded,
  withStageHeld,
} from '../../src/forms/routine/rampForm.js';
import { groupsOf, withGroupMoved, withoutStep } from '../../src/forms/routine/routineForm.js';

const steps = ['Cleanse', 'Retinoid'].map((title) => ({ id: newId(), title, productIds: [] }));
const draft = { routine: { id: newId() }, steps, original: { steps } };
const ramp = newRamp(steps[1], 'often', { startDate: '2027-03-01', newId });
const lengthsOf = ({ stages }) => stages.map(({ length, unit }) => unit && `${length} ${unit}`);

test('stages reopen as they were entered, and one can be held for a week', () => {
  const entered = withStage(ramp, 1, { length: 10, unit: 'days' });
  const reopened = reopenRamp(stepsWithRamp(draft, entered), ramp.id);
  expect(lengthsOf(reopened)).toEqual(['2 weeks', '10 days', null]);
  expect(lengthsOf(withStageHeld(reopened, 1))).toEqual(['2 weeks', '17 days', null]);
});

test('only the last stage goes on for good, as stages come and go', () => {
  expect(lengthsOf(withStageAdded(ramp, newId()))).toEqual(['2 weeks', '2 weeks', '2 weeks', null]);
  expect(lengthsOf(withoutStage(ramp, 2))).toEqual(['2 weeks', null]);
});

test('a saved step that is left with one stage keeps its start, and so its past', () => {
  const staged = { ...draft, steps: stepsWithRamp(draft, ramp) };
  const [, step, ...others] = stepsWithRamp(staged, withoutStage(withoutStage(ramp, 2), 1));
  expect([step, ...others]).toMatchObject([{ startDate: null, endDate: null, rampId: null }]);
});

test('stages are moved and removed together', () => {
  const staged = stepsWithRamp(draft, ramp);
  const titles = withGroupMoved(groupsOf(staged), 1, 0).map(({ title }) => title);
  expect(titles).toEqual(['Retinoid', 'Retinoid', 'Retinoid', 'Cleanse']);
  expect(withoutStep(staged, staged[2])).toEqual([steps[0]]);
});

test.each([
  [[], {}],
  [['stages.0.days'], { length: 0 }],
  [['stages.0.days'], { length: '' }],
  [['stages.0.days'], { length: 53 }],
  [['stages.0.title'], { title: ' ' }],
])('the errors are %j for a stage with %j', (fields, changes) => {
  expect(Object.keys(rampErrors(draft, withStage(ramp, 0, changes)))).toEqual(fields);
});

test.each([
  ['startDate', '2027-02-30'],
  ['stages', '2999-12-30'],
])('there is an error in %s for a first day of %s', (field, startDate) => {
  expect(Object.keys(rampErrors(draft, { ...ramp, startDate }))).toEqual([field]);
});

import { openDraft } from '../../src/store/edits/openDraft.js';
import { draftChanged } from '../../src/store/slices/draft.js';
import { aloneDevice } from './support/aloneDevice.js';
import { addRoutine, march } from './support/person.js';

let device;
const routine = () => device.state().draft.routine;
const open = (routineId) => device.dispatch(openDraft(routineId, { resumesNew: true }));
const change = (fields) => device.dispatch(draftChanged({ routine: { ...routine(), ...fields } }));

beforeEach(async () => (device = await aloneDevice()));

test.each([
  ['starts on the day that it is continued', {}, [march(6), march(9)]],
  ['keeps a start that was chosen', { startDate: march(3) }, [march(3), march(3)]],
])('a new routine that was left %s', async (_, fields, starts) => {
  open();
  change({ name: 'Left', ...fields });
  for (const [i, day] of [6, 9].entries()) {
    device.goTo(day);
    await device.restart();
    open();
    expect(routine()).toMatchObject({ name: 'Left', startDate: starts[i] });
  }
});

test('a draft outlasts another being opened over it', () => {
  const { id } = addRoutine(device, ['A']);
  open();
  change({ name: 'Underneath' });
  open(id);
  expect(routine().name).toBe('Skincare');
  open();
  expect(routine().name).toBe('Underneath');
});

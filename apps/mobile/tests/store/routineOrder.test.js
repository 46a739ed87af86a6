import { moveRoutine } from '../../src/store/edits/routineOrder.js';
import { selectQueued } from '../../src/store/selectors/records.js';
import { aloneDevice } from './support/aloneDevice.js';
import { addRoutine, march, sync, titlesOn } from './support/person.js';

test('a move holds on past days too, a later one writes one routine, and a new routine goes last', async () => {
  const device = await aloneDevice();
  const at = (reminderTime) => ({ reminderEnabled: true, reminderTime });
  const [a, b, c] = ['A', 'B', 'C'].map(
    (title, i) => addRoutine(device, [title], at(`0${i}:30`)).id,
  );
  device.goTo(5);
  device.dispatch(moveRoutine(c, a));
  expect(await titlesOn(device, march(2))).toEqual(['C', 'A', 'B']);

  await sync(device);
  device.dispatch(moveRoutine(a, b));
  expect(device.select(selectQueued, 'routine').map(({ record }) => record.id)).toEqual([a]);
  expect(device.select(selectQueued, 'edit')).toEqual([]);

  addRoutine(device, ['D'], at('00:00'));
  expect(await titlesOn(device, march(5))).toEqual(['C', 'B', 'A', 'D']);
});

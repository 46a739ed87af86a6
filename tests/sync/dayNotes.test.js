import { shareRoutine } from '../../apps/mobile/src/store/account.js';
import { saveDayNote } from '../../apps/mobile/src/store/edits/dayNotes.js';
import { readAllNotes } from '../../apps/mobile/src/store/history/reads.js';
import { selectNotesOn, textOf } from '../../apps/mobile/src/store/selectors/dayNotes.js';
import { march, sync } from '../../apps/mobile/tests/store/support/person.js';
import { expectOnBoth, twoDevices } from '../support/twoDevices.js';

const date = march(1);
const notesOf = (device) => device.select(selectNotesOn, date);
const shown = (device) => textOf(notesOf(device));

let both, world, a, b;
beforeEach(async () => ({ world, a, b } = both = await twoDevices()));

function write(device, text, opened = notesOf(device)) {
  world.wait(10);
  return device.dispatch(saveDayNote({ date, text, opened }));
}

async function startWith(text) {
  write(a, text);
  await sync(a, b);
}

test('when two devices write for the same day both texts are kept, and a save makes them one', async () => {
  write(a, 'Cheeks stung');
  write(b, 'Slept badly');
  await expectOnBoth(both, shown, 'Cheeks stung\n\nSlept badly');
  write(b, 'Cheeks stung, slept badly');
  await expectOnBoth(both, (device) => device.dispatch(readAllNotes()), [
    { date, text: 'Cheeks stung, slept badly' },
  ]);
});

test.each([
  ['Dry, itchy', 'Dry, red', 'Dry, itchy\n\nDry, red'],
  ['Dry, itchy', '', 'Dry, itchy'],
  ['Dry!', 'Dry!', 'Dry!'],
])('one note, changed to %j and to %j before a sync, reads %j', async (onA, onB, expected) => {
  await startWith('Dry');
  write(a, onA);
  write(b, onB);
  await expectOnBoth(both, shown, expected);
});

test('a note that arrives while the person types is not written over', async () => {
  const opened = notesOf(b);
  await startWith('From the phone');
  write(b, 'From the laptop', opened);
  await expectOnBoth(both, shown, 'From the phone\n\nFrom the laptop');
});

test('the words of a deleted note stay on no device and not on the server, until Undo', async () => {
  await startWith('A secret');
  const undo = write(a, '');
  await expectOnBoth(both, (device) => device.storedText().includes('A secret'), false);
  expect(JSON.stringify(await world.serverRecords(a))).not.toContain('A secret');
  a.dispatch(undo);
  await expectOnBoth(both, shown, 'A secret');
});

test('a share has no note of a day', async () => {
  await startWith('A secret');
  const share = await a.dispatch(shareRoutine(both.routine.id));
  const shared = JSON.stringify(await world.clientOf(b).getShare(share.id));
  expect([shared.includes('Cleanse'), shared.includes('A secret')]).toEqual([true, false]);
});

import fc from 'fast-check';
import {
  changesToCreate,
  changesToEdit,
  hiddenEdits,
  historyOf,
  mergeAll,
  THE_START,
} from '../src/index.js';

const at = (seconds) => new Date(seconds * 1000).toISOString();
const march = (day) => `2027-03-0${day}`;
const WEEK = [1, 2, 3, 4, 5, 6, 7].map(march);

/** The step's title on each day of the week; a dash where it was not there. */
function titlesFrom(changes, keep = () => true) {
  const records = mergeAll(new Map(), changes).updated.map(({ record }) => record);
  const edits = records.filter(({ field }) => field);
  const stateOn = historyOf(
    records.find(({ field }) => !field),
    edits.filter((edit) => keep(edit, edits)),
  );
  return WEEK.map((date) => stateOn(date))
    .map((state) => (state.deletedAt ? '-' : state.title))
    .join('');
}

const [made] = changesToCreate('step', { id: 'a', title: 'A' }, { at: at(0) });
const retitled = (held, title, seconds, firstDay) =>
  changesToEdit(held, { title }, { at: at(seconds), firstDay });

test('two devices that edit unaware of each other both keep their days', () => {
  const changes = [...retitled(made, 'B', 1, march(3)), ...retitled(made, 'C', 2, march(6))];
  expect(titlesFrom(changes)).toBe('AABBBCC');
});

test('a newer edit with an earlier first day covers an older one', () => {
  const first = retitled(made, 'B', 1, march(5));
  expect(titlesFrom([...first, ...retitled(first.at(-1), 'C', 2, march(3))])).toBe('AACCCCC');
  expect(titlesFrom([...first, ...retitled(made, 'C', 2, THE_START)])).toBe('CCCCCCC');
});

test('a record that was added from a day is not there before it', () => {
  const added = changesToCreate('step', made.record, { at: at(0), firstDay: march(3) });
  expect(titlesFrom([...added, ...retitled(added.at(-1), 'B', 1, THE_START)])).toBe('--BBBBB');
});

test('a whole write takes the place of the newest edit, and keeps the days before it', () => {
  const first = retitled(made, 'B', 1, march(3));
  const [byProgram] = changesToCreate('step', { id: 'a', title: 'C' }, { at: at(2) });
  expect(titlesFrom([...first, byProgram])).toBe('AACCCCC');
  expect(titlesFrom([...first, ...retitled(byProgram, 'D', 3, march(6))])).toBe('AACCCDD');
});

test('every day shows the newest edit that had begun, with or without the hidden ones', () => {
  const anyEdit = fc.record({ firstDay: fc.constantFrom(THE_START, ...WEEK), seen: fc.nat() });
  const property = fc.property(fc.array(anyEdit, { maxLength: 9 }), (edits) => {
    const [states, changes] = [[made], [made]];
    for (const [index, { firstDay, seen }] of edits.entries()) {
      changes.push(...retitled(states[seen % states.length], `${index}`, index + 1, firstDay));
      states.push(changes.at(-1));
    }
    const newestBegun = (date) => edits.findLastIndex(({ firstDay }) => firstDay <= date);
    const expected = WEEK.map(newestBegun).join('').replaceAll('-1', 'A');
    expect(titlesFrom(changes)).toBe(expected);

    const shown = new Set();
    const isKept = (edit, all) => !hiddenEdits(all).includes(edit) && shown.add(edit.value);
    expect(titlesFrom(changes, isKept)).toBe(expected);
    // Besides those of the week, only the title from before it stays.
    expect([...shown].filter((title) => !expected.includes(title)).length).toBeLessThan(2);
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});

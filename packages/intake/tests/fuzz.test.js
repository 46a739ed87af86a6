import { isCalendarDate } from '@selfcare/planner';
import { tidyLine, withStepIds } from '@selfcare/records';
import { findProblems } from '@selfcare/validation/app';
import fc from 'fast-check';
import { samplesOf } from '../../../tests/upgrade/samples.js';
import { readPeriods, readRoutines, readShelf, Unreadable } from '../src/index.js';
import { planImport, readExport } from '../src/ownExport/index.js';
import { CLUE, DRIP, FLO, SHELF } from './support/files.js';
import { ALL_TEXTS, TODAY as today } from './support/score.js';

const { readSample } = samplesOf('1.0.0');

const RUNS = { seed: 18, numRuns: Number(process.env.FUZZ_RUNS ?? 400) };
const ID = '6f1c2a9e-8b57-4c1d-9a43-0d2e7b5f3c18';
const STORED = { id: ID, updatedAt: '2027-03-01T00:00:00.000Z' };
const TEXTS = ALL_TEXTS.map(({ text }) => text);

/** Samples with pieces cut out, and with pieces of other samples, numbers and any text put in. */
function spoilt(samples) {
  const pieces = fc.constantFrom(...samples.flatMap((text) => text.split(/(?=[ \n,])/)));
  const insert = fc.oneof(
    pieces,
    pieces,
    fc.constantFrom(' 0', ' 999', '\n', '"', '(', ':', '\t', '|'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const edit = fc.tuple(fc.nat(), fc.nat(8), insert);
  const edited = fc
    .tuple(fc.constantFrom(...samples), fc.array(edit, { maxLength: 8 }))
    .map(([sample, edits]) =>
      edits.reduce((text, [place, cut, put]) => {
        const at = place % (text.length + 1);
        return text.slice(0, at) + put + text.slice(at + cut);
      }, sample),
    );
  return fc.oneof(
    edited,
    fc.array(insert, { maxLength: 40, size: 'max' }).map((parts) => parts.join('')),
  );
}

function unlessUnreadable(read) {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return null;
  }
}

test('any text gives routines and steps that the server would take', () => {
  fc.assert(
    fc.property(spoilt(TEXTS), (text) => {
      for (const { routine, steps } of readRoutines(text, { today }).routines) {
        const records = withStepIds(steps, () => ID).map(({ unsure, ...step }) => ({
          ...step,
          ...STORED,
          routineId: ID,
        }));
        expect(findProblems('routine', { ...routine, ...STORED })).toEqual([]);
        expect(records.flatMap((step) => findProblems('step', step))).toEqual([]);
      }
    }),
    RUNS,
  );
});

test('a dose put anywhere in a text, or a name on a line of its own, is in a step or among what was left out', () => {
  const marked = fc.tuple(
    spoilt(TEXTS),
    fc.nat(),
    fc.constantFrom('\nZyxa\n', '\n- Zyxa\n', '7.25 mg'),
  );
  fc.assert(
    fc.property(marked, ([sample, place, mark]) => {
      const spaces = [...sample.matchAll(/ |$/gm)];
      const at = spaces[place % spaces.length].index;
      const text = `${sample.slice(0, at)} ${mark} ${sample.slice(at)}`;
      const { routines, leftOut } = readRoutines(text, { today });
      const shown = routines.flatMap(({ routine, steps }) => [
        routine.name,
        ...steps.flatMap(({ title, note }) => [title, note]),
      ]);
      expect(tidyLine([...shown, ...leftOut].join(' ')).toLowerCase()).toContain(
        mark.replace('-', '').trim().toLowerCase(),
      );
    }),
    RUNS,
  );
});

test('any file gives real periods in order, or its cause', () => {
  const samples = [DRIP, CLUE, FLO, 'Start;End\n03.09.2026;7 Sep 26\nOct 1-5, 2026\n29/10/2026'];
  fc.assert(
    fc.property(spoilt(samples), (text) => {
      const starts = unlessUnreadable(() => readPeriods(text, { today }).starts) ?? [];
      expect(starts).toEqual(starts.filter((date) => isCalendarDate(date) && date <= today).sort());
    }),
    RUNS,
  );
});

test('any file gives products that the server would take, or its cause', () => {
  fc.assert(
    fc.property(spoilt([SHELF]), (text) => {
      const products = unlessUnreadable(() => readShelf(text, { today }).products) ?? [];
      expect(products.flatMap((each) => findProblems('product', { ...each, ...STORED }))).toEqual(
        [],
      );
    }),
    RUNS,
  );
});

test('an export with any value in any place can be planned, or gives its cause', () => {
  const old = readSample('export');
  old.records.completion.length = 5;
  const { changes } = readExport(JSON.stringify(old));
  const records = Object.fromEntries(
    changes.map(({ type }) => [
      type,
      changes.filter((each) => each.type === type).map(({ record }) => record),
    ]),
  );
  const samples = [old, { ...old, format: 2, records, stamps: {} }];
  const spoiling = fc.tuple(
    fc.constantFrom(0, 1),
    fc.array(fc.nat(), { minLength: 1, maxLength: 4 }),
    fc.jsonValue({ maxDepth: 1 }),
  );
  fc.assert(
    fc.property(spoiling, ([format, path, value]) => {
      const file = structuredClone(samples[format]);
      let [holder, key] = [file, 'records'];
      for (const step of path) {
        const keys = typeof holder[key] === 'object' ? Object.keys(holder[key] ?? {}) : [];
        if (keys.length > 0) [holder, key] = [holder[key], keys[step % keys.length]];
      }
      holder[key] = value;
      const read = unlessUnreadable(() => readExport(JSON.stringify(file)));
      const writes = read ? planImport(read, new Map(), STORED.updatedAt).writes : [];
      expect(writes.flatMap(({ after }) => findProblems(after.type, after.record))).toEqual([]);
    }),
    { ...RUNS, numRuns: RUNS.numRuns / 8 },
  );
});

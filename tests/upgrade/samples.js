// What release 1.0.0 stored, and what it showed: see 1.0.0/README.md.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { reminderTimeOf } from '@selfcare/planner';
import { TIME_SLOTS } from '@selfcare/records';
import { selectByKey, selectLive } from '../../apps/mobile/src/store/selectors/records.js';
import { daysShown } from '../../apps/mobile/tests/store/support/person.js';
import { createScratchDatabase, runSql } from '../../services/api/tests/support/databases.js';

const read = (name) => gunzipSync(readFileSync(new URL(`1.0.0/${name}.gz`, import.meta.url)));

export const readSample = (name) => JSON.parse(read(`${name}.json`));

const recorded = readSample('days');

export const NOW = recorded.now;

/** The keys and values that a sample device had, as its storage held them. */
export const storedValues = ({ values }) =>
  Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);

/** A throw-away copy of the server's database, as `{ location, remove() }`. */
export async function sampleDatabase(postgresUrl) {
  const database = await createScratchDatabase(postgresUrl);
  if (postgresUrl) {
    await runSql(database.location, `${read('server.postgres.sql')}`);
  } else {
    mkdirSync(dirname(database.location));
    writeFileSync(database.location, read('server.sqlite'));
  }
  return database;
}

/** A device in `world` that has been updated, and not yet started. */
export function sampleDevice(world, name) {
  const sample = readSample(name);
  const device = world.device();
  Object.assign(device, { keychain: sample.keychain, oldValues: new Map(storedValues(sample)) });
  device.boot();
  return device;
}

// 1.0.0 listed a step's products in the order in which they happened to reach the device.
const withSortedProducts = (line) =>
  line
    .split(' | ')
    .map((part, i) => (i === 6 ? part.split(', ').sort().join(', ') : part))
    .join(' | ');

/** What 1.0.0 showed on the unsynced `device`, from the `server` alone, or once all was `merged`. */
export const daysIn1_0_0 = (view) =>
  recorded[view].map(({ date, position, tracking, entries }) => ({
    date,
    // It also drew a phase on days on which tracking was off.
    position: tracking ? position : null,
    lines: entries.map((index) => withSortedProducts(recorded.entries[index])),
  }));

/** The same of a device that runs this release. */
export async function daysOn(device) {
  const days = await daysShown(device, recorded.from, recorded.to);
  const shelf = device.select(selectByKey, 'product');
  const lineOf = (date, slot, { routine, step, stepId, productIds }) =>
    [
      slot,
      routine.name,
      routine.category,
      reminderTimeOf(routine) ?? '-',
      step.title,
      step.note || '-',
      productIds.map((id) => shelf[id].name).join(', ') || '-',
      device.select(selectLive, 'completion', { stepId, date }) ? 'done' : 'open',
    ].join(' | ');
  return days.map((day) => ({
    date: day.date,
    position: day.position,
    lines: TIME_SLOTS.flatMap((slot) =>
      day[slot].map((entry) => withSortedProducts(lineOf(day.date, slot, entry))),
    ),
  }));
}

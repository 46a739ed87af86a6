// What each release stored, and what it showed: see the README in its folder.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createScratchDatabase, runSql } from '../../services/api/tests/support/databases.js';
import { describeDays, withSortedProducts } from './describeDays.js';
import { readSampleFile } from './readSampleFile.js';

/** The keys and values that a device of format 1 had, as its storage held them. */
export const storedValues = ({ values = {} }) =>
  Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);

export function samplesOf(release) {
  const read = (name) => readSampleFile(release, name);
  const readSample = (name) => JSON.parse(read(`${name}.json`));
  const recorded = readSample('days');

  return {
    NOW: recorded.now,
    readSample,

    /** A throw-away copy of the server's database, as `{ location, remove() }`. */
    async sampleDatabase(postgresUrl) {
      const database = await createScratchDatabase(postgresUrl);
      if (postgresUrl) {
        await runSql(database.location, `${read('server.postgres.sql')}`);
      } else {
        mkdirSync(dirname(database.location));
        writeFileSync(database.location, read('server.sqlite'));
      }
      return database;
    },

    /** A device in `world` that has been updated, and not yet started. */
    sampleDevice(world, name) {
      const sample = readSample(name);
      const device = Object.assign(world.device(), {
        keychain: sample.keychain,
        rows: new Map(sample.rows?.map((row) => [row.key, row])),
        oldValues: new Map(storedValues(sample)),
      });
      device.boot();
      return device;
    },

    /** What the release showed on the unsynced `device`, from the `server`, or with both `merged`. */
    recordedDays: (view) =>
      recorded[view].map(({ date, position, tracking = true, entries }) => ({
        date,
        // 1.0.0 also drew a phase on days on which tracking was off.
        position: tracking ? position : null,
        lines: entries.map((index) => withSortedProducts(recorded.entries[index])),
      })),

    /** What a device shows of the same days now. */
    daysOn: (device) => describeDays(device, recorded.from, recorded.to),
  };
}

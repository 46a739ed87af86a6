// Run as a process of its own, since a process's time zone is fixed when it starts.
import { readFileSync } from 'node:fs';
import { datesOfStep } from './build.js';

const dates = JSON.parse(readFileSync(0, 'utf8')).map(({ routine, steps, from, to }) =>
  steps.map(({ id }) => datesOfStep({ routines: [routine], steps }, id, from, to)),
);
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
process.stdout.write(JSON.stringify({ timeZone, dates }));

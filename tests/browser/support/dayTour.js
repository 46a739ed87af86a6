import { check, routine } from './records.js';
import { visitor } from './tour.js';

const every = (intervalDays, anchorDate, more) => ({
  kind: 'everyNDays',
  intervalDays,
  anchorDate,
  ...more,
});

/** A Monday with a finished morning, a turn, a wash that waits, and a medicine for when it's needed. */
export function busyAccount() {
  const turn = (title, anchorDate) => ({
    title,
    takesTurns: true,
    scheduleOverride: every(3, anchorDate),
  });
  const morning = routine('Morning skin', [
    'Rinse',
    'Vitamin C',
    'Eye cream',
    'Moisturise',
    'Sunscreen',
    'Lip balm',
  ]);
  const night = routine(
    'Skin cycling',
    [
      { title: 'Cleanse', durationSeconds: 60, waitSeconds: 1200 },
      turn('Retinoid', '2027-02-26'),
      turn('Exfoliate', '2027-02-27'),
      'Night cream',
    ],
    { timeSlot: 'evening' },
  );
  const other = (name, title, category, defaultSchedule) =>
    routine(name, [title], { category, timeSlot: 'evening', defaultSchedule });
  return [
    ...morning,
    ...morning.slice(1).map((step) => check(step, '2027-03-01', '07:40')),
    ...night,
    check(night[2], '2027-02-26', '07:40'),
    ...other('Wash day', 'Shampoo', 'hair_care', every(4, '2027-02-27', { fromLastDone: true })),
    ...other('Pain', 'Painkiller', 'medications', { kind: 'asNeeded' }),
    ...other('Swim', 'Twenty lengths', 'exercise', { kind: 'weekdays', weekdays: [0, 3] }),
  ];
}

/** Visits what follows a day that goes differently: menus, adding, pausing and filtering. */
export async function dayTour(app, look) {
  const { visit, tab } = visitor(app, look);

  await visit('busy-today', app.button(/^Morning skin Done/));
  await visit('start', app.button('Stop the timer'), 'Start Skin cycling', 'Time 1 min');
  await visit('wait', app.button('Go on now'), 'Done');
  await visit('waiting-row', app.text(/^Wait \d/), 'Close');
  await app.step('Cleanse').click();
  await visit('step-menu', app.button(/^Rest tonight/), 'More for Retinoid');
  await visit('move-to', app.button('Move to tomorrow'), 'Pick a day');
  await visit(
    'moved',
    app.text('Moved to tomorrow').first(),
    'Move to tomorrow',
    'More for Night cream',
    /^Skip this time/,
    app.step('Cleanse'),
  );
  await visit('done-menu', app.button(/^Did it again/), 'More for Cleanse');
  await visit('time-done', app.field('Done at'), /^Done at/);
  await visit('add', app.button(/^Painkiller/), 'Cancel', 'Add to today');
  await visit('instead-of', app.button(/^Yes/), /^Twenty lengths/);
  await visit('dots', app.button('Showing All routines'), /^Yes/, tab('Calendar'));
  await visit('filter', app.button('Wash day'), 'Showing All routines');
  await visit('tints', app.button('Pause routines'), 'Cancel', tab('Routines'));
  await visit('pause', app.field('Last day'), 'Pause routines');
  await visit('week', app.button('More for Exfoliate'), 'Back', /^Skin cycling Evening/);
  await visit(
    'night',
    app.field('The night ends at'),
    'Back',
    tab('Settings'),
    /^End of the night/,
  );
  await visit('reminders', app.radio('Steps too'), 'Cancel', /^Reminders/);
  await visit(
    'several-times',
    app.field('Time 3'),
    'Back',
    tab('Routines'),
    /^Pain Evening/,
    'Edit',
    app.toggle('Several times a day'),
  );
  await visit(
    'step-timers',
    app.field('Wait'),
    'Edit Painkiller',
    /^Time of day/,
    /^Timer and wait/,
    app.toggle('Wait after it'),
  );
}

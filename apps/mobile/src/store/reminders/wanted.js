// What should ring on this device: the planner's reminders, their repeats, snoozes and timers.
import {
  LONGEST_INTERVAL_DAYS,
  MAX_PENDING_REMINDERS,
  planReminders,
  remindersBetween,
} from '@selfcare/planner';
import { DAY_MS } from '@selfcare/records';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import { isMedicine } from '../../forms/exceptions.js';
import { reminderText, timerText } from '../../text/reminderText.js';
import { recentDays } from '../device/loadDays.js';
import { selectAccess } from '../selectors/account.js';
import { CHECK_TYPES } from '../selectors/checks.js';
import { selectPlanInput, selectPreference } from '../selectors/plan.js';
import { selectAllOf } from '../selectors/records.js';
import { selectTimers } from '../selectors/timers.js';
import { selectStillOpen } from './openSteps.js';

const MINUTE_MS = 60_000;
// Android may delay a reminder by an hour, and by more while it saves the battery.
const LONGEST_DELAY_MS = 3 * 60 * MINUTE_MS;
// Snoozes and timers take their places from the reminders, but never all of them.
const MOST_EXTRAS = MAX_PENDING_REMINDERS / 3;

function inputWithChecks(state) {
  const input = selectPlanInput(state);
  const { from } = recentDays(state.clock.date);
  const recent = CHECK_TYPES.flatMap((type) => selectAllOf(state, type));
  return {
    ...input,
    completions: [...input.completions, ...recent.filter(({ date }) => date >= from)],
  };
}

const spanOf = (state, now, until) => ({
  now,
  until,
  timeZone: state.clock.timeZone,
  nightEnds: selectPreference(state, 'nightEnds'),
});

const accessEndOf = (state) => selectAccess(state).endsAt - state.sync.checkpoint.clockOffset;

/** The next reminders that fit in `room` places. They end with access, and the last one says so. */
export function selectUpcoming(state, now, room = MAX_PENDING_REMINDERS) {
  const placesEach = selectPreference(state, 'askAgainMinutes') ? 2 : 1;
  const limit = Math.max(1, Math.floor(room / placesEach));
  const end = accessEndOf(state);
  if (end <= now) return [];
  const span = spanOf(state, now, end + LONGEST_INTERVAL_DAYS * DAY_MS);
  const all = planReminders(inputWithChecks(state), { ...span, limit });
  return all
    .map((reminder, i) => (all[i + 1]?.at >= end ? { ...reminder, isLast: true } : reminder))
    .filter(({ at }) => at < end);
}

const namingOf = (state) => ({
  names: selectPreference(state, 'reminderNames'),
  steps: selectAllOf(state, 'step'),
});

// Done must not check a medicine along with something else, which the person may have meant alone.
const buttonsFor = (entries) =>
  entries.length > 1 && entries.some(({ routine }) => isMedicine(routine)) ? 'open' : 'done';

/** With a `timeZone` it is for a time on the clock, and without one for an instant. */
const notificationOf = (state, { entries, isLast, isAgain, ...when }) => ({
  ...when,
  ...reminderText({ entries, isLast, isAgain }, namingOf(state)),
  buttons: buttonsFor(entries),
  userId: state.session.userId,
  steps: entries.map(({ stepId, date }) => ({ stepId, date })),
});

function snoozed(state, snoozes) {
  const wait = selectPreference(state, 'snoozeMinutes') * MINUTE_MS;
  return uniqBy([...snoozes].reverse(), ({ steps }) => JSON.stringify(steps))
    .map(({ at, steps }) => ({
      key: `snoozed/${at}`,
      at: at + wait,
      entries: selectStillOpen(state, steps),
      isAgain: true,
    }))
    .filter(({ at, entries }) => entries.length > 0 && at < accessEndOf(state))
    .map((reminder) => notificationOf(state, reminder));
}

export const timerKeyOf = ({ kind, entry, date, endsAt }) =>
  `${kind}/${entry.stepId}/${date}/${endsAt}`;

const ofTimer = (state, timer) => ({
  key: timerKeyOf(timer),
  at: timer.endsAt,
  ...timerText(timer, namingOf(state)),
  opens: { routineId: timer.entry.routineId, date: timer.date, slot: timer.slot },
});

/**
 * `planned` lie ahead. `overdue` may have rung, and are wanted only if they have not. `setFor` has,
 * by key, the instant that each was last set for: after a flight it can lie on the other side of now.
 */
export function selectWanted(state, { now, snoozes, setFor }) {
  const isRecent = ({ key, at }) => (setFor[key] ?? at) > now - LONGEST_DELAY_MS;
  const extras = [
    ...snoozed(state, snoozes),
    ...selectTimers(state).map((timer) => ofTimer(state, timer)),
  ]
    .filter(isRecent)
    .slice(0, MOST_EXTRAS);

  const { timeZone } = state.clock;
  const onTheClock = ({ wallTime, ...reminder }) => ({ ...reminder, key: wallTime, timeZone });
  const pastSpan = spanOf(state, now - DAY_MS, Math.min(now + 1, accessEndOf(state)));
  const past = remindersBetween(inputWithChecks(state), pastSpan).map(onTheClock);

  const againAfter = selectPreference(state, 'askAgainMinutes') * MINUTE_MS;
  const repeatsOf = (reminders) =>
    reminders
      .filter(({ key }) => againAfter && !snoozes.some((snooze) => snooze.key === key))
      .map(({ key, at, entries }) => ({
        key: `${key}/again`,
        at: at + againAfter,
        timeZone,
        entries,
        isAgain: true,
      }));
  const owed = repeatsOf(past.filter(({ key }) => key in setFor)).filter(isRecent);

  const room = MAX_PENDING_REMINDERS - [...extras, ...owed].filter(({ at }) => at > now).length;
  const upcoming = selectUpcoming(state, now, room).map(onTheClock);
  const reminders = [...past.filter(isRecent), ...owed, ...upcoming, ...repeatsOf(upcoming)];

  const [overdue, planned] = partition(
    [...reminders.map((reminder) => notificationOf(state, reminder)), ...extras].sort(
      (a, b) => a.at - b.at,
    ),
    ({ key, at }) => at <= now || setFor[key] <= now,
  );
  return { planned, overdue };
}

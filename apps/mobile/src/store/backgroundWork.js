import debounce from 'lodash.debounce';
import { refreshAccount, registerForPush } from './account.js';
import { retryFailedWrite } from './device/keepOutbox.js';
import { refreshReminders } from './reminders/refresh.js';
import { answerReminder } from './reminders/wakeUp.js';
import { selectAccount, selectOutbox } from './selectors/account.js';
import { selectPlanInput } from './selectors/plan.js';
import { selectConfirmed, selectLive, selectQueued } from './selectors/records.js';
import { sendWaitingSignOuts } from './waitingSignOuts.js';
import { readClock } from './slices/clock.js';
import { syncNow } from './sync/syncNow.js';

// A laptop that wakes, or a changed time zone, sends no event: only a look at the clock tells.
const CLOCK_CHECK_MS = 1000;
const AFTER_EDIT_MS = 500;
const AFTER_OPENING_MS = 1000;
const RETRY_MS = { first: 2000, longest: 60_000 };

/** Calls `react` whenever one of the values that `select` lists has changed. */
function watch(store, select, react) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const next = select(store.getState());
    const hasChanged = next.some((value, i) => value !== last[i]);
    last = next;
    if (hasChanged) react(store.getState());
  });
}

/** Syncs now; then again with back-off until it works, and after that once a minute. */
function syncLoop(store) {
  let timer;
  let wait = RETRY_MS.first;
  let isStopped = false;
  async function run() {
    store.dispatch(retryFailedWrite());
    const succeeded = await store.dispatch(syncNow());
    clearTimeout(timer);
    if (isStopped || !store.getState().session.userId) return;
    timer = setTimeout(run, succeeded ? RETRY_MS.longest : wait);
    wait = succeeded ? RETRY_MS.first : Math.min(wait * 2, RETRY_MS.longest);
  }
  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }
  return { run, stop };
}

const reminderInputs = (state) => [
  state.session.status,
  state.clock.timeZone,
  selectAccount(state),
  selectPlanInput(state),
  selectLive(state, 'preferences', {}),
  state.timers,
  selectConfirmed(state, 'completion'),
  selectQueued(state, 'completion'),
  selectQueued(state, 'addition'),
];

/** Keeps the clock, the sync and the reminders going. Returns the function that stops them. */
export function startBackgroundWork(store, { appEvents, pushChannel, reminders }) {
  // Each of these runs again on the next occasion, so a failure needs no more than that.
  const attempt = (thunk) => store.dispatch(thunk).catch(() => {});
  const sync = syncLoop(store);
  const syncSoon = debounce(sync.run, AFTER_EDIT_MS, { maxWait: 10 * AFTER_EDIT_MS });
  const remindSoon = debounce(() => attempt(refreshReminders()), AFTER_EDIT_MS);

  function catchUp() {
    store.dispatch(readClock());
    remindSoon();
    attempt(sendWaitingSignOuts());
    if (!store.getState().session.userId) return;
    sync.run();
    attempt(refreshAccount());
  }

  function beginSession() {
    catchUp();
    if (store.getState().session.userId) attempt(registerForPush());
  }

  // A device that has the person's routines draws Today first.
  const beginSessionSoon = debounce(beginSession, AFTER_OPENING_MS);
  function followSession({ sync: { checkpoint } }) {
    beginSessionSoon();
    if (!checkpoint.hasCurrent) beginSessionSoon.flush();
  }

  // The phone may suspend the app before a timer fires.
  function finishUp() {
    store.dispatch(retryFailedWrite());
    syncSoon.flush();
    remindSoon.flush();
  }

  const ticker = setInterval(() => store.dispatch(readClock()), CLOCK_CHECK_MS);
  const stops = [
    watch(store, ({ session }) => [session.userId], followSession),
    watch(
      store,
      ({ outbox }) => [outbox],
      (state) => selectOutbox(state).waiting.length > 0 && syncSoon(),
    ),
    watch(store, reminderInputs, remindSoon),
    appEvents.onForeground(catchUp),
    appEvents.onConnectionChange(catchUp),
    appEvents.onBackground(finishUp),
    pushChannel.onMessage(catchUp),
    reminders.onAnswer((answer) => attempt(answerReminder(answer))),
    () => clearInterval(ticker),
    sync.stop,
    beginSessionSoon.cancel,
    syncSoon.cancel,
    remindSoon.cancel,
  ];
  followSession(store.getState());
  return () => stops.forEach((stop) => stop());
}

// Done and Snooze on a notification, what takes one off the screen, and timers.
import { moveStep } from '../../../src/store/edits/moves';
import { setPreferences } from '../../../src/store/edits/preferences';
import { endTimer, extendTimer, startDuration } from '../../../src/store/edits/timers';
import { selectLive } from '../../../src/store/selectors/records';
import { selectTimers } from '../../../src/store/selectors/timers';
import { signOut } from '../../../src/store/signOut';
import { OFFLINE } from '../../store/support/aloneDevice';
import {
  addRoutine,
  editRoutine,
  entriesOn,
  newStep,
  openDay,
  toggle,
} from '../../store/support/person';
import { nativeModules, notifications } from '../support/notifications';
import { phoneInPocket } from '../support/pocket';
import { tasks } from '../support/tasks';

const MONDAY = '2027-03-01';
const AT_ELEVEN = { reminderEnabled: true, reminderTime: '23:00', timeSlot: 'evening' };

let phone, routine;
const ringTimes = () => phone.rung.map(({ wallTime }) => wallTime.slice(8));
const onScreen = () => [...notifications.presented.keys()];
const buttons = () =>
  notifications.buttonsOf(phone.rung.at(-1).key).map((each) => each.buttonTitle);

/** The minute at which each step was checked on Monday. */
async function checks(stepIds = routine.stepIds) {
  let found;
  await phone.use(async () => {
    await openDay(phone, MONDAY);
    found = stepIds.map((stepId) =>
      phone.select(selectLive, 'completion', { stepId, date: MONDAY }),
    );
  });
  return found.map((check) => check?.completedAt.slice(8, 16));
}

beforeEach(async () => {
  phone = await phoneInPocket('2027-03-01T12:00Z');
  await phone.use(() => (routine = addRoutine(phone, ['Cleanse', 'Cream'], AT_ELEVEN)));
});

describe('Done', () => {
  test('at 00:20, offline and with the app closed, checks the evening before at 00:20', async () => {
    phone.waitUntil('2027-03-02T00:20Z');
    jest.spyOn(phone.api, 'sync').mockRejectedValue(OFFLINE);
    await phone.answer('Done');
    expect(onScreen()).toEqual([]);
    phone.waitUntil('2027-03-04T09:00Z');
    expect(await checks()).toEqual(['02T00:20', '02T00:20']);
  });

  test('leaves an earlier check as it is, and a step that was added since open', async () => {
    phone.waitUntil('2027-03-01T23:05Z');
    let added;
    await phone.use(async () => {
      await toggle(phone, routine.stepIds[0]);
      added = newStep(phone, 'Oil');
      editRoutine(phone, routine.id, {}, (steps) => [...steps, added]);
    });
    phone.waitUntil('2027-03-01T23:30Z');
    await phone.answer('Done');
    expect(await checks([...routine.stepIds, added.id])).toEqual([
      '01T23:05',
      '01T23:30',
      undefined,
    ]);
  });

  test('reported twice, does not check again what was unchecked meanwhile', async () => {
    phone.waitUntil('2027-03-01T23:05Z');
    const { again } = await phone.answer('Done');
    await phone.use(() => toggle(phone, routine.stepIds[0]));
    await phone.use(again);
    expect(await checks()).toEqual([undefined, '01T23:05']);
  });

  test('while the keychain is locked, is kept with its time until the account opens', async () => {
    phone.waitUntil('2027-03-01T23:05Z');
    phone.services.sessionToken.load = () => Promise.reject(new Error('Locked'));
    await phone.answer('Done');
    phone.waitUntil('2027-03-02T08:00Z');
    expect(await checks()).toEqual(['01T23:05', '01T23:05']);
  });

  test('is offered for one medicine alone, and not for one among other things', async () => {
    const pill = (reminderTime) =>
      addRoutine(phone, ['Pill'], { ...AT_ELEVEN, reminderTime, category: 'medications' });
    await phone.use(() => ['20:00', '23:00'].map(pill));
    phone.waitUntil('2027-03-01T20:00Z');
    expect(buttons()).toEqual(['Done', 'Snooze']);
    phone.waitUntil('2027-03-01T23:00Z');
    expect(buttons()).toEqual(['Open', 'Snooze']);
    expect((await phone.answer('Open')).opensApp).toBe(true);
    expect(await checks()).toEqual([undefined, undefined]);
  });
});

describe('ringing again', () => {
  test('Snooze rings once more, in place of asking again, and its Done is for that evening', async () => {
    await phone.use(() =>
      phone.dispatch(setPreferences({ askAgainMinutes: 60, snoozeMinutes: 30 })),
    );
    phone.waitUntil('2027-03-01T23:45Z');
    await phone.answer('Snooze');
    phone.waitUntil('2027-03-02T00:20Z');
    expect(ringTimes()).toEqual(['01T23:00', '02T00:15']);
    await phone.answer('Done');
    expect(await checks()).toEqual(['02T00:20', '02T00:20']);
  });

  test('it asks once more only while a step is open, and stays within 60', async () => {
    await phone.use(() => phone.dispatch(setPreferences({ askAgainMinutes: 30 })));
    expect(notifications.pending.size).toBe(60);
    phone.waitUntil('2027-03-01T23:10Z');
    await phone.use();
    phone.waitUntil('2027-03-02T23:10Z');
    await phone.answer('Done');
    phone.waitUntil('2027-03-03T12:00Z');
    expect(ringTimes()).toEqual(['01T23:00', '01T23:30', '02T23:00']);
  });
});

describe('a notification leaves the screen', () => {
  beforeEach(() => phone.waitUntil('2027-03-01T23:05Z'));

  test('once each of its steps is checked or skipped', async () => {
    await phone.use(() => toggle(phone, routine.stepIds[0]));
    expect(onScreen()).toHaveLength(1);
    await phone.use(async () =>
      phone.dispatch(moveStep((await entriesOn(phone, MONDAY))[1], MONDAY, null)),
    );
    expect(onScreen()).toEqual([]);
  });

  test('when a sync in the background brings the checks of another device', async () => {
    const updatedAt = new Date().toISOString();
    const changes = routine.stepIds.map((stepId) => ({
      type: 'completion',
      record: { stepId, date: MONDAY, updatedAt },
    }));
    await phone.api.sync({ changes });
    await tasks.run('background');
    expect(onScreen()).toEqual([]);
  });

  test('when the person signs out', async () => {
    await phone.use(() => phone.dispatch(signOut()));
    expect([onScreen(), notifications.pending.size]).toEqual([[], 0]);
  });
});

test('a check cancels its reminder, moves the last one on, and touches no other', async () => {
  const scheduler = nativeModules.ExpoNotificationScheduler;
  const keysOf = (call) => scheduler[call].mock.calls.map(([key]) => key.slice(5, 10));
  await phone.use(async () => {
    jest.clearAllMocks();
    for (const stepId of routine.stepIds) await toggle(phone, stepId);
    expect(keysOf('cancelScheduledNotificationAsync')).toEqual([]);
  });
  expect(keysOf('cancelScheduledNotificationAsync')).toEqual(['03-01', '04-29']);
  expect(keysOf('scheduleNotificationAsync')).toEqual(['04-29', '04-30']);
});

describe('timers', () => {
  let stepIds;
  const timer = () => phone.select(selectTimers)[0];

  beforeEach(async () => {
    const steps = [
      { title: 'Retinoid', waitSeconds: 1200 },
      { title: 'Mask', durationSeconds: 600 },
    ];
    await phone.use(() => ({ stepIds } = addRoutine(phone, steps)));
    phone.waitUntil('2027-03-01T13:00Z');
  });

  test('a wait rings with the app closed, later if time was added, and names nothing', async () => {
    await phone.use(() => toggle(phone, stepIds[0]));
    await phone.use(() => phone.dispatch(extendTimer(timer(), 300)));
    phone.waitUntil('2027-03-01T14:00Z');
    expect(phone.rung).toMatchObject([
      {
        wallTime: '2027-03-01T13:25',
        title: 'Your wait is over',
        body: 'Go on when you are ready.',
      },
    ]);
  });

  test.each([
    ['is ended', () => phone.dispatch(endTimer(timer()))],
    ['loses its check', () => toggle(phone, stepIds[0])],
    ['is overtaken by the next check', () => toggle(phone, stepIds[1])],
  ])('a wait that %s does not ring', async (_, change) => {
    await phone.use(() => toggle(phone, stepIds[0]));
    await phone.use(change);
    phone.waitUntil('2027-03-01T14:00Z');
    expect(phone.rung).toEqual([]);
  });

  test('a check that is entered the next day starts no wait', async () => {
    phone.waitUntil('2027-03-02T09:00Z');
    await phone.use(() => toggle(phone, stepIds[0], MONDAY));
    phone.waitUntil('2027-03-02T10:00Z');
    expect(ringTimes()).toEqual(['01T23:00']);
  });

  test('a duration rings from its start, checks nothing, and leaves with the check', async () => {
    await phone.use(async () =>
      phone.dispatch(startDuration((await entriesOn(phone, MONDAY))[1], MONDAY)),
    );
    phone.waitUntil('2027-03-01T13:15Z');
    expect(phone.rung).toMatchObject([{ wallTime: '2027-03-01T13:10', title: 'Time is up' }]);
    expect(await checks(stepIds)).toEqual([undefined, undefined]);
    await phone.use(() => toggle(phone, stepIds[1]));
    expect(onScreen()).toEqual([]);
  });
});

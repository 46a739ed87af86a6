import { EMAIL, expect, test } from '../support/fixtures.js';

const DAY_MS = 86_400_000;
const TURN = ['Exfoliate', 'Night serum', 'Recovery cream', 'Recovery cream'];
const EVENTS = { trialEnded: 15, flight: 18, offline: 22, online: 29, period: 33, last: 42 };

/** Day 1 is Monday 1 March. The last period began that day; the next comes four days late. */
function stepsOn(day) {
  const isPeriod = day <= 5 || (day >= 29 && day < EVENTS.period + 5);
  return [
    'Cleanse',
    'Moisturise',
    'Sunscreen',
    ...(isPeriod ? ['Heat pad'] : []),
    'Cleanse',
    TURN[(day - 1) % 4],
  ];
}

async function setUp(app) {
  await app.signUp(EMAIL, 'Ana');
  for (const example of ['Simple morning', 'Skin cycling']) {
    await app.newRoutine();
    await app.tap(example);
    await app.saveRoutine();
  }
  await app.startRoutine('Period comfort', ['Heat pad']);
  await app.radio('Afternoon').click();
  await app.tap(/^Cycle /);
  await app.checkbox(/^Menstrual/).click();
  await app.saveRoutine();
  await app.trackCycle('2027-03-01');
  await app.page.goto('/today');
}

test("six weeks: three routines, the trial's end, a journey, a week offline and a late period", async ({
  world,
}) => {
  test.slow();
  const app = await world.openBrowser({ timezoneId: undefined, serviceWorkers: 'allow' });
  const session = await app.page.context().newCDPSession(app.page);
  const moveTo = (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
  await moveTo('Europe/Berlin');
  await setUp(app);

  for (let day = 1; day <= EVENTS.last; day += 1) {
    // 16:00 UTC is the same date in Berlin and in Los Angeles.
    await world.travelTo(new Date(Date.parse('2027-02-28T16:00:00Z') + day * DAY_MS).toISOString());
    if (day === EVENTS.flight) {
      await moveTo('America/Los_Angeles');
      await expect(app.text('Good morning, Ana')).toBeVisible();
    }
    if (day === EVENTS.offline || day === EVENTS.online) {
      await app.page.context().setOffline(day === EVENTS.offline);
      await app.page.reload();
    }
    await app.expectSteps(stepsOn(day));
    if (day === EVENTS.trialEnded) {
      await app.newRoutine();
      await app.radio(/^Yearly/).click();
      await app.tap('Subscribe');
    }
    if (day === EVENTS.period) {
      await app.tap(/Log period$/);
      await app.tap('My period started today');
    }
    await app.step('Sunscreen').click();
    await expect(app.step('Sunscreen')).toBeChecked();
  }

  const other = await world.openBrowser();
  await expect(app.text(/waiting to sync|Offline/)).toBeHidden();
  await app.tab('Settings');
  await app.tap(/^Sign out/);
  await expect(app.button('Sign in')).toBeVisible();
  await other.signIn(EMAIL);
  await expect(other.button('Follicular · day 10')).toBeVisible();
  const done = (day) =>
    stepsOn(day).map((title) => (title === 'Sunscreen' ? '✓ Sunscreen' : title));
  await other.expectDay('2027-03-03', done(3));
  await other.expectDay('2027-03-25', done(25));
  // The predicted period did not happen, so its days are luteal now.
  await other.expectDay(
    '2027-03-30',
    done(30).filter((title) => title !== 'Heat pad'),
  );
});

// The screens that the other tests pass by, drawn with content as a phone would draw them.
import { screen } from '@testing-library/react-native';
import { changeCycleSettings, logPeriod } from '../../src/store/edits/cycle';
import { addProduct, addRoutine, march, sync } from '../store/support/person';
import { control, follow, heading, newPhone, openApp, tap } from './support/app';
import { pick } from './support/picker';

let ids;
beforeEach(async () => {
  const phone = await newPhone();
  const product = addProduct(phone, 'Serum', { brand: 'Plain', rating: 4, notes: 'Mild' });
  const steps = [{ title: 'Apply', note: 'Two drops', productIds: [product] }, 'Rest'];
  const routine = addRoutine(phone, steps, { cyclePhases: ['luteal'] }).id;
  phone.dispatch(changeCycleSettings({ enabled: true }));
  phone.dispatch(logPeriod('2027-02-13'));
  const share = { id: '1', routineId: routine, routineName: 'Skincare', createdAt: march(1) };
  phone.api.listShares = async () => ({ shares: [{ ...share, url: 'selfcare://s/1' }] });
  ids = { product, routine };
  await sync(phone);
  await openApp(phone);
});

const goTo = (path) => follow(`selfcare://${path.replace(/:(\w+)/, (_, name) => ids[name])}`);

test.each([
  ['calendar/2027-02-14', 'Calendar'],
  ['routines', 'Routines'],
  ['routines/:routine', 'Skincare'],
  ['routines/:routine/share', 'Share routine'],
  ['routines/gone', 'No such routine'],
  ['shelf', 'Shelf'],
  ['shelf/:product', 'Serum'],
  ['edit/product/:product', 'Edit product'],
  ['settings', 'Settings'],
  ['settings/cycle', 'Cycle'],
  ['settings/links', 'Shared links'],
  ['settings/password', 'Set a password'],
])('the link to %s opens "%s"', async (path, title) => {
  await goTo(path);
  expect(heading(title)).toBeVisible();
});

test('the editor opens Take turns', async () => {
  await goTo('edit/routine/:routine');
  await tap('Take turns');
  expect(heading('Take turns')).toBeVisible();
});

test('a period logged with the date picker moves the phase, and Undo moves it back', async () => {
  await tap(/Luteal · day 17/);
  await tap('Another day');
  await pick('Period start', 'date', '2027-02-27T00:00:00Z');
  await tap('Log this day');
  expect(control(/Menstrual · day 3/)).toBeVisible();
  expect(screen.queryByText('Apply')).toBeNull();

  await tap('Undo');
  expect(screen.getByText('Apply')).toBeVisible();
});

// Every screen, drawn with content as a phone would draw it. A new route needs a row in SCREENS.
import { screen } from '@testing-library/react-native';
import { linking } from '../../src/navigation/linking';
import { control, heading, settle, tap, type } from './support/app';
import { openFullPhone } from './support/fullPhone';
import { pick } from './support/picker';

async function pasteUnclearList() {
  type('Add a step', 'Toner\nMask 1-2x a week');
  await settle();
}

// The route, its heading, the link that leads there, and a button to tap or a function after that.
const SCREENS = [
  ['Today', 'Morning', 'today'],
  ['Start', 'Apply', 'start/:routine/2027-03-01/morning'],
  ['Start', 'Nothing to go through', 'start/gone/2027-13-01/never'],
  ['Calendar', 'Calendar', 'calendar/2027-02-14'],
  ['Routines', 'Routines', 'routines'],
  ['RoutineDetail', 'Skincare', 'routines/:routine'],
  ['RoutineDetail', 'No such routine', 'routines/gone'],
  ['RoutineEditor', 'Edit routine', 'edit/routine/:routine'],
  ['StepEditor', 'Edit step', 'edit/routine/:routine', 'Edit Apply'],
  ['Turns', 'Take turns', 'edit/routine/:routine', /Take turns/],
  ['Ramp', 'Build up slowly', 'edit/routine/:routine', /Build up slowly/],
  ['PasteSteps', 'Paste steps', 'edit/routine/:routine', pasteUnclearList],
  ['RoutineOrder', 'Order of routines', 'edit/order'],
  ['Pause', 'Pause Skincare', 'pause/:routine'],
  ['ShareRoutine', 'Share routine', 'routines/:routine/share'],
  ['SharePreview', 'Wind down', 's/:share'],
  ['Shelf', 'Shelf', 'shelf'],
  ['ProductDetail', 'Serum', 'shelf/:product'],
  ['ProductEditor', 'Edit product', 'edit/product/:product'],
  ['ReplaceProduct', 'Replace a product', 'shelf/:product/replace'],
  ['TagProducts', 'Tag products', 'edit/tags/:routine'],
  ['StepHistory', 'Apply', 'history/:step'],
  ['Note', 'Note', 'notes/2027-02-14'],
  ['Notes', 'No notes yet', 'notes'],
  ['Report', 'Report', 'report'],
  ['Settings', 'Settings', 'settings'],
  ['Cycle', 'Cycle', 'settings/cycle'],
  ['Reminders', 'Reminders', 'settings/reminders'],
  ['Links', 'Shared links', 'settings/links'],
  ['Email', 'Your email', 'settings/email'],
  ['NewPassword', 'Change password', 'settings/password'],
  ['SetAside', 'Changes set aside', 'settings/set-aside'],
  ['RecentlyDeleted', 'Recently deleted', 'settings/deleted'],
  ['Imports', 'Bring it in', 'import'],
  ['PasteRoutine', 'Paste a routine', 'import/routine'],
  ['ImportPeriods', 'Bring in periods', 'import/periods'],
  ['ImportShelf', 'Bring in products', 'import/products'],
  ['ImportExport', 'Bring in an export', 'import/export'],
  ['Paywall', 'Premium', 'premium'],
  ['Privacy', 'What the server keeps', 'privacy'],
].map(([route, title, path, button]) => ({ route, title, path, button }));

const routesIn = ({ screens }) =>
  Object.entries(screens).flatMap(([name, route]) => (route.screens ? routesIn(route) : name));

test('every route has a row in SCREENS', () => {
  const opened = SCREENS.map(({ route }) => route);
  expect(routesIn(linking.config).filter((route) => !opened.includes(route))).toEqual([]);
});

test.each(SCREENS)('$route opens, and shows "$title"', async ({ title, path, button }) => {
  const phone = await openFullPhone();
  await phone.visit(path);
  if (button) await (typeof button === 'function' ? button() : tap(button));
  expect(heading(title)).toBeVisible();
});

test('a period logged with the date picker moves the phase, and Undo moves it back', async () => {
  await openFullPhone();
  await tap(/Luteal · day 17/);
  await tap('Another day');
  await pick('Period start', 'date', '2027-02-27T00:00:00Z');
  await tap('Log this day');
  expect(control(/Menstrual · day 3/)).toBeVisible();
  expect(screen.queryByText('Apply')).toBeNull();

  await tap('Undo');
  expect(screen.getByText('Apply')).toBeVisible();
});

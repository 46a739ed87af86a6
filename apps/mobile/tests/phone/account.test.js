import { screen } from '@testing-library/react-native';
import { signOut } from '../../src/store/signOut';
import { addRoutine, sync } from '../store/support/person';
import { control, newPhone, openApp, signIn, tap } from './support/app';
import { openFullPhone } from './support/fullPhone';

let phone;
beforeEach(async () => (phone = await newPhone()));

test('signing in leads to an empty Today, and the next start skips Welcome', async () => {
  await phone.dispatch(signOut());
  await openApp(phone);
  await signIn();
  expect(screen.getByText('Nothing planned today')).toBeVisible();
  expect(control('Today', 'tab')).toBeSelected();

  screen.unmount();
  await openApp(phone);
  expect(control('Create routine')).toBeVisible();
});

test('a refused sign-in says why, and keeps what was typed', async () => {
  await phone.dispatch(signOut());
  await openApp(phone);
  await signIn('not the password');
  expect(screen.getByRole('alert')).toHaveTextContent(/do not match/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
});

test('a locked keychain offers a retry instead of signing out', async () => {
  addRoutine(phone, ['Cleanse']);
  await sync(phone);
  jest.spyOn(phone.services.sessionToken, 'load').mockRejectedValueOnce(new Error('Locked'));
  await openApp(phone);
  expect(screen.getByText("Your data couldn't be opened")).toBeVisible();

  await tap('Try again');
  expect(control('Cleanse, Skincare', 'checkbox')).toBeVisible();
});

test('a refused change is listed with its reason, and can be sent again', async () => {
  phone = await openFullPhone();
  await phone.makeRejectedChange();

  await tap(/Some changes are only on this device/);
  expect(screen.getByText('A check-off')).toBeVisible();
  expect(screen.getByText('The date is not valid.')).toBeVisible();

  await tap('Send them again');
  expect(screen.getByText('Nothing is set aside')).toBeVisible();
  const [first, second] = phone.api.sync.mock.calls.map(([{ changes }]) => changes);
  expect(first).toMatchObject([{ type: 'completion' }]);
  expect(second).toEqual(first);
});

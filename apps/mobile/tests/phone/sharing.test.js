import { ApiError } from '@selfcare/client';
import { screen } from '@testing-library/react-native';
import { signOut } from '../../src/store/session';
import { control, follow, heading, newPhone, openApp, signIn, tap } from './support/app';
import { SHARE } from './support/share';

const LINK = `selfcare://s/${SHARE.id}`;

let phone;
beforeEach(async () => {
  phone = await newPhone();
  phone.api.getShare = async (id) => {
    if (id === SHARE.id) return SHARE;
    throw new ApiError({ status: 404, code: 'not_found', message: 'Not found.' });
  };
});

test('a link received on Welcome leads to Share Preview, whose copy is switched off', async () => {
  await phone.dispatch(signOut());
  await openApp(phone);
  await follow(LINK);
  expect(screen.getByText(/Someone shared a routine with you/)).toBeVisible();

  await signIn();
  expect(screen.getByText('Shared by Grace')).toBeVisible();
  await tap('Add to my routines');
  expect(heading('Wind down')).toBeVisible();
  expect(control('Active', 'switch')).not.toBeChecked();
});

test('a link that starts the app opens Share Preview, with Today behind it', async () => {
  await openApp(phone, { link: LINK });
  expect(screen.getByText('Read a few pages')).toBeVisible();
  await tap('Back');
  expect(heading('Nothing planned today')).toBeVisible();
});

test('a revoked link, received while the app is open, says that the routine has gone', async () => {
  await openApp(phone);
  await follow('selfcare://s/revoked');
  expect(heading('This routine is no longer available.')).toBeVisible();
});

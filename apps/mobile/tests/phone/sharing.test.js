import { ApiError } from '@selfcare/client';
import { screen } from '@testing-library/react-native';
import { changeCycleSettings, logPeriod } from '../../src/store/edits/cycle';
import { signOut } from '../../src/store/signOut';
import { march, sync } from '../store/support/person';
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

test('a link shows its preview before sign-in, and Add leads there and back to a copy that is off', async () => {
  await phone.dispatch(signOut());
  await openApp(phone);
  await follow(LINK);
  expect(screen.getByText('Read a few pages')).toBeVisible();

  await tap('Add to my routines');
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

test("a routine for one phase previews the days that the viewer's own cycle gives its copy", async () => {
  const routine = { ...SHARE.snapshot.routine, cyclePhases: ['luteal'] };
  phone.api.getShare = async () => ({ ...SHARE, snapshot: { ...SHARE.snapshot, routine } });
  phone.dispatch(changeCycleSettings({ enabled: true }));
  phone.dispatch(logPeriod(march(1)));
  await sync(phone);
  await openApp(phone, { link: LINK });
  expect(screen.getByText(/^Next: Tue,.Mar.16.*Wed,.Mar.17.*Thu,.Mar.18$/)).toBeVisible();

  await tap('Add to my routines');
  await tap('Active', 'switch');
  expect(screen.getByText(/^Next due Tue,.Mar.16/)).toBeVisible();
});

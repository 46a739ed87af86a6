import { act, screen } from '@testing-library/react-native';
import { addRoutine, sync } from '../store/support/person';
import { control, heading, newPhone, openApp, settle, tap } from './support/app';
import { notifications } from './support/notifications';
import { system } from './support/system';

test('Start keeps the screen awake, goes back, and a wait that rings leads to it', async () => {
  const phone = await newPhone();
  notifications.permission = 'granted';
  addRoutine(phone, [{ title: 'Mask', durationSeconds: 120, waitSeconds: 600 }, 'Cream']);
  await sync(phone);
  await openApp(phone);
  await tap('Start Skincare');
  expect(system.wakeLocks.size).toBe(1);
  await tap('Time 2 min');
  expect(screen.getByText(/^1:5\d$/)).toBeVisible();
  await tap('Done');
  await tap('Back');
  expect(screen.getByText('Checked')).toBeVisible();
  await tap('Next');
  await tap('Add 5 minutes');
  expect(screen.getByText(/You can put the phone down/)).toBeVisible();
  await tap('Close');
  expect(system.wakeLocks.size).toBe(0);
  expect(control(/^Mask, /, 'checkbox')).toBeChecked();
  expect(screen.getByText(/^Wait 14:\d\d$/)).toBeVisible();

  notifications.ringNext(Infinity, 'UTC');
  expect(notifications.shown).toMatchObject([{ title: 'Your wait is over' }]);
  await act(() => notifications.tap([...notifications.presented.keys()][0]));
  await settle();
  expect(heading('Cream')).toBeVisible();
});

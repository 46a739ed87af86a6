import { screen } from '@testing-library/react-native';
import { OFFLINE } from '../store/support/aloneDevice';
import { control, goToMarch, heading, newPhone, openApp, settle, tap } from './support/app';

const RECEIPT = { store: 'local', planId: 'yearly', purchasedAt: '2027-03-16T12:00:00.000Z' };

let phone;

/** Taps New routine on the day after the trial has ended. */
async function openPaywall({ billing, purchasesAvailable = true, isOffline } = {}) {
  phone = await newPhone();
  const { getAccount } = phone.api;
  phone.api.getAccount = async () => {
    if (isOffline) throw OFFLINE;
    const { user, entitlement } = await getAccount();
    return { user, entitlement: { ...entitlement, purchasesAvailable } };
  };
  jest.spyOn(phone.api, 'submitReceipt');
  goToMarch(16);
  await openApp(phone, { billing });
  await tap('New routine');
}

async function screenBehindNewRoutine() {
  if (heading('Premium')) await tap('Back');
  await tap('New routine');
  return ['Premium', 'New routine'].find(heading);
}

test('it waits for a slow store, asks it once, and then unlocks the editor', async () => {
  let answer;
  const purchase = jest.fn(() => new Promise((resolve) => (answer = resolve)));
  await openPaywall({ billing: { purchase } });
  await tap(/Yearly/, 'radio');
  await tap('Subscribe');
  expect(control('Waiting for the store…')).toBeBusy();
  await tap('Waiting for the store…');

  answer(RECEIPT);
  await settle();
  expect(purchase.mock.calls).toEqual([['yearly']]);
  expect(phone.api.submitReceipt.mock.calls).toEqual([[RECEIPT]]);
  expect(await screenBehindNewRoutine()).toBe('New routine');
});

test.each([
  ['a cancelled purchase', 'Subscribe', { purchase: async () => null }, /Nothing has changed/],
  [
    'a refusal',
    'Subscribe',
    { purchase: () => Promise.reject(new Error('Declined.')) },
    /Declined/,
  ],
  ['nothing to restore', 'Restore purchase', {}, /no subscription to restore/],
])('%s is said, and leaves the person as they were', async (_, button, billing, message) => {
  await openPaywall({ billing });
  await tap(button);
  expect(screen.getByText(message)).toBeVisible();
  expect(phone.api.submitReceipt).not.toHaveBeenCalled();
  expect(await screenBehindNewRoutine()).toBe('Premium');
});

test('a restored purchase unlocks the editor', async () => {
  await openPaywall({ billing: { restore: async () => RECEIPT } });
  await tap('Restore purchase');
  expect(screen.getByText('Premium is on.')).toBeVisible();
  expect(await screenBehindNewRoutine()).toBe('New routine');
});

test.each([
  ['Purchases are not available', { purchasesAvailable: false }],
  ["You're offline", { isOffline: true }],
])('"%s" takes the place of the plans', async (message, conditions) => {
  await openPaywall(conditions);
  expect(heading(message)).toBeVisible();
  expect(screen.queryByText('Subscribe')).toBeNull();
});

test('Settings names the plan, and renewing adds to its time', async () => {
  await openPaywall();
  await tap('Subscribe');
  await tap('Settings', 'tab');
  await tap(/Premium until April.15,.2027, on the monthly plan/);
  await tap('Renew with this plan');
  expect(control(/Premium until May.15,.2027, on the monthly plan/)).toBeVisible();
});

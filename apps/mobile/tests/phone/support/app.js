import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../src/App';
import { createLocalBilling } from '../../../src/services/billing';
import { createLocalPushChannel } from '../../../src/services/reminders/pushChannel';
import { createReminders } from '../../../src/services/reminders/reminders';
import { aloneDevice, marchNoon } from '../../store/support/aloneDevice';
import { ADA } from '../../store/support/device';
import { launchWith, receiveLink } from './links';

// Past every debounce and animation, and short of the time for which a notice shows.
const SETTLE = { steps: 5, ms: 300 };

// A browser shows text that is outside a <Text>; a phone does not.
function strayTextIn(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayTextIn);
}

/** Lets timers and promises run, in steps so that effects can start the next ones. */
export async function settle() {
  for (let step = 0; step < SETTLE.steps; step++)
    await act(() => jest.advanceTimersByTimeAsync(SETTLE.ms));
  expect([screen.toJSON()].flat().flatMap(strayTextIn)).toEqual([]);
}

/** A phone that signed in on Monday 1 March 2027, with the app closed. Its store can seed data. */
export function newPhone() {
  jest.setSystemTime(marchNoon(1));
  return aloneDevice({ now: () => Date.now() });
}

export const goToMarch = (day) => jest.setSystemTime(marchNoon(day));

/** Starts the real app on what the phone has stored. `link` is the address that starts it. */
export async function openApp(phone, { link = null, billing } = {}) {
  await phone.storage.settled();
  launchWith(link);
  const reminders = createReminders();
  Object.assign(phone.services, {
    reminders,
    pushChannel: createLocalPushChannel({ reminders }),
    billing: { ...createLocalBilling(phone.services), ...billing },
  });
  render(<App services={phone.services} />);
  await settle();
}

export async function follow(link) {
  act(() => receiveLink(link));
  await settle();
}

export const control = (name, role = 'button') => screen.getByRole(role, { name });

export const heading = (name) => screen.queryByRole('heading', { name });

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await settle();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function signIn(password = ADA.password) {
  type('Email', ADA.email);
  type('Password', password);
  await tap('Sign in');
}

import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import * as texts from '../../src/components/common/Text';
import { fullDate, monthAndYear } from '../../src/text/dates';
import { addRoutine, march, sync } from '../store/support/person';
import { control, goToMarch, heading, newPhone, openApp, tap } from './support/app';
import { system } from './support/system';

const TODAY = march(1);
const dayCell = (date) => new RegExp(`^${fullDate(date, TODAY)}(,|$)`);

let phone;
beforeEach(async () => {
  phone = await newPhone();
  addRoutine(phone, ['Cleanse', 'Tone', 'Moisturise']);
  addRoutine(phone, ['Floss'], { name: 'Teeth', category: 'oral_care', timeSlot: 'evening' });
  await sync(phone);
  await openApp(phone);
});

test('a check redraws only its own row, and the sync that follows redraws nothing', async () => {
  const sent = jest.spyOn(phone.api, 'sync');
  const Text = jest.spyOn(texts, 'Text').mockClear();
  await tap('Tone, Skincare', 'checkbox');
  expect(sent.mock.calls[0][0].changes).toMatchObject([{ type: 'completion' }]);
  expect(Text.mock.calls.map(([{ children }]) => children)).toEqual(['Tone']);
});

test('a check on a past day redraws only its own row too', async () => {
  goToMarch(2);
  await tap('Calendar', 'tab');
  await tap(dayCell(TODAY));
  const Text = jest.spyOn(texts, 'Text').mockClear();
  await tap(/^Tone, /, 'checkbox');
  expect(control(/^Tone, /, 'checkbox')).toBeChecked();
  expect(Text.mock.calls.map(([{ children }]) => children)).toEqual(['Tone']);
});

test('a check is still there after a restart, on Today and in the Calendar', async () => {
  await tap('Tone, Skincare', 'checkbox');
  screen.unmount();
  await openApp(phone);
  expect(control('Tone, Skincare', 'checkbox')).toBeChecked();
  await tap('Calendar', 'tab');
  expect(control('Tone, Skincare', 'checkbox')).toBeChecked();
});

test('a future step cannot be checked, and a hint says so', async () => {
  await tap('Calendar', 'tab');
  await tap(dayCell(march(9)));
  expect(control(dayCell(march(9)))).toBeSelected();
  await tap(/^Tone, Skincare/, 'checkbox');
  expect(control(/^Tone, Skincare/, 'checkbox')).not.toBeChecked();
  expect(screen.getByText(/Future steps can't be checked/)).toBeVisible();
  expect(system.impacts).toEqual([]);
});

test('the Calendar turns a month at a time, and comes back to today', async () => {
  await tap('Calendar', 'tab');
  await tap('Next month');
  expect(screen.getByText(monthAndYear('2027-04-01'))).toBeVisible();

  await tap('Next month');
  await tap(dayCell('2027-05-31'));
  expect(heading(fullDate('2027-05-31', TODAY))).toBeVisible();

  await tap('Back to today');
  expect(control(dayCell(TODAY))).toHaveAccessibleName(/today, steps planned$/);
});

test.each([
  [-120, '2027-04-01'],
  [120, '2027-02-01'],
  [30, TODAY],
])('a swipe of %d points leads to the month of %s', async (translationX, month) => {
  await tap('Calendar', 'tab');
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  await act(async () => fireGestureHandler(gesture, [{ translationX }]));
  expect(screen.getByText(monthAndYear(month))).toBeVisible();
});

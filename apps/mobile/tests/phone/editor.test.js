import { fireEvent, screen } from '@testing-library/react-native';
import { weekFrom } from '../../src/text/dates';
import * as scheduleText from '../../src/text/schedules';
import { control, goToMarch, heading, newPhone, openApp, settle, tap, type } from './support/app';
import { pick } from './support/picker';
import { system } from './support/system';

const [MONDAY, , , THURSDAY] = weekFrom(1);

const checkboxes = () =>
  screen.queryAllByRole('checkbox').map((box) => box.props.accessibilityLabel);

async function showToday(day) {
  goToMarch(day);
  await settle();
}

async function saveAndReturnToToday() {
  await tap('Save routine');
  await tap('Back');
}

beforeEach(async () => {
  await openApp(await newPhone());
  await tap('Create routine');
  type('Name', 'Glow');
  type('Add a step', '• Cleanse\n• Exfoliate');
  await settle();
});

test('a step with its own weekdays shows only on those, and is checked with a haptic', async () => {
  await tap('Edit Exfoliate');
  await tap('Custom', 'radio');
  await tap('Chosen days', 'radio');
  await tap(MONDAY.long, 'checkbox');
  await tap(THURSDAY.long, 'checkbox');
  await tap('Done');
  await saveAndReturnToToday();

  await showToday(2);
  expect(checkboxes()).toEqual(['Cleanse, Glow']);
  await showToday(4);
  expect(checkboxes()).toEqual(['Cleanse, Glow', 'Exfoliate, Glow']);

  await tap('Exfoliate, Glow', 'checkbox');
  expect(control('Exfoliate, Glow', 'checkbox')).toBeChecked();
  expect(control('Cleanse, Glow', 'checkbox')).not.toBeChecked();
  expect(system.impacts).toEqual(['light']);
});

test.each(['00:00', '23:59'])('the date picker gives its day, when it reports %s', async (time) => {
  await tap(/Start and end dates/);
  expect(await pick('Start date', 'date', `2027-03-03T${time}:00Z`)).toEqual({
    shown: '2027-03-01T12:00:00.000Z',
    timeZoneName: 'UTC',
  });
  await saveAndReturnToToday();

  await showToday(2);
  expect(checkboxes()).toEqual([]);
  await showToday(3);
  expect(checkboxes()).toHaveLength(2);
});

test('a screen reader moves a step with an action on its handle', async () => {
  const handle = control('Move Exfoliate');
  const [toTheTop] = handle.props.accessibilityActions;
  expect(toTheTop.label).toBe('Move to the top');
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: toTheTop.name } });
  await saveAndReturnToToday();
  expect(checkboxes()).toEqual(['Exfoliate, Glow', 'Cleanse, Glow']);
});

test('leaving with unsaved changes asks first', async () => {
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Glow');

  await tap('Back');
  await tap('Discard changes');
  await tap('Create routine');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');

  await tap('Back');
  expect(heading('Nothing planned today')).toBeVisible();
});

test('a refused save puts the message beside the field, and keeps the steps', async () => {
  type('Name', ' ');
  await tap('Save routine');
  expect(screen.getByRole('alert')).toHaveTextContent(/name/i);
  expect(control('Edit Cleanse')).toBeVisible();
});

describe('a crash in drawing', () => {
  // React reports the error that the boundary caught.
  beforeEach(() => console.error.mockImplementation(() => {}));

  async function crashDuring(textFunction, action) {
    const fault = jest.spyOn(scheduleText, textFunction).mockImplementation(() => {
      throw new Error('A fault.');
    });
    await action();
    fault.mockRestore();
    expect(heading('Something went wrong')).toBeVisible();
  }

  test('in the editor keeps the draft for another try', async () => {
    await crashDuring('describeStep', () => tap('Times a week', 'radio'));
    await tap('Try again');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Glow');
    expect(control('Times a week', 'radio')).toBeChecked();
  });

  test('in the screen above the editor offers the way back to the draft', async () => {
    await crashDuring('describeNext', () => tap('Edit Cleanse'));
    await tap('Go back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Glow');
  });
});

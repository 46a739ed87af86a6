// Every sheet and question, opened and closed. A new one needs a row in SHEETS.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Provider } from 'react-redux';
import { closeAccount } from '../../src/store/session';
import { goToMarch, settle, tap, type } from './support/app';
import { openFullPhone } from './support/fullPhone';

const SOURCE = join(__dirname, '../../src');
const OPENS_A_SHEET = /<(Period)?Sheet\b|\b(ask|confirm)\(/g;
// These show the questions of all the others.
const SHARED_PARTS = ['DialogProvider', 'DialogSheet', 'useDialog', 'PeriodSheet'];

const openSheets = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
const visit = (path) => (phone) => phone.visit(path);
const rejectedChange = (phone) => phone.makeRejectedChange();

async function endSession() {
  const { store } = screen.UNSAFE_getByType(Provider).props;
  act(() => void store.dispatch(closeAccount('signedOut')));
  await settle();
}

// The file that opens it, its title, and the way there: a button's name, or a function.
const SHEETS = [
  ['AddSheet', /^Add to/, [visit('calendar/2027-02-01'), /^Add to/]],
  ['NightRow', 'End of the night', [visit('settings'), /End of the night/]],
  [
    'RoutineFilter',
    'Show in the Calendar',
    [visit('routines/:routine'), 'Duplicate', visit('calendar'), 'Showing All routines'],
  ],
  [
    'ShelfChoices',
    'Sort',
    [visit('edit/product'), () => type('Name', 'Oil'), 'Save product', visit('shelf'), /^Sort/],
  ],
  ['StepMenu', 'Apply', ['More for Apply']],
  ['AppliesFromSheet', 'Apply the changes from', [visit('edit/routine/:routine'), /^Applies from/]],
  ['CycleRows', 'Your last period', [visit('settings/cycle'), /Last period start/]],
  ['CycleScreen', 'Erase your cycle data?', [visit('settings/cycle'), 'Erase cycle data']],
  ['DeleteAccountSheet', 'Delete your account?', [visit('settings'), /Delete account/]],
  ['DragHandle', 'Apply', [visit('edit/routine/:routine'), 'Move Apply']],
  [
    'EarlierPeriodSheet',
    'Earlier period',
    [visit('settings/cycle'), /Earlier periods/, /16.*2027/],
  ],
  ['LeaveCard', 'Sign out your other devices?', [visit('settings'), /Other devices/]],
  ['LeaveCard', 'Some changes are not synced', [rejectedChange, visit('settings'), /Sign out/]],
  ['LeftoverAccounts', /Remove this data/, [endSession, 'Remove it from this device']],
  ['LengthsSheet', 'Your usual lengths', [visit('settings/cycle'), /Period length/]],
  ['LogPeriodSheet', 'Log a period', [visit('settings/cycle'), 'My period started']],
  ['NameSheet', 'Your name', [visit('settings'), /Display name/]],
  [
    'SetAsideScreen',
    'Discard these changes?',
    [rejectedChange, visit('settings/set-aside'), 'Discard them'],
  ],
  ['PauseSheet', 'Pause your cycle', [visit('settings/cycle'), /For a pregnancy/]],
  [
    'PastedStepSheet',
    'Toner',
    [visit('import/routine'), () => type('Your routine', 'Toner'), /^Toner/],
  ],
  ['RoutineRow', 'Skincare', [visit('routines'), 'Actions for Skincare']],
  [
    'TurnForm',
    'Which days, without the turn?',
    [visit('edit/routine'), /Skin cycling/, /Change the turn/, 'Stop taking turns'],
  ],
  ['useLeaveGuard', 'Discard your changes?', ['New routine', () => type('Name', 'Glow'), 'Back']],
  ['useDeletion', 'Delete “Skincare”?', [visit('routines/:routine'), 'Delete']],
  [
    'useRhythmQuestion',
    'Where should the copy start?',
    [
      visit('edit/routine/:routine'),
      () => tap('Every…', 'radio'),
      'Save routine',
      () => goToMarch(2),
      'Duplicate',
      () => tap('Active', 'switch'),
    ],
  ],
];

test('every place in the source that opens a sheet has a row in SHEETS', () => {
  const places = readdirSync(SOURCE, { recursive: true })
    .filter((file) => /(?<!\.web)\.js$/.test(file))
    .flatMap((file) => {
      const uses = readFileSync(join(SOURCE, file), 'utf8').match(OPENS_A_SHEET) ?? [];
      return uses.map(() => basename(file, '.js'));
    })
    .filter((name) => !SHARED_PARTS.includes(name));
  expect(SHEETS.map(([name]) => name).sort()).toEqual(places.sort());
});

test.each(SHEETS)('%s opens "%s", and it closes again', async (_, title, steps) => {
  const phone = await openFullPhone();
  for (const step of steps) await (typeof step === 'function' ? step(phone) : tap(step));
  const [sheet] = openSheets();
  expect(within(sheet).getByRole('heading', { name: title })).toBeVisible();
  await tap(/^(Cancel|Keep editing)$/);
  expect(openSheets()).toHaveLength(0);
});

import { isCalendarDate } from '@selfcare/planner';
import { tidyAccountFields, tidyDigits, tidyParagraphs } from '@selfcare/records';
import { findAccountProblems } from '../src/account.js';
import { findProblems } from '../src/app.js';
import { changeProblems } from '../src/server.js';

const id = '0b0e6a52-5c1f-4a55-9d53-0f6b1c2d3e4f';
const updatedAt = '2027-03-01T08:00:00.000Z';
const routine = {
  id,
  name: 'Evening',
  category: 'skincare',
  timeSlot: 'evening',
  defaultSchedule: { kind: 'daily' },
  isActive: true,
  updatedAt,
};

const fieldsAtFault = (type, record, stamps) =>
  changeProblems({ type, record, stamps }).map(({ field }) => field);

describe('records', () => {
  test('a live record needs its content, and a deletion only its identity', () => {
    expect(findProblems('routine', routine)).toEqual([]);
    expect(findProblems('routine', { id, updatedAt, deletedAt: updatedAt })).toEqual([]);
    expect(findProblems('routine', { id, updatedAt, deletedAt: null })).toContainEqual({
      field: 'name',
      message: 'Name is required.',
    });
  });

  test('length counts characters, so an emoji is one', () => {
    expect(findProblems('routine', { ...routine, name: '🧴'.repeat(60) })).toEqual([]);
    expect(findProblems('routine', { ...routine, name: 'a'.repeat(61) })).toEqual([
      { field: 'name', message: 'Name must be 1 to 60 characters long.' },
    ]);
  });

  test.each([
    [{ colour: 'red' }, 'colour'],
    [{ id: id.toUpperCase() }, 'id'],
    [{ updatedAt: '2027-03-01T08:00:00' }, 'updatedAt'],
    [{ updatedAt: '2027-02-30T08:00:00Z' }, 'updatedAt'],
    [{ reminderEnabled: true }, 'reminderTime'],
    [{ reminderTime: '24:00' }, 'reminderTime'],
    [{ purged: true }, 'purged'],
    [{ startDate: '2027-03-02', endDate: '2027-03-01' }, 'endDate'],
    [{ defaultSchedule: { kind: 'weekdays', weekdays: [] } }, 'defaultSchedule.weekdays'],
    [
      { defaultSchedule: { kind: 'timesPerWeek', timesPerWeek: 7 } },
      'defaultSchedule.timesPerWeek',
    ],
    [{ defaultSchedule: { kind: 'everyNDays', intervalDays: 3 } }, 'defaultSchedule.anchorDate'],
    [
      {
        defaultSchedule: {
          kind: 'everyNDays',
          intervalDays: 3,
          daysOn: 3,
          anchorDate: '2027-03-01',
        },
      },
      'defaultSchedule.daysOn',
    ],
  ])('%j is a problem with %s', (fields, field) => {
    expect(fieldsAtFault('routine', { ...routine, ...fields })).toEqual([field]);
  });

  test('an edit holds a valid value of a field that keeps its past', () => {
    const edit = {
      of: 'routine',
      key: id,
      field: 'name',
      value: 'Evening',
      editedAt: updatedAt,
      updatedAt,
    };
    const atFault = (fields) => fieldsAtFault('edit', { ...edit, ...fields });
    expect(atFault()).toEqual([]);
    expect(atFault({ field: 'reminderEnabled', value: true })).toEqual([]);
    expect(atFault({ field: 'cyclePhases', value: null })).toEqual([]);
    expect(atFault({ key: 'other' })).toEqual(['id']);
    expect(atFault({ key: `${id}/more` })).toEqual(['key']);
    expect(atFault({ value: null })).toEqual(['name']);
    expect(atFault({ field: 'defaultSchedule', value: { kind: 'weekdays' } })).toEqual([
      'defaultSchedule.weekdays',
    ]);
    for (const fields of [{ field: 'deletedAt' }, { of: 'product' }, { of: 'constructor' }]) {
      expect(atFault(fields)).toEqual(['field']);
    }
  });

  test.each([
    [{ '*': updatedAt, name: updatedAt, endDate: updatedAt }, []],
    [{ name: updatedAt }, ['*']],
    [{ '*': updatedAt, name: 'soon' }, ['name']],
    [{ '*': updatedAt, colour: updatedAt }, ['colour']],
  ])('the stamps %j have the problems %j', (stamps, fields) => {
    expect(fieldsAtFault('routine', routine, stamps)).toEqual(fields);
  });

  test('a form marks every wrong field, but nothing that a later release may have added', () => {
    const later = {
      ...routine,
      colour: 'red',
      category: 'sleep',
      defaultSchedule: { kind: 'lunar', moons: 2 },
    };
    expect(findProblems('routine', later)).toEqual([]);
    expect(findProblems('routine', { ...later, name: '', startDate: 'x' })).toMatchObject([
      { field: 'name' },
      { field: 'startDate' },
    ]);
    expect(findProblems('routine', { ...later, reminderEnabled: true })).toMatchObject([
      { field: 'reminderTime' },
    ]);
  });

  test('a date must exist', () => {
    const dates = [
      '2028-02-29',
      '2027-12-31',
      '2027-02-29',
      '2027-04-31',
      '2027-13-01',
      '1899-12-31',
      '2027-3-1',
    ];
    expect(dates.filter(isCalendarDate)).toEqual(['2028-02-29', '2027-12-31']);
  });
});

describe('typed text', () => {
  test('account fields are tidied, and a password keeps its spaces and case', () => {
    expect(
      tidyAccountFields({
        email: ' Mia\u200b@Example.com\n',
        code: '１２３ 45-6',
        password: ' Cafe\u0301 ',
        displayName: 'Mia\t K',
        timezone: 7,
      }),
    ).toEqual({
      email: 'mia@example.com',
      code: '123456',
      password: ' Caf\u00e9 ',
      displayName: 'Mia K',
      timezone: 7,
    });
  });

  test.each(['١٩٠', '۱۹۰', '१९०', '๑๙๐', '１９０', ' 190 '])('%s is the number 190', (typed) => {
    expect(tidyDigits(typed)).toBe('190');
  });

  test('paragraphs keep their lines', () => {
    expect(tidyParagraphs(' one\r\n\r\ntwo ')).toBe('one\n\ntwo');
  });

  test('an email is one address', () => {
    const emails = [
      'mia+x@example.co.uk',
      'mia@example',
      'a@b.co,c@d.co',
      'Mia <a@b.co>',
      'a\u0000@b.co',
    ];
    expect(emails.filter((email) => findAccountProblems({ email }).length === 0)).toEqual([
      emails[0],
    ]);
  });
});

import { randomUUID } from 'node:crypto';
import { datesFrom } from '@selfcare/planner';
import { check, cycle, retitled, routine, taggedProduct } from '../browser/support/records.js';

export const NOW = '2027-03-18T07:50:00Z';

const FIRST_DAY = '2027-03-01';
const EARLIER_DAYS = datesFrom(FIRST_DAY, 17);

const everyFourth = (anchorDate, more) => ({
  kind: 'everyNDays',
  intervalDays: 4,
  anchorDate,
  ...more,
});

const inTurn = (title, anchorDate, more) => ({
  title,
  takesTurns: true,
  scheduleOverride: everyFourth(anchorDate, more),
});

/** An account in its third week, on a Thursday morning. */
export function everydayAccount() {
  const started = (name, steps, fields) =>
    routine(name, steps, { startDate: FIRST_DAY, ...fields });
  const morning = started('Morning skin', ['Vitamin C', 'Sunscreen'], { position: 0 });
  const vitamins = started(
    'Vitamins',
    ['Vitamin D', { title: 'Magnesium', cyclePhases: ['luteal'] }],
    {
      category: 'supplements',
      position: 1,
    },
  );
  const night = started(
    'Skin cycling',
    [
      'Cleanse',
      inTurn('Exfoliate', '2027-03-01'),
      { ...inTurn('Retinol 0.5%', '2027-03-02'), note: 'A pea-sized amount, on dry skin' },
      inTurn('Recovery cream', '2027-03-03', { daysOn: 2 }),
    ],
    { timeSlot: 'evening', reminderEnabled: true, reminderTime: '21:30' },
  );
  const hair = started('Wash day', ['Shampoo', 'Conditioner'], {
    category: 'hair_care',
    timeSlot: 'evening',
    defaultSchedule: { kind: 'weekdays', weekdays: [0, 3] },
  });
  const swim = started('Swim', ['Twenty lengths'], {
    category: 'exercise',
    timeSlot: 'afternoon',
    defaultSchedule: { kind: 'weekdays', weekdays: [6] },
  });
  const [, serum, sunscreen] = morning;
  const [, cleanse, exfoliate, retinol, cream] = night;
  return [
    ...[morning, vitamins, night, hair, swim].flat(),
    cycle('2027-03-02'),
    ...taggedProduct(serum, 'Bright serum', { brand: 'Côte Verte', rating: 4 }),
    ...taggedProduct(sunscreen, 'Daily fluid SPF 50', {
      brand: 'Solmar',
      rating: 5,
      status: 'loved',
    }),
    ...taggedProduct(cleanse, 'Oat cleanser', { brand: 'Fieldhouse', rating: 5 }),
    ...taggedProduct(exfoliate, 'Lactic acid 5%', {
      brand: 'Côte Verte',
      rating: 3,
      openedOn: '2026-10-05',
      monthsAfterOpening: 6,
    }),
    ...taggedProduct(cream, 'Barrier balm', { brand: 'Fieldhouse', rating: 4 }),
    ...retitled(retinol, 'Retinol 0.3%', '2027-03-10'),
    ...EARLIER_DAYS.filter((_, i) => i % 4 === 1).map((date) => check(retinol, date, '21:45')),
    ...EARLIER_DAYS.map((date) => check(sunscreen, date, '07:40')),
    check(serum, '2027-03-18', '07:40'),
    {
      type: 'dayNote',
      record: { id: randomUUID(), date: '2027-03-11', text: 'Cheeks a little dry.' },
    },
  ];
}

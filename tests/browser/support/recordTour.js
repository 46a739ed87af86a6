import { randomUUID } from 'node:crypto';
import { datesFrom } from '@selfcare/planner';
import { check, retitled, routine, taggedProduct } from './records.js';
import { visitor } from './tour.js';

/** Four months of an acid every fourth night, with a change of strength, notes and a shelf. */
export function accountWithPast() {
  const every = { kind: 'everyNDays', intervalDays: 4, anchorDate: '2026-11-01' };
  const steps = ['Cleanse', { title: 'Exfoliate, 5%', scheduleOverride: every }, 'Moisturise'];
  const night = routine('Skin cycling', steps, { timeSlot: 'evening' });
  const acid = night[2];
  const other = (name, fields) => taggedProduct(acid, name, fields)[0];
  const note = (date, text) => ({ type: 'dayNote', record: { id: randomUUID(), date, text } });
  return [
    ...night,
    ...routine('Walk', ['Outside'], { category: 'exercise' }),
    ...retitled(acid, 'Exfoliate, 10%', '2027-02-10'),
    ...taggedProduct(acid, 'Lactic acid', {
      brand: 'Côte Verte',
      rating: 4,
      openedOn: '2026-09-20',
      monthsAfterOpening: 6,
    }),
    other('Gentle cleanser', { status: 'loved', rating: 5 }),
    other('Rose toner', { status: 'finished' }),
    ...datesFrom('2026-11-01', 120)
      .filter((_, index) => index % 4 === 0)
      .map((date) => check(acid, date, '21:50')),
    note('2027-02-25', 'Cheeks stung after the acid. Slept badly.'),
    note('2027-02-13', 'Forehead feels smoother.'),
  ];
}

/** Visits what looks back: History, notes, a product's use and the report. */
export async function recordTour(app, look) {
  const { visit, tab } = visitor(app, look);

  await visit('history', app.heading('Changes'), 'More for Exfoliate, 5%', /^History/);
  await visit(
    'noted-day',
    app.button(/^Your note: Cheeks/),
    'Back',
    tab('Calendar'),
    'Previous month',
    /25 February.*has a note/,
  );
  await visit('note', app.button('Delete note'), /^Your note: Cheeks/);
  await visit('notes', app.text('Forehead feels'), 'Back', /^Your notes/);
  await visit('report', app.checkbox('Skin cycling'), 'Back', /^Report/, /^Routines All/);
  await visit('shelf-by-use', app.text('Last used'), 'Back', tab('Shelf'), /^Sort/, 'By last use');
  await visit('product-use', app.heading('When you used it'), /^Lactic acid/);
  await visit('replace', app.button('Replace from today'), 'Replace', app.radio('Gentle cleanser'));
  await visit('product-dates', app.field('Opened on'), 'Back', 'Edit', /^Dates/);
  await visit('tag-products', app.text('Suggested'), 'Back', /^Exfoliate/, /^Tag products/);
}

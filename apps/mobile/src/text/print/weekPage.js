import { effectiveSchedule, effectiveSlot } from '@selfcare/planner';
import { TIME_SLOTS } from '@selfcare/records';
import { dateWithYear, dayOfMonth, shortWeekday } from '../dates.js';
import { SLOT } from '../labels.js';
import { describeSchedule } from '../schedules.js';
import { titleWithTime } from '../timers.js';
import { dotted } from '../words.js';
import { aside, markup, typed } from './html.js';

// In points: the room for the table on A4 and on Letter, and the width of its first column.
const ROOM = { height: 560, name: 220 };
const SIZES = [15, 14, 13, 12, 11, 10, 9, 8, 7, 6];

const WIDE_LETTER = /[\p{Script=Han}\p{Script=Hangul}\u3040-\u30ff]/gu;

/** In letters. One of Chinese, Japanese or Korean counts as two. */
const widthOf = (text) => text.replace(WIDE_LETTER, '..').length;

/** The largest type in which the rows fit on one page. A letter is reckoned at 0.55 em. */
function sizeFor(lines, headings) {
  const heightAt = (size) => {
    const linesOf = (text, share) => Math.ceil((widthOf(text) * 0.55 * share * size) / ROOM.name);
    const ems = lines.map(({ title, detail }) =>
      Math.max(2.4, 0.9 + 1.35 * (linesOf(title, 1) + 0.85 * linesOf(detail, 0.85))),
    );
    return size * ems.reduce((sum, each) => sum + each, 3.6 + 2.8 * headings);
  };
  return SIZES.find((size) => heightAt(size) <= ROOM.height) ?? SIZES.at(-1);
}

/**
 * A routine's week as one page, `{ title, body }`, with a circle to tick for each planned step.
 * A row is `{ step, products, dates }`.
 */
export function weekPage({ routine, dates, rows }) {
  // Such as the other stages of a dose.
  const isOfAnotherWeek = ({ step, dates: planned }) =>
    planned.length === 0 && (step.endDate < dates[0] || step.startDate > dates.at(-1));
  const lines = rows
    .filter((row) => !isOfAnotherWeek(row))
    .map(({ step, products, dates: planned }) => ({
      title: titleWithTime(step),
      slot: effectiveSlot(routine, step),
      detail: dotted(
        products,
        planned.length === 0 && describeSchedule(effectiveSchedule(routine, step)),
      ),
      planned,
    }));
  const slots = TIME_SLOTS.filter((slot) => lines.some((line) => line.slot === slot));
  const rowOf = ({ title, detail, planned }) =>
    markup`<tr><th>${typed(title)}${aside(typed(detail))}</th>${dates.map(
      (date) => markup`<td>${planned.includes(date) && markup`<span class="circle"></span>`}</td>`,
    )}</tr>`;

  const body = markup`<h1>${typed(routine.name)}</h1>
<p class="lead">${dateWithYear(dates[0])} to ${dateWithYear(dates.at(-1))}</p>
<table class="week" style="font-size: ${sizeFor(lines, slots.length)}pt">
<thead><tr><td style="width: 46%"></td>${dates.map((date) => markup`<th>${shortWeekday(date)}<br>${dayOfMonth(date)}</th>`)}</tr></thead>
${slots.map(
  (slot) => markup`<tbody><tr><th colspan="8" class="group">${SLOT[slot].label}</th></tr>
${lines.filter((line) => line.slot === slot).map(rowOf)}</tbody>`,
)}</table>`;
  return { title: `Week from ${dates[0]}`, body: body.text };
}

import { effectiveSchedule, effectiveSlot, isInTurn } from '@selfcare/planner';
import { isLive } from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import { dateWithYear, timeOfDay, weekdayAndDateWithYear } from '../dates.js';
import { describePause } from '../days.js';
import { describeCycleTies } from '../cycle.js';
import { describeChanges } from '../history.js';
import { CATEGORY, labelIn, SLOT } from '../labels.js';
import { describeBounds, describeSchedule } from '../schedules.js';
import { titleWithTime } from '../timers.js';
import { dotted } from '../words.js';
import { aside, markup, typed } from './html.js';

export const MAY_LACK = {
  history:
    'This report is incomplete: some of the history had not yet reached the device that made it.',
  latest:
    'This report was made without a connection to the server. It lacks anything entered on another device since this one last synced.',
};

// Rows that stay together on a page. Each such group repeats its date.
const ROWS_TOGETHER = 12;

const ended = ({ endDate }, today) => endDate < today && 'Ended';

const describeWhen = (routine, step, today) =>
  dotted(
    ended(step, today),
    labelIn(SLOT, effectiveSlot(routine, step)).label,
    describeSchedule(effectiveSchedule(routine, step)),
    isInTurn(step) && 'Takes turns',
    describeCycleTies(step),
    describeBounds(step, today),
  );

function stepRow(timeline, titleOf, report) {
  const { today, withNotes, nameProducts } = report;
  const { routine, step, productIds } = timeline.find((stretch) => isLive(stretch.step));
  const replaced = titleOf(step.insteadOf);
  // The routine's own line tells of pauses, and of being off.
  const leftOut = ['pause', 'isActive', !withNotes && 'note'];
  const ahead = describeChanges(timeline, report).filter(({ of }) => !leftOut.includes(of));
  return markup`<tr>
<td>${typed(titleWithTime(step))}${aside(withNotes && typed(step.note))}</td>
<td>${describeWhen(routine, step, today)}${[
    aside(replaced && markup`Instead of ${typed(replaced)}`),
    ahead.map(({ text }) => aside(markup`Planned: ${typed(text)}`)),
  ]}</td>
<td>${typed(nameProducts(productIds))}</td></tr>`;
}

function routineRows({ routine, timelines }, report) {
  const { today } = report;
  const facts = dotted(
    labelIn(CATEGORY, routine.category).label,
    ended(routine, today),
    describeBounds(routine, today),
    describeCycleTies(routine),
    routine.pause && !(routine.pause.to < today) && describePause(routine.pause, today),
    !routine.isActive && 'Switched off',
  );
  const steps = timelines.map(([{ step }]) => step);
  const titleOf = (id) => steps.find((step) => step.id === id)?.title;
  return markup`<tbody>
<tr><th colspan="3" class="group">${typed(routine.name)} <span class="aside">${facts}</span></th></tr>
${timelines.map((timeline) => stepRow(timeline, titleOf, report))}</tbody>`;
}

const listOf = (report) => markup`<h2>Routines on ${dateWithYear(report.today)}</h2>
<table><thead><tr><th style="width: 32%">Step</th><th>Schedule</th><th style="width: 26%">Products</th></tr></thead>
${report.list.map((each) => routineRows(each, report))}</table>`;

function daysOf({ days }) {
  if (days.length === 0) return markup`<p>Nothing was recorded on these days.</p>`;
  const timeText = memoize(timeOfDay);
  const doneCells = ({ date, at, routine, step, products }) =>
    markup`<td>${at ? timeText(at.time) : '–'}${aside(at?.date > date && 'next day')}</td><td>${step.title}</td><td>${routine.name}</td><td>${products}</td>`;

  const groups = days.flatMap(({ date, done, note, startsPeriod }) => {
    const rows = [
      startsPeriod && markup`<td></td><td colspan="3"><b>Period started</b></td>`,
      ...done.map(doneCells),
      note && markup`<td>Note</td><td colspan="3" class="note">${typed(note)}</td>`,
    ].filter(Boolean);
    const day = weekdayAndDateWithYear(date);
    return chunk(rows, ROWS_TOGETHER).map(
      (group, place) =>
        markup`<tbody class="${place > 0 && 'continued'}">${group.map((cells, index) => markup`<tr><th>${index === 0 && day}</th>${cells}</tr>`)}</tbody>`,
    );
  });
  const lacksTime = days.some(({ done }) => done.some(({ at }) => !at));
  return markup`${lacksTime && aside('A dash stands for a step that was checked on a later day, so its time is not known.')}
<table><thead><tr><th style="width: 20%">Day</th><th style="width: 12%">Time</th><th>Step</th><th style="width: 20%">Routine</th><th style="width: 21%">Products</th></tr></thead>
${groups}</table>`;
}

/** The report as a page to print, `{ title, body }`, from what collectReport gives. */
export function reportPage(report) {
  const { from, to, today, name, mayLack, list } = report;
  const range = [...new Set([from, to])].map(dateWithYear).join(' to ');
  const body = markup`<h1>Self-care record</h1>
<p class="lead">${name && markup`${typed(name)} · `}${range}</p>
${aside(`Made on ${dateWithYear(today)}, from what was entered in Self Care Routine Planner.`)}
${mayLack && markup`<p class="notice">${MAY_LACK[mayLack]}</p>`}
${list.length > 0 && listOf(report)}
<h2>What was done</h2>
${daysOf(report)}`;
  return { title: `Self-care record ${from} to ${to}`, body: body.text };
}

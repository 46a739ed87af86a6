// Stage 2: the rows of a table become the lines that someone would have written in its place.
import { tidyLine } from '@selfcare/records';
import minBy from 'lodash/minBy.js';
import Papa from 'papaparse';
import { categoryNamedIn } from '../categories.js';
import { isLabel } from './labels.js';
import { withoutMarkup } from './lines.js';
import { matchesOf } from './phrases/words.js';
import { scan } from './scan.js';
import { aspectsOf } from './when.js';
import { dosesIn } from './wording.js';

const NAME_COLUMN =
  /step|product|supplement|medic|drug|name|item|exercise|task|what|activity|treatment|habit|workout|routine|vitamin|focus/i;
const COLUMNS = [
  ['order', /^(?:#|no\.?|order)$/i],
  [
    'when',
    /^(?:days?|night)$|when|frequen|often|time|timing|schedule|direction|instruction|sig\b|am ?\/ ?pm|phase|^weeks?$|duration|how to|status|repeat/i,
  ],
  ['dose', /dos(?:e|age)|amount|strength|qty|quantity|pills|tablets|sets|reps/i],
  ['name', NAME_COLUMN],
];
const TICK = /^(?:[x×✓✔✅☑•●*y]\ufe0f?|yes)$/i;
const EMPTY = /^(?:[-–—✗✘❌0]{0,3}|no|n\/a)$/i;
const MOST_COLUMNS = 30;

const isAmount = (text) => /^[\d½./]{1,4}$/.test(text) || dosesIn(text)[0]?.words === text;
const kindOf = (heading) => COLUMNS.find(([, words]) => words.test(heading))?.[0];
const tidyCells = (cells) =>
  cells
    .slice(0, MOST_COLUMNS)
    .map((cell) =>
      tidyLine(withoutMarkup(cell.replace(/^"(.*)"$/, '$1').replace(/<br ?\/?>/g, ', '))),
    );

const CELL = /\S+(?: \S+)*/g;

/** Columns of spaces. In a row with empty cells, each cell goes under the nearest heading. */
function splitAtGaps(raw, headingLine) {
  const [cells, headings] = [raw, headingLine].map((line) =>
    matchesOf(CELL, line).slice(0, MOST_COLUMNS),
  );
  if (cells.length >= headings.length) return cells.map(([text]) => text);
  const placed = headings.map(() => '');
  for (const { 0: text, index } of cells) {
    const column = headings.indexOf(minBy(headings, (heading) => Math.abs(heading.index - index)));
    placed[column] = `${placed[column]} ${text}`;
  }
  return placed;
}

// Commas and spaces also occur in ordinary lines, so those tables need a row of known headings.
const SPLITTERS = [
  {
    has: /\|/,
    split: (raw) =>
      raw
        .trim()
        .replace(/^\||\|$/g, '')
        .split('|'),
  },
  { has: /\t/, split: (raw) => raw.split('\t') },
  { has: /\S {2}/, split: splitAtGaps, needsHeadings: true },
  {
    has: /[,;]/,
    split: (raw) => Papa.parse(raw, { delimitersToGuess: [',', ';'] }).data[0],
    needsHeadings: true,
  },
];

function columnsOf(cells) {
  const columns = cells.map((heading) => {
    const isTime = !/^day$|\//i.test(heading) && isLabel(scan(heading));
    return {
      heading,
      kind: isTime ? 'time' : heading.length <= 24 && !/\d/.test(heading) && kindOf(heading),
    };
  });
  const times = columns
    .filter(({ kind }) => kind === 'time')
    .map(({ heading }) => aspectsOf(scan(heading).asHeading.when).join());
  const isGrid =
    times.length > 1 && new Set(times).size === 1 && (columns[0].kind || !/\d/.test(cells[0]));
  const known = columns.filter(({ kind }) => kind && kind !== 'time');
  if (isGrid) return columns;
  const isHeadings =
    known.length >= Math.min(2, columns.length - 1) &&
    !columns.some(({ kind, heading }) => kind === 'time' && !kindOf(heading));
  return isHeadings ? columns.map(({ heading }) => ({ heading, kind: kindOf(heading) })) : null;
}

/** The texts that a row stands for: each step, followed by its details. */
function textsOf(cells, columns) {
  const filled = cells
    .map((text, i) => ({ ...columns[i], text }))
    .filter(
      ({ text, kind }, i) =>
        !EMPTY.test(text) &&
        kind !== 'order' &&
        !(i === 0 && /^\d+\.?$/.test(text) && kind !== 'when'),
    )
    .map((cell) =>
      cell.kind === 'when' && /^[\d –+-]+$/.test(cell.text)
        ? { ...cell, text: `${cell.heading} ${cell.text}` }
        : cell,
    );
  const label =
    filled[0]?.kind !== 'time' &&
    filled.length > 1 &&
    isLabel(scan(filled[0].text)) &&
    filled.shift().text;
  const labelled = (when, text) => {
    const words = [label, when].filter(Boolean).join(' ');
    return words ? `${words}: ${text}` : text;
  };
  // "Luteal | Pilates | Magnesium" has a step in each column that is named after a kind of care.
  const kinds = filled.filter(
    ({ heading = '' }) => /movement/i.test(heading) || categoryNamedIn(heading),
  );
  if (
    label &&
    kinds.length > 1 &&
    kinds.length === filled.length &&
    kinds.every(({ kind }) => kind !== 'dose' && kind !== 'time')
  ) {
    return kinds.map(({ text }) => ({ text: labelled('', text) }));
  }
  const ofKind = (kind) => filled.filter((cell) => cell.kind === kind);
  const times = ofKind('time');
  const name = ofKind('name')[0] ?? filled.find(({ kind }) => kind !== 'time');
  const doses = ofKind('dose')
    .filter((cell) => cell !== name)
    .map(({ heading, text }) =>
      /^[\d/.]+$/.test(text) ? `${text} ${heading.toLowerCase()}` : text,
    );
  const title = [name?.text, ...doses].filter(Boolean).join(', ');
  const details = filled
    .filter((cell) => cell !== name && !['time', 'dose'].includes(cell.kind))
    .map(({ kind, text }) => ({ text: kind === 'when' ? `When: ${text}` : text, isDetail: true }));
  if (!columns.some(({ kind }) => kind === 'time'))
    return title ? [{ text: labelled('', title) }, ...details] : [];

  const ticked = times.filter(({ text }) => TICK.test(text)).map(({ heading }) => heading);
  const written = times.filter(({ text }) => !TICK.test(text));
  const inCell = (text) =>
    title && isAmount(text) ? `${title} (${text})` : [title, text].filter(Boolean).join(': ');
  return [
    ...(ticked.length > 0 ? [labelled(ticked.join(', '), title)] : []),
    ...written.map(({ heading, text }) => labelled(heading, inCell(text))),
  ].flatMap((text) => [{ text, isOneStep: Boolean(title) }, ...details]);
}

function rowsAsLines(rows, columns) {
  return rows.flatMap(({ line, cells }) => {
    const texts = textsOf(cells, columns);
    if (texts.length === 0) return { ...line, isAside: true };
    return texts.map((each) => ({ ...line, indent: 0, isItem: true, isRow: true, ...each }));
  });
}

function tableAt(lines, first) {
  const isRow = (line, { has }) => line && !line.isItem && has.test(line.raw.trimEnd());
  for (const splitter of SPLITTERS) {
    if (!isRow(lines[first], splitter) || !isRow(lines[first + 1], splitter)) continue;
    if (splitter.needsHeadings && !NAME_COLUMN.test(lines[first].text)) continue;
    const cellsOf = ({ raw }) => tidyCells(splitter.split(raw, lines[first].raw.slice(0, 1000)));
    const [headings, below] = [cellsOf(lines[first]), cellsOf(lines[first + 1])];
    // The empty corner of a grid is lost with the line's indent.
    if (lines[first].indent > 0 && below.length === headings.length + 1) headings.unshift('');
    const columns = columnsOf(headings);
    const isHeaded =
      columns?.filter(({ kind }) => kind).length > 1 &&
      columns.some(({ kind }) => kind === 'name') &&
      !/:| [-–—] /.test(lines[first].text);
    if (splitter.needsHeadings ? !isHeaded : !columns && /^[^|\t]{1,20}: /.test(lines[first].raw))
      continue;
    const rows = [];
    let end = columns ? first + 1 : first;
    // An empty row does not end a table that has headings, if the row after it is as wide.
    const goesOn = (line) =>
      !line.opensBlock ||
      (columns && cellsOf(line).length === headings.length && !columnsOf(cellsOf(line)));
    for (; isRow(lines[end], splitter) && (end === first || goesOn(lines[end])); end += 1) {
      rows.push({ line: lines[end], cells: cellsOf(lines[end]) });
    }
    if (rows.length > 0) return { end, lines: rowsAsLines(rows, columns ?? []) };
  }
  return null;
}

export function withTablesAsLines(lines) {
  const parts = [];
  for (let i = 0; i < lines.length;) {
    const table = tableAt(lines, i);
    parts.push(table?.lines ?? lines[i]);
    i = table?.end ?? i + 1;
  }
  return parts.flat();
}

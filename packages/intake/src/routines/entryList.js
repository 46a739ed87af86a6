// The entries found so far, and the ways in which later words can refer back to them. An entry is
// one thing to do, with what says when: `own` from its line, and `outer` from its headings. `leftOver`
// has the words of its directions that no phrase took.
import { isTimed, says, within, without } from './when.js';
import { isPause, nameIn, namesStep, titleFrom } from './wording.js';

/** How many entries away a reference can reach. */
export const NEARBY = 40;

const KIND_OF_PLAN =
  /^(?:getting \w+|how|guide) (?:with|to)(?: use)? |^(?:starting|introducing) | (?:schedule|plan|instructions|taper|ramp(?:-up)?)$/gi;

/** In "My weekly plan" with a morning and an evening, "weekly" is said of the plan. */
export const whenUnder = (headings) =>
  headings.reduce((outer, { isTitle, when }, i) => {
    const isOfPlan =
      isTitle && !when.weekdays && headings.slice(i + 1).some((each) => isTimed(each.when));
    return within(outer, isOfPlan ? without(when, 'days') : when);
  }, {});

export const entryOf = ({ under, label, line }, fields) => ({
  under,
  label,
  line,
  outer: whenUnder(under),
  own: {},
  hint: {},
  notes: [],
  leftOver: [],
  sources: [],
  ...fields,
});

const ownHeadings = ({ under }) => under.filter(({ isInline }) => !isInline);

export function cite(entry, line) {
  if (entry.sources.at(-1) !== line.source) entry.sources.push(line.source);
}

export class EntryList {
  entries = [];

  /** `{ line, text? }`: a line that is no step, or the part of it that is none. */
  skipped = [];

  /** `{ line, text, entry }`: a remark that went into an entry's note. */
  noted = [];

  listStart = 0;

  get last() {
    return this.entries.at(-1);
  }

  /** An entry `isOpen` to the lines below it, until one of them is skipped. */
  add(entry) {
    this.entries.push({ ...entry, isOpen: true, id: `${entry.line.index}.${this.entries.length}` });
    return this.last;
  }

  /** A whole line or, with a `clause`, a part of it. Parts that follow each other stay together. */
  skip(line, clause, isUnderAside) {
    const before = this.skipped.at(-1);
    const entryCount = this.entries.length;
    if (!clause && this.last) this.last.isOpen = false;
    if (clause && before?.line === line && before.entryCount === entryCount) {
      before.text += clause.joinedBy + clause.text;
    } else this.skipped.push({ line, text: clause?.text, entryCount, isUnderAside });
  }

  /** Puts a clause in an entry's note. Clauses that follow each other stay together. */
  note(entry, line, { text, joinedBy, opensSentence }) {
    const before = this.noted.at(-1);
    if (
      before?.line === line &&
      before.entry === entry &&
      entry.notes.at(-1) === before.text &&
      (joinedBy || !opensSentence)
    ) {
      before.text += joinedBy + text;
      entry.notes[entry.notes.length - 1] = before.text;
    } else {
      this.noted.push({ line, text, entry });
      entry.notes.push(text);
    }
  }

  /** The one step that "I use the acid twice a week" is about, if its days are still open. */
  namedEarlier(rest, { slots }) {
    const name = nameIn(rest);
    const isMeant = ({ title, own, outer }) => {
      const when = within(outer, own);
      const isSameTime = !slots || !when.slots || when.slots.includes(slots[0]);
      const hasDays = says(own, 'days') || when.weekdays || when.span;
      return isSameTime && !hasDays && title.toLowerCase().includes(name);
    };
    const meant = name.length > 2 ? this.entries.slice(-NEARBY).filter(isMeant) : [];
    return meant.length === 1 ? meant[0] : null;
  }

  /** Gives the steps of the list above what a closing sentence says of them all. */
  sayOfList(line, when) {
    const heading = this.last.under.at(-1);
    const list = this.entries.slice(this.listStart).filter(({ under }) => under.at(-1) === heading);
    for (const entry of list) {
      entry.outer = within(entry.outer, when);
      cite(entry, line);
    }
    this.listStart = this.entries.length;
  }

  /** Gives a footnote's words to the steps that end with its star. Returns whether there are any. */
  sayOfStarred(line, when) {
    const starred = this.entries.slice(-NEARBY).filter(({ title }) => title.endsWith('*'));
    for (const entry of starred) {
      Object.assign(entry, { title: entry.title.slice(0, -1), own: within(entry.own, when) });
      cite(entry, line);
    }
    return starred.length > 0;
  }

  /** What "2 tablets at night" is about: the step above it, or else its heading. */
  subjectOf(node, { text, rest, when }) {
    const { last } = this;
    const { label, line } = node;
    const headings = ownHeadings(node);
    const isAbove = last && ownHeadings(last).at(-1) === headings.at(-1);
    if (isPause(text)) return isAbove && last.isOpen ? last : null;

    // A dose alone is a step of its own in a list of steps, or below another dose.
    const isAmount = /\d/.test(rest) && !isTimed(when) && !label;
    if (isAbove && isAmount && ((line.isItem && last.line.isItem) || !namesStep(last.title)))
      return null;
    // In "AM: zinc" and "PM: 2 tablets", the second label does not go on about the zinc.
    const isOtherLabel = label && last?.label && !last.isOfHeading && !says(label.when, 'stage');
    if (isAbove && last.isOpen && !isOtherLabel) return last;

    const named = headings.findLast(({ words }) => words);
    if (!isTimed(when) && !/^\d/.test(nameIn(rest)) && !label) return null;
    if (!named || (named.isTitle && !label?.when.span)) return null;
    named.isUsed = true;
    const title = titleFrom(named.words.replace(KIND_OF_PLAN, ''));
    return this.add(entryOf(node, { title, isOfHeading: true, sources: [named.line.source] }));
  }
}

import { createSelector } from '@reduxjs/toolkit';
import { isLive } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { selectAllOf } from './records.js';

const NONE = [];

/** `{ [date]: its notes }`, in the order in which they were written. */
export const notesByDate = (notes) =>
  groupBy(
    sortBy(notes.filter(isLive), ({ createdAt }) => Date.parse(createdAt), 'id'),
    'date',
  );

/** A day's notes as one text. Two devices may have written the very same. */
export const textOf = (notes) => [...new Set(notes.map(({ text }) => text))].join('\n\n');

/** Of the days that are loaded. */
export const selectNotesByDate = createSelector(
  (state) => selectAllOf(state, 'dayNote'),
  notesByDate,
);

export const selectNotesOn = (state, date) => selectNotesByDate(state)[date] ?? NONE;

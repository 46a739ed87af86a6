import { date, optional, requiredText, unless, uuid } from '../fields.js';
import { LIMITS } from '../limits.js';

/**
 * What a person wrote about a day. The app never changes a text: it deletes the record and makes
 * another. So when two devices write for the same day, both texts are kept.
 */
export const dayNote = {
  title: 'Note',
  fields: {
    id: uuid('id'),
    date: date('date'),
    text: optional(requiredText('Note', LIMITS.dayNote)),
  },
  limit: { most: 10_000, things: 'notes' },
  key: ['date', 'id'],
  required: ['text'],
  problems: ({ text }) => unless(text, 'text', 'Note is required.'),
  // Deleting a note empties it, so that its words stay nowhere.
  together: [['text', 'deletedAt']],
  dayOf: (record) => record.date,
};

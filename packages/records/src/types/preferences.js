import { choice, optional, wholeNumber } from '../fields.js';
import { RANGES } from '../limits.js';

export const DEFAULT_PREFERENCES = { nightEnds: '04:00', reminderNames: 'none', snoozeMinutes: 10 };

export const preferences = {
  title: 'Preferences',
  fields: {
    // Until this time it is still the evening before.
    nightEnds: optional({
      title: 'The end of the night',
      description: 'a time from 00:00 to 12:00',
      type: 'string',
      pattern: '^((0\\d|1[01]):[0-5]\\d|12:00)$',
    }),
    // What a notification may name. Unset until the person has chosen.
    reminderNames: optional(choice('Names in reminders', ['none', 'routines', 'steps'])),
    snoozeMinutes: optional(wholeNumber('Snooze', RANGES.reminderMinutes)),
    // A reminder whose steps are still open rings once more, this much later.
    askAgainMinutes: optional(wholeNumber('Ask again', RANGES.reminderMinutes)),
  },
  limit: { most: 1, things: 'set of preferences' },
  key: [],
};

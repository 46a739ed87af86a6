import { optional } from '../fields.js';

export const DEFAULT_PREFERENCES = { nightEnds: '04:00' };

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
  },
  limit: { most: 1, things: 'set of preferences' },
  key: [],
};

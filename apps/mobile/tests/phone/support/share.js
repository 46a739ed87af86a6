import { march } from '../../store/support/person';

/** A routine that someone else has shared, as the server gives it. */
export const SHARE = {
  id: '6f1c2a9e-8b57-4c1d-9a43-0d2e7b5f3c18',
  senderName: 'Grace',
  sharedOn: march(1),
  snapshot: {
    routine: {
      name: 'Wind down',
      category: 'wellness',
      timeSlot: 'evening',
      defaultSchedule: { kind: 'daily', anchorDate: march(1) },
      cyclePhases: [],
    },
    steps: [{ title: 'Read a few pages', position: 0 }],
  },
};

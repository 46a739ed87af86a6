import { LIMITS } from '@selfcare/records';
import { sync } from '../controllers/sync.controller.js';
import { bodyOf, route } from './route.js';

// Neither a bad cursor nor a bad change may fail the request, so the controller checks those.
const cursor = { title: 'cursor', description: 'null at first, then the one in the last reply' };
const changes = {
  title: 'changes',
  description: `a list of at most ${LIMITS.changesPerSync} changes, each { type, record, stamps? }`,
  type: 'array',
  maxItems: LIMITS.changesPerSync,
  items: {},
};

export const syncRoutes = [
  route('POST /sync', sync, {
    summary: 'Send changes and pull those since the cursor',
    body: bodyOf({}, { cursor, changes }),
  }),
];

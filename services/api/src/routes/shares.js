import { fields } from '@selfcare/records';
import * as shares from '../controllers/shares.controller.js';
import { bodyOf, route } from './route.js';

export const shareRoutes = [
  route('POST /shares', shares.createShare, {
    summary: 'Make a link to a snapshot of a routine',
    body: bodyOf({ routineId: fields.uuid('routineId') }),
  }),
  route('GET /shares', shares.listShares, { summary: 'List your live links' }),
  route('GET /shares/:id', shares.getShare, { summary: 'Read a shared routine', open: true }),
  route('DELETE /shares/:id', shares.revokeShare, { summary: 'Revoke one of your links' }),
];

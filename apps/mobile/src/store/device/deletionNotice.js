// A row that says why Welcome is showing. It is stored, since the app may be closed before it is read.
import { exactly, rowOf } from './rows.js';

const ACCOUNT_DELETED = 'accountDeleted';

export const leaveDeletionNotice =
  () =>
  (_, __, { services: { storage } }) =>
    storage.write({ put: [rowOf(ACCOUNT_DELETED, {})] });

export const hasDeletionNotice =
  () =>
  async (_, __, { services: { storage } }) =>
    (await storage.get([ACCOUNT_DELETED])).length > 0;

export const dismissDeletionNotice =
  () =>
  (_, __, { services: { storage } }) =>
    storage.write({ remove: [exactly(ACCOUNT_DELETED)] });

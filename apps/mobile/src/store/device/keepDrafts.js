import { createSelector } from '@reduxjs/toolkit';
import { isDraftEdited } from '../selectors/draft.js';
import { DRAFTS } from './accountDisk.js';

const selectEditedDraft = createSelector(
  (state) => state.draft,
  (draft) => (draft && isDraftEdited(draft) ? draft : null),
);

/** Middleware that stores unsaved drafts, since a phone may close the app without asking. */
export const keepDrafts = (context) => (store) => (next) => (action) => {
  const before = store.getState();
  const result = next(action);
  const after = store.getState();
  const draft = selectEditedDraft(after);
  const hasChanged = after.leftDrafts !== before.leftDrafts || draft !== selectEditedDraft(before);
  if (context.account && hasChanged) {
    const drafts = { ...after.leftDrafts, ...(draft && { [draft.routine.id]: draft }) };
    // The editor still has the draft, and saving it reports a full disk.
    context.account.disk.write({ values: { [DRAFTS]: drafts } }).catch(() => {});
  }
  return result;
};

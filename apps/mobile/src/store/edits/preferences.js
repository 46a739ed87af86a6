import { toInstant } from '@selfcare/records';
import { selectChange } from '../selectors/records.js';
import { commit, update } from './commit.js';

// Older than any real write, so that it takes away nothing that another device has set.
const BLANK = { type: 'preferences', record: { updatedAt: toInstant(0) } };

export const setPreferences = (values) => (dispatch, getState) => {
  const held = selectChange(getState(), 'preferences', {}) ?? BLANK;
  dispatch(commit([{ ...update('preferences', {}, values), held }]));
};

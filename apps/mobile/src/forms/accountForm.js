import { tidyAccountFields } from '@selfcare/records';
import { findProblems } from '@selfcare/validation/app';
import { byField } from './errors.js';

export const accountErrors = (fields) =>
  byField(findProblems('account', tidyAccountFields(fields)));

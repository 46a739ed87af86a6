import { tidyAccountFields } from '@selfcare/records';
import { accountProblems } from '@selfcare/records/validate';
import { byField } from './errors.js';

export const accountErrors = (fields) => byField(accountProblems(tidyAccountFields(fields)));

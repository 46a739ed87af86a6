import { tidyAccountFields } from '@selfcare/records';
import { findAccountProblems } from '@selfcare/validation/account';
import { byField } from './errors.js';

export const accountErrors = (fields) => byField(findAccountProblems(tidyAccountFields(fields)));

/** The field that each of the server's refusals is about. */
export const FIELD_OF_REFUSAL = {
  email_taken: 'email',
  invalid_code: 'code',
  wrong_code: 'code',
  wrong_current_code: 'currentCode',
  wrong_password: 'currentPassword',
};

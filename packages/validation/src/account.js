// Apart from app.js, so that Welcome opens without the far larger validators of the records.
import createValidators from '../generated/account.cjs';
import { FORMATS } from './formats.js';
import { problemsFrom } from './problems.js';

const { account } = createValidators(FORMATS);

/** The problems that a form must show for an account's fields, as `{ field, message }`. */
export const findAccountProblems = (fields) => problemsFrom(account, fields);

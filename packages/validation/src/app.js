import createValidators from '../generated/validators.cjs';
import { FORMATS } from './formats.js';
import { problemFinder } from './problems.js';

const validators = createValidators(FORMATS);

/** All that is wrong with a value, as `{ field, message }`. Takes the name of one of the SCHEMAS. */
export const findProblems = problemFinder((name) => validators[name]);

import createValidators from '../generated/validators.cjs';
import { FORMATS } from './formats.js';
import { problemsAcrossFields, problemsFrom } from './problems.js';

const validators = createValidators(FORMATS);

/**
 * The problems that a form must show for a value, as `{ field, message }`. Takes the name of a record
 * type, `turn` or `ramp`. A field or a choice that is unknown here came from a later release, and is let through.
 */
export function findProblems(name, value) {
  const problems = problemsFrom(validators[name], value).filter(({ isUnknown }) => !isUnknown);
  return problems.length > 0 ? problems : problemsAcrossFields(name, value);
}

import { tidyAccountFields } from '@selfcare/records';
import { schemaProblems } from '@selfcare/validation/server';
import { describeProblems, Refusal } from '../errors.js';

export async function tidyBody(request) {
  const { body } = request;
  if (body && typeof body === 'object' && !Array.isArray(body))
    request.body = tidyAccountFields(body);
}

/** Validates with the app's own validator, so that a form and the server say the same. */
export const validatorFor =
  ({ schema }) =>
  (value) => {
    const problems = schemaProblems(schema, value);
    if (problems.length === 0) return { value };
    return { error: new Refusal(400, 'invalid_request', describeProblems(problems)) };
  };

import { ACCOUNT_FIELDS, tidyAccountFields } from '@selfcare/records';
import { schemaProblems } from '@selfcare/validation/server';
import pick from 'lodash/pick.js';
import { describeProblems, Refusal } from '../errors.js';

const ACCOUNT_FIELD_NAMES = Object.keys(ACCOUNT_FIELDS);

/** It looks at no other field, since a body may have tens of thousands. */
export async function tidyBody({ body }) {
  if (body && typeof body === 'object')
    Object.assign(body, tidyAccountFields(pick(body, ACCOUNT_FIELD_NAMES)));
}

/** Validates with the app's own validator, so that a form and the server say the same. */
export const validatorFor =
  ({ schema }) =>
  (value) => {
    const problems = schemaProblems(schema, value);
    if (problems.length === 0) return { value };
    return { error: new Refusal(400, 'invalid_request', describeProblems(problems)) };
  };

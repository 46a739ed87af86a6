// The server stops at the first problem. A list that is too long is then refused for its length,
// before any of its items is looked at.
import { createAjv } from './ajv.js';
import { problemFinder, problemsFrom } from './problems.js';
import { SCHEMAS } from './schemas.js';

const ajv = createAjv();

export { SCHEMAS };

/** What is wrong with a value, as `{ field, message }`. Takes the name of one of the SCHEMAS. */
export const findProblems = problemFinder((name) => ajv.compile(SCHEMAS[name]));

/** The same for any other schema, such as a request's. */
export const schemaProblems = (schema, value) => problemsFrom(ajv.compile(schema), value);

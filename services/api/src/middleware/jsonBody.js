import { Refusal } from '../errors.js';

// A megabyte of nothing but fields or brackets takes so long to parse that others would notice.
export const MOST_PARTS = 50_000;

const tooManyParts = () =>
  new Refusal(
    413,
    'too_large',
    `A request may have at most ${MOST_PARTS.toLocaleString('en')} fields, objects and lists.`,
  );

/** How many fields, objects and lists a JSON text has, without parsing it. */
function countParts(text) {
  let count = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === ':' || character === '{' || character === '[')) {
      count += 1;
    }
  }
  return count;
}

export function readJsonBodies(server) {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients call every request JSON, even one that has no body.
    if (text === '') return done(null, undefined);
    if (countParts(text) > MOST_PARTS) return done(tooManyParts());
    return parse(request, text, done);
  });
}

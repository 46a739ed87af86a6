/** Many clients name JSON as the type of every request, so an empty body is no body, not bad JSON. */
export function acceptEmptyJson(server) {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done),
  );
}

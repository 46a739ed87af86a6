// A log holds nothing about a person: no address, header or body, no URL (a share id is a secret),
// and no error's message (a database's or a mail server's quotes what it was given).
import { LogController } from 'fastify';

const serializers = {
  req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
  err: ({ name, code, stack = '' }) => ({
    type: name,
    code,
    stack: stack
      .split('\n')
      .filter((line) => /^ {4}at /.test(line))
      .join('\n'),
  }),
};

/** Fastify's options for a log with pino's `level` and, optionally, `stream`. */
export const loggingOptions = (log) => ({
  logger: Boolean(log) && { ...log, serializers },
  logController: new LogController({ disableRequestLogging: true }),
});

export function logReply(request, reply, done) {
  const { statusCode: status, elapsedTime } = reply;
  request.log.info({ req: request, status, ms: Math.round(elapsedTime) }, 'request');
  done();
}

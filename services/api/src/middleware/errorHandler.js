import { STATUS_CODES } from 'node:http';
import { LIMITS } from '@selfcare/records';
import { notFound, Refusal } from '../errors.js';

const FASTIFY_REFUSALS = {
  FST_ERR_BAD_URL: notFound,
  FST_ERR_MAX_PARAM_LENGTH: notFound,
  FST_ERR_CTP_INVALID_JSON_BODY: () =>
    new Refusal(400, 'invalid_json', 'The request body must be valid JSON.'),
  FST_ERR_CTP_BODY_TOO_LARGE: () =>
    new Refusal(413, 'too_large', `A request may be at most ${LIMITS.requestBytes / 1e6} MB.`),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: () =>
    new Refusal(415, 'unsupported_type', 'Content-Type must be application/json.'),
};

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (Object.hasOwn(FASTIFY_REFUSALS, error.code)) return FASTIFY_REFUSALS[error.code]();
  const { statusCode } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new Refusal(statusCode, 'invalid_request', error.message || STATUS_CODES[statusCode]);
  }
  return null;
}

export function handleError(error, request, reply) {
  const refusal = asRefusal(error);
  if (!refusal) {
    request.log.error({ err: error }, 'A request failed');
    request.server.health.noteFault();
  }
  const { status, code, message, reason, headers } =
    refusal ??
    new Refusal(500, 'server_error', 'Something went wrong on the server. Please try again.');
  reply
    .code(status)
    .headers({ ...headers, 'cache-control': 'no-store' })
    .send({ success: false, code, message, reason });
}

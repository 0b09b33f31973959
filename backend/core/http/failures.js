import { isOutage } from '../database/failures.js';
import { Refusal } from '../errors.js';
import { JSON_TYPE } from './json.js';

const BAD_REQUESTS = {
  413: ['too_large', 'That request is too large.'],
  415: ['unsupported_type', 'Send the body as JSON.'],
};

/** What to tell the caller about any error. Details of a fault go to the log and nowhere else. */
export function refusalFor(error, log) {
  if (error instanceof Refusal) return error;
  const status = error.statusCode;
  if (status >= 400 && status < 500) {
    return new Refusal(
      status,
      ...(BAD_REQUESTS[status] ?? ['bad_request', 'That request could not be read.']),
    );
  }
  log.error({ err: error }, 'A request failed');
  return isOutage(error)
    ? new Refusal(503, 'unavailable', 'We cannot reach our records just now. Try again in a moment.')
    : new Refusal(500, 'server_error', 'Something went wrong on our side. Try again in a moment.');
}

export function sendFailure(error, request, reply) {
  const refusal = refusalFor(error, request.log);
  if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
  reply.code(refusal.status).type(JSON_TYPE).send(refusal.toJSON());
}

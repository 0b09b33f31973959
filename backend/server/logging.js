import { once } from 'es-toolkit';
import pino from 'pino';

const CARD_LIKE = /\d(?:[ -]?\d){11,18}/g;

/**
 * Errors are logged by name, code and stack only. Their other properties can hold a row's values or the
 * request that a card processor's client was making.
 */
const describeError = (error) => ({
  type: error?.name,
  code: error?.code,
  stack: String(error?.stack ?? error).replace(CARD_LIKE, '[number]'),
});

const describeRequest = (request) => ({ method: request.method, route: request.routeOptions?.url });

/** Lines wait up to a tenth of a second to share a write, since one each costs near a tenth of a quick request. */
const standardOutput = once(() => {
  const output = pino.destination({ sync: true, minLength: 2048, periodicFlush: 100 });
  process.once('exit', () => output.flushSync());
  return output;
});

export const loggerOptions = (level, stream = standardOutput()) => ({
  level,
  stream,
  base: null,
  serializers: { err: describeError, req: describeRequest },
});

/** One line a request. It names the route, never the URL, which can hold a payment token or a search. */
export function logRequest(request, reply, done) {
  const { config, url } = request.routeOptions;
  // A page that asks every few seconds would drown the log.
  if (config?.inBackground && reply.statusCode < 400) return done();
  request.server.log.info({
    method: request.method,
    route: url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
}

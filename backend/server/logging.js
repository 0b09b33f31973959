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

export const loggerOptions = (level, stream) => ({
  level,
  stream,
  base: null,
  serializers: { err: describeError, req: describeRequest },
});

/** One line a request. It names the route, never the URL, which can hold a payment token or a search. */
export function logRequest(request, reply, done) {
  // A page that asks every few seconds would drown the log.
  if (request.routeOptions.config?.inBackground && reply.statusCode < 400) return done();
  request.server.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
}

// A form sent after its session has ended. It travels in the sign-in page's hidden fields, so the server
// stores nothing for a stranger, and is offered again once somebody has signed in.
import { render } from './render.js';

const PREFIX = 'kept.';

/** An upload is not kept, since a page cannot hold a file. */
export const canBeKept = ({ method, headers, routeOptions: { config } }) =>
  method === 'POST' &&
  !config.upload &&
  !config.neverKept &&
  /^application\/x-www-form-urlencoded\b/.test(headers['content-type']);

/** The form that a sign-in carries, as `[name, value]` pairs, or null. A lone button has no pairs. */
export function keptIn(body) {
  if (!body.kept) return null;
  return Object.entries(body)
    .filter(([name]) => name.startsWith(PREFIX))
    .map(([name, value]) => [name.slice(PREFIX.length), value]);
}

/** `next` is the page to open afterwards or, with `kept`, where that form was going. */
export function showSignIn(reply, next, kept) {
  const carried = kept ? [['kept', 'yes'], ...kept.map(([name, value]) => [PREFIX + name, value])] : [];
  return render(reply, 'signIn', { title: 'Sign in', kept, hidden: [['next', next], ...carried] });
}

export function keepForm(request, reply) {
  const { _csrf, ...fields } = request.body;
  return showSignIn(reply.code(401), request.url, Object.entries(fields));
}

import { fieldErrors } from '#rules/schemas/fields';

const MOST_FIELD_ERRORS = 100;

/** A failure whose message is written for the person who caused it, and is safe to show. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const refused = (code, message, details) => new Refusal(422, code, message, details);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const notFound = (what) => new Refusal(404, 'not_found', `That ${what} was not found.`);

export const signInRequired = () => new Refusal(401, 'unauthorized', 'Sign in to continue.');

export const rateLimited = (waitMs) =>
  Object.assign(new Refusal(429, 'rate_limited', 'Too many attempts. Wait a few minutes, then try again.'), {
    retryAfter: Math.ceil(waitMs / 1000),
  });

export const stale = (what, current) =>
  conflict('stale', `Your ${what} changed on another device.`, { current });

/** `fields` maps each field's name (dotted when nested) to what is wrong with it. */
export const invalid = (fields) => refused('invalid', Object.values(fields)[0], { fields });

/** The refusal for a failed zod parse. A fault in the input as a whole is put under `body`. */
export function invalidInput({ issues }) {
  const { '': body, ...fields } = fieldErrors({ issues: issues.slice(0, MOST_FIELD_ERRORS) });
  return invalid(body ? { body, ...fields } : fields);
}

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

export const rateLimited = (message = 'Too many attempts. Wait a few minutes, then try again.') =>
  new Refusal(429, 'rate_limited', message);

export const stale = (what, current) =>
  conflict('stale', `Your ${what} changed on another device.`, { current });

/** `fields` maps each field's name (dotted when nested) to what is wrong with it. */
export const invalid = (fields) => refused('invalid', Object.values(fields)[0], { fields });

/** The refusal for a failed zod parse, with the first message for each field. */
export function invalidInput(zodError) {
  const fields = new Map();
  for (const { path, message } of zodError.issues.slice(0, 100)) {
    const name = path.join('.') || 'body';
    if (!fields.has(name)) fields.set(name, message);
  }
  return invalid(Object.fromEntries(fields));
}

import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** Enough for long random tokens. Anything a person could guess needs accounts/passwords.js. */
export const digest = (value) => hash('sha256', value, 'base64url');

/** Tells whether a retried request is the same one. A field that is null counts as absent. */
export const requestDigest = (body) => digest(JSON.stringify(body, (_key, value) => value ?? undefined));

import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** Enough for long random tokens. Anything a person could guess needs accounts/passwords.js. */
export const digest = (value) => hash('sha256', value, 'base64url');

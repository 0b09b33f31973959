import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { newToken } from '../core/secrets.js';

// Hashing shares Node's four worker threads with file reads and compression. Leaving some free
// keeps a burst of sign-ins from stalling everyone who is browsing.
const inTurn = pLimit(availableParallelism() > 2 ? 2 : 1);

// Keyboards differ in whether "ā" is one character or two.
const asTyped = (password) => password.normalize('NFC');

/** argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password) => inTurn(() => hash(asTyped(password)));

let decoyHash;

/** With no hash it still takes as long, so the time does not tell who has an account. */
export async function passwordMatches(passwordHash, password) {
  const against = passwordHash ?? (await (decoyHash ??= hashPassword(newToken())));
  return inTurn(() => verify(against, asTyped(password)));
}

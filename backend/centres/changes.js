import { bumpVersion } from '../core/versions.js';

/** Call in the transaction that changed any centre, so that running servers re-read them. */
export const centresChanged = (tx) => bumpVersion(tx, 'centres');

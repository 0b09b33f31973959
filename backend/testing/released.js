// An invented store as format version 1 (commit 6301390) wrote it: a backup, and a dump for PostgreSQL.
// It was last open five minutes before the test clock starts. It holds the samples in files.js, a variant FREE
// at $0, the sign-in staff@example.com, and two buyers whose password is buyers.js's:
//
//   trade@example.com, verified for TA-100, with an address, a cart and an enquiry
//     W1000001 collected and settled    W1000002 dispatched    W1000003 ready for pickup
//     W1000004 processing               W1000005 placed, with a cancel request
//   cash@example.com
//     W1000006 paid, processing         W1000007 paid through the module "example-bank"
//     W1000008 refunded                 W1000010 expired       W1000011 awaiting payment
//
// W1000009 is a deleted buyer's. Pickups are 3 × GLV-M at Hornby, and courier orders 2 × GLV-L.
import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { sqliteFile } from '../core/database/index.js';
import { startTestServer } from './server.js';
import { freshEnvironment } from './store.js';

const unpacked = async (name) => gunzipSync(await readFile(new URL(`released/${name}.gz`, import.meta.url)));

export const releasedBackup = () => unpacked('version1.sqlite');

/** As `freshEnvironment`, but holding the released store, not yet migrated. */
export async function releasedEnvironment(overrides) {
  const fresh = await freshEnvironment(overrides);
  if (fresh.env.DATABASE_URL) {
    const client = new pg.Client(fresh.env.DATABASE_URL);
    await client.connect();
    await client.query(String(await unpacked('version1.postgres'))).finally(() => client.end());
  } else await writeFile(sqliteFile(fresh.env.DATA_DIR), await releasedBackup());
  return fresh;
}

/** As `startTestServer`, on the released store. */
export async function startReleasedServer(t, { env: overrides, ...options } = {}) {
  const { env, remove } = await releasedEnvironment(overrides);
  return startTestServer(t, { env, ...options }).finally(() => t.after(remove));
}

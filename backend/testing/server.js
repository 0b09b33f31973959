import { startServer } from '../core/server.js';
import { readSettings } from '../core/settings.js';
import { apiClient } from './client.js';
import { freshEnvironment, testClock } from './store.js';

/** A listening server on an empty store, closed and removed when the test `t` ends. */
export async function startTestServer(t, { env: overrides, clock = testClock(), ...rest } = {}) {
  const { env, remove } = await freshEnvironment(overrides);
  const server = await startServer(readSettings(env), { clock, checkReplies: true, ...rest });
  t.after(() => server.close().then(remove));
  return { ...server, env, clock, api: apiClient(server.url) };
}

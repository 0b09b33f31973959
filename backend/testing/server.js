import assert from 'node:assert/strict';
import { readSettings } from '../core/settings.js';
import { errorReply } from '../server/openApi.js';
import { startServer } from '../server/start.js';
import { apiClient } from './client.js';
import { freshEnvironment, testClock } from './store.js';

/** Holds every API reply to its route's schema, so that the OpenAPI document cannot drift from the server. */
function checkReplies(app, faults) {
  app.addHook('onSend', async (request, reply, payload) => {
    const replies = request.routeOptions.schema?.response;
    if (!replies || !request.url.startsWith('/api/') || request.method === 'HEAD') return;
    const sent = payload?.length ? JSON.parse(payload) : undefined;
    try {
      assert.deepEqual((reply.statusCode < 400 ? replies[reply.statusCode] : errorReply).parse(sent), sent);
    } catch (error) {
      faults.push(`${request.method} ${request.url} (${reply.statusCode}): ${error.message}`);
    }
  });
}

/** A listening server on an empty store, closed and removed when the test `t` ends. */
export async function startTestServer(t, { env: overrides, clock = testClock(), ...rest } = {}) {
  const { env, remove } = await freshEnvironment(overrides);
  const routes = [];
  const faults = [];
  const beforeRoutes = (app) => {
    app.addHook('onRoute', (route) => routes.push(route));
    checkReplies(app, faults);
  };
  const server = await startServer(readSettings(env), { clock, beforeRoutes, ...rest });
  t.after(async () => {
    await server.close().then(remove);
    assert.deepEqual(faults, [], 'Replies that differ from their schema');
  });
  return { ...server, env, clock, routes, api: apiClient(server.url) };
}

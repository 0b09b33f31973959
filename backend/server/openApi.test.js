import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startTestServer } from '../testing/server.js';

test('docs/openapi.json is what the routes describe (docs/api.md says how to refresh it)', async (t) => {
  const { api, routes } = await startTestServer(t);
  const { body } = await api.get('/openapi.json');
  for (const { method, url, schema } of routes) {
    if (method === 'HEAD' || !url.startsWith('/api/') || schema.hide) continue;
    assert.ok(body.paths[url.replace(':id', '{id}')][method.toLowerCase()].summary, `${method} ${url}`);
  }
  assert.deepEqual(JSON.parse(await readFile(new URL('../../docs/openapi.json', import.meta.url))), body);
});

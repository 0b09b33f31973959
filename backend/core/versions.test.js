import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestStore } from '../testing/store.js';
import { bumpVersion, readVersions } from './versions.js';

test('callers that ask together share a read, and one that asks once it has begun gets its own', async (t) => {
  const store = await openTestStore(t);
  const execute = store.db.executeQuery.bind(store.db);
  const { mock } = t.mock.method(store.db, 'executeQuery');
  let late;
  mock.mockImplementationOnce(async (query) => {
    const result = await execute(query);
    await bumpVersion(store, 'centres');
    late = readVersions(store);
    return result;
  });

  const together = await Promise.all([readVersions(store), readVersions(store)]);
  assert.deepEqual(
    [...together, await late].map(({ centres }) => centres),
    [0, 0, 1],
  );
  assert.equal(mock.callCount(), 2);
});

test('a transaction reads its own change to a version, and shares it with nobody', async (t) => {
  const store = await openTestStore(t);
  await store.transact(async (tx) => {
    await bumpVersion(tx, 'centres');
    const [inside, outside] = await Promise.all([readVersions(tx), readVersions(store)]);
    assert.deepEqual([inside.centres, outside.centres], [1, 0]);
  });
});

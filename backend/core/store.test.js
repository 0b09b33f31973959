import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { addCategory } from '../testing/fixtures.js';
import { rowsOf } from '../testing/shop.js';
import { freshEnvironment, openTestStore } from '../testing/store.js';
import { atOnce } from '../testing/waiting.js';
import { readSettings } from './settings.js';
import { openStore } from './store.js';

const namesIn = async (store) => (await rowsOf(store, 'categories')).map((row) => row.name).sort();

async function alongside(store, work) {
  const other = await openStore(store.settings);
  await work(other).finally(other.close);
}

test('a failed transaction takes nothing of its neighbours with it, and each is committed when it returns', async (t) => {
  const store = await openTestStore(t);
  await alongside(store, async (other) => {
    await atOnce(6, async (at) => {
      const attempt = store.transact(async (tx) => {
        await addCategory(tx, { name: `${at}` });
        if (at % 2) throw new Error('Changed my mind');
      });
      await (at % 2 ? assert.rejects(attempt, /my mind/) : attempt);
      assert.equal((await namesIn(other)).includes(`${at}`), at % 2 === 0);
    });
  });
  assert.deepEqual(await namesIn(store), ['0', '2', '4']);
});

test('readers see nothing of an open transaction, and other writers wait without stopping the process', async (t) => {
  const store = await openTestStore(t);
  await alongside(store, async (other) => {
    let waiting;
    await store.transact(async (tx) => {
      await addCategory(tx, { name: 'first' });
      waiting = Promise.all(
        [other, store].map((one) => one.transact((later) => addCategory(later, { name: 'later' }))),
      );
      await sleep(50);
      assert.deepEqual([await namesIn(store), await namesIn(other)], [[], []]);
    });
    await waiting;
  });
  assert.deepEqual(await namesIn(store), ['first', 'later', 'later']);
});

test('several processes can create one store at the same moment', async (t) => {
  const { env, remove } = await freshEnvironment();
  const stores = await atOnce(4, () => openStore(readSettings(env)));
  t.after(() => Promise.all(stores.map((store) => store.close())).then(remove));
  assert.equal((await rowsOf(stores[0], 'versions')).length, 2);
});

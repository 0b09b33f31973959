import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../testing/buyers.js';
import { startReleasedServer } from '../testing/released.js';

test('in an upgraded store, each of a deleted account’s phones is told so, and an ended session is not', async (t) => {
  const shop = await startReleasedServer(t);
  const signIn = async () =>
    shop.api.as(
      (await shop.api.post('/auth/login', { email: 'trade@example.com', password: PASSWORD })).body.token,
    );
  const [buyer, second, signedOut] = [await signIn(), await signIn(), await signIn()];
  await signedOut.post('/auth/logout', {});
  await buyer.delete('/me', { password: PASSWORD });
  const told = async (phone) => {
    const { status, body } = await phone.get('/me');
    assert.deepEqual([status, body.code], [401, 'unauthorized']);
    return Boolean(body.accountDeleted);
  };
  assert.deepEqual(await Promise.all([buyer, second, signedOut, shop.api].map(told)), [
    true,
    true,
    false,
    false,
  ]);
});

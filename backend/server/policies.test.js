import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../core/settings.js';
import { startTestServer } from '../testing/server.js';

test('the store gives the address of each policy that is set', async (t) => {
  const address = 'https://example.com/legal?page=2#top';
  for (const [env, expected] of [
    [{ STORE_PRIVACY_URL: address }, [address, null]],
    [{ STORE_TERMS_URL: address }, [null, address]],
  ]) {
    const { api } = await startTestServer(t, { env });
    const { body } = await api.get('/store');
    assert.deepEqual([body.privacyUrl, body.termsUrl], expected);
  }
});

test('a policy that is not a web address is refused by name', () => {
  for (const name of ['STORE_PRIVACY_URL', 'STORE_TERMS_URL'])
    for (const value of ['example.com/privacy', '/privacy', 'javascript:alert(1)'])
      assert.throws(() => readSettings({ [name]: value }), new RegExp(`${name} must be a web address`));
});

import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { apiClient } from '../../backend/testing/client.js';
import { serveWith } from '../../backend/testing/processes.js';
import { WEB_BUILD } from './expo.js';
import { filesUnder, inTemporaryFolder, npm } from './run.js';

async function fetchOk(url, accept = '*/*') {
  const response = await fetch(url, { headers: { accept } });
  assert.equal(response.status, 200, `${url} was not served.`);
  return response.text();
}

async function checkWebApp(url) {
  assert.match(await fetchOk(url, 'text/html'), /<script src=/);
  // npm leaves out files by name, and a missing font or icon would show only as a blank.
  const files = await filesUnder(WEB_BUILD, /^\.|\.(br|gz)$/);
  for (const file of files) await fetchOk(`${url}/${relative(WEB_BUILD, file)}`);
  await fetchOk(`${url}/office`, 'text/html');
}

async function checkOrder(url, password) {
  const guest = apiClient(url);
  const buyer = guest.as(
    (await guest.post('/auth/login', { email: 'verified@example.com', password })).body.token,
  );
  const [found] = (await guest.get('/products?q=WOR-10010-S-NVY')).body.items;
  await fetchOk(new URL(found.imageUrl, url));
  const [variant] = (await guest.get(`/variants?ids=${found.matchedVariantId}`)).body.items;
  const request = {
    lines: [{ variantId: variant.id, qty: 2, unitCents: variant.priceCents }],
    deliveryType: 'courier',
    address: (await buyer.get('/me')).body.addresses[0],
    paymentMethod: 'account',
  };
  const { status, body } = await buyer.post('/orders', request, { 'idempotency-key': 'installed-package' });
  assert.equal(status, 201, body.message);
  assert.equal((await buyer.get('/orders')).body.items[0].number, body.order.number);
  console.log(`The installed demo served the shop and took order ${body.order.number}.`);
}

/** Installs the package from `source` into an empty project, and shops in its demo. */
export const checkInstalledFrom = (source) =>
  inTemporaryFolder(async (cwd) => {
    await writeFile(join(cwd, 'package.json'), '{ "private": true }\n');
    // Where SQLite has to be compiled, optimising this throwaway copy would take most of the stage's time.
    const env = { JOBS: 'max', CFLAGS: '-O0', CXXFLAGS: '-O0' };
    await npm(['install', '--no-audit', '--no-fund', '--prefer-offline', source], { cwd, env });
    const cli = join(cwd, 'node_modules/.bin/industrial-supplies');
    const demo = await serveWith(
      { PORT: '0', HOST: '', DATA_DIR: '', WEB_APP: '' },
      { cli, cwd, command: 'demo', ready: /Ctrl\+C/ },
    );
    try {
      await checkWebApp(demo.url);
      await checkOrder(demo.url, demo.output().match(/with the password (\S+)/)[1]);
    } catch (error) {
      throw new Error(`${error.message}\nThe installed demo printed:\n${demo.output()}`, { cause: error });
    } finally {
      await demo.signal('SIGTERM');
    }
  });

export const checkTarball = () =>
  inTemporaryFolder(async (folder) => {
    await npm(['pack', '--loglevel=warn', '--pack-destination', folder]);
    await checkInstalledFrom(join(folder, (await readdir(folder))[0]));
  });

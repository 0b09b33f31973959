import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { readSettings } from '../core/settings.js';
import { systemClock } from '../core/time.js';
import { assembleStore } from '../server/store.js';
import { addBuyer } from '../testing/buyers.js';
import { apiClient } from '../testing/client.js';
import { addCentre, addProduct } from '../testing/fixtures.js';
import { serveWith } from '../testing/processes.js';
import { startTestServer } from '../testing/server.js';
import { atOnce } from '../testing/waiting.js';

const PLENTY = 1_000_000;

/** A centre, six well-stocked variants, two card buyers, and four buyers who share two trading accounts. */
export async function wellStocked(server) {
  const centre = await addCentre(server.store);
  const { variants } = await addProduct(server.store, {
    variants: ['XS', 'S', 'M', 'L', 'XL', '2XL'].map((Size, index) => ({
      options: { Size },
      priceCents: 1290 + index * 37,
      warehouse: PLENTY,
      centres: { [centre.id]: PLENTY },
    })),
  });
  const onAccount = await atOnce(4, (index) =>
    addBuyer(server, { tradingAccountNo: `CREW-${index % 2}`, creditLimitCents: 10 ** 10 }),
  );
  return { centre, variants, onAccount, byCard: await atOnce(2, () => addBuyer(server)) };
}

/**
 * A store filled by `fill`, which nothing has open. `serve` starts a server process on it, and `look` opens
 * it for a moment. Whatever `fill` returns comes back too.
 */
export async function shopOnDisk(t, { fill = wellStocked, env: overrides } = {}) {
  const running = [];
  // Registered first, so that the servers are gone before their store is removed.
  t.after(() => Promise.all(running.map((server) => server.signal('SIGKILL'))));
  const home = await startTestServer(t, { clock: systemClock, env: overrides });
  const contents = await fill(home);
  await home.close();

  return {
    ...contents,
    env: home.env,
    async serve(extra) {
      const server = await serveWith({ ...home.env, ...extra });
      running.push(server);
      const order = (buyer, request, key = randomUUID()) =>
        apiClient(server.url, buyer.token).post('/orders', request, { 'idempotency-key': key });
      return { ...server, api: apiClient(server.url), order };
    },
    async look(work, extra) {
      const store = await assembleStore(readSettings({ ...home.env, ...extra }));
      try {
        return await work(store);
      } finally {
        await store.close();
      }
    },
  };
}

/** The settings for a server whose card processor has one of the faults in faultyProcessor.js. */
export const withProcessorThat = (fault) => ({
  CARD_PROCESSOR: fileURLToPath(new URL('faultyProcessor.js', import.meta.url)),
  PUBLIC_URL: 'http://127.0.0.1',
  PROCESSOR_FAULT: fault,
});

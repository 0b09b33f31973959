import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { oweRefund } from '../payments/refunds.js';
import { orderRequest } from '../testing/buyers.js';
import { startGateway } from '../testing/gateway.js';
import { eventually } from '../testing/waiting.js';
import { shopOnDisk } from './shop.js';

test('a payment and its refund through a gateway survive a stop at each call', async (t) => {
  const gateway = await startGateway();
  const shop = await shopOnDisk(t);
  t.after(gateway.close);
  const [buyer] = shop.byCard;
  const serve = () =>
    shop.serve({
      CARD_PROCESSOR: fileURLToPath(new URL('../testing/gatewayProcessor.js', import.meta.url)),
      GATEWAY_URL: gateway.url,
      // Nobody returns, and nothing is notified.
      PUBLIC_URL: 'https://shop.example.invalid',
    });
  let server = await serve();
  const { body } = await server.order(
    buyer,
    orderRequest([[shop.variants[0], 2]], { paymentMethod: 'card' }),
  );
  const read = async () => (await server.api.as(buyer.token).get(`/orders/${body.order.id}`)).body;
  const openSheet = () => fetch(server.url + body.paymentSession.url);
  const owe = (cents) =>
    shop.look((store) => store.transact((tx) => oweRefund(tx, Number(body.order.id), cents)));

  /** Signals the server while the gateway holds a call that `cause` led to, then starts another. */
  async function stopDuring(method, fault, signal, cause) {
    gateway.faults = { [method]: fault };
    gateway.calls = [];
    const caused = cause();
    await eventually(`${method} is called`, () => gateway.calls.some((call) => call.method === method));
    const ended = await server.signal(signal);
    await caused;
    gateway.faults = {};
    server = await serve();
    return ended;
  }

  await t.test('kill -9 while the page is being opened', async () => {
    await stopDuring('open', 'hangs after acting', 'SIGKILL', () => assert.rejects(openSheet()));
    assert.match(await (await openSheet()).text(), /Mock gateway/);
  });

  await t.test('kill -9 between the payment and hearing of it', async () => {
    await stopDuring('outcome', 'hangs', 'SIGKILL', () => gateway.pay());
    await eventually('it is paid', async () => (await read()).paymentStatus === 'paid');
  });

  const sent = [];
  for (const [name, fault, signal] of [
    ['kill -9 before a refund is made', 'hangs', 'SIGKILL'],
    ['kill -9 after a refund is made', 'hangs after acting', 'SIGKILL'],
    ['SIGTERM while a refund hangs', 'hangs', 'SIGTERM'],
  ]) {
    await t.test(name, async () => {
      const { code } = await stopDuring('refund', fault, signal, () => owe(300));
      assert.equal(code, signal === 'SIGTERM' ? 0 : null);
      sent.push(300);
      await eventually('it is refunded', async () => (await read()).unresolved === null);
      assert.deepEqual([gateway.refunds().flat(), (await read()).refundedCents], [sent, 300 * sent.length]);
    });
  }
});

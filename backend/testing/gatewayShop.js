import { paymentLabel } from '#rules/orderStatus';
import { reconcilePayments } from '../orders/card/reconcile.js';
import { lockOrder } from '../orders/rows.js';
import { oweRefund } from '../payments/refunds.js';
import { startGateway } from './gateway.js';
import createProcessor from './gatewayProcessor.js';
import { openShop } from './shop.js';

/** `openShop` with the mock gateway as its card processor. Some providers cannot close a page. */
export async function openGatewayShop(t, { canClose = true } = {}) {
  const gateway = await startGateway();
  const processor = createProcessor({ gatewayUrl: gateway.url });
  if (!canClose) delete processor.close;
  const shop = await openShop(t, { processor, env: { LOG_LEVEL: 'silent' } });
  t.after(gateway.close);
  const { store, url, buyer } = shop;
  // Its port is not known until it listens.
  store.settings.publicUrl = url;
  const visit = (session) => fetch(url + session.url);

  /** Places a card order, and opens its sheet. `page` is the gateway's record of it. */
  async function checkOut(qty = 1) {
    const { order, paymentSession: session } = await shop.place(qty, { paymentMethod: 'card' });
    const id = Number(order.id);
    const shown = await visit(session);
    return {
      order,
      session,
      shown,
      page: gateway.pages.at(-1),
      label: async () => paymentLabel(await shop.reread(order)),
      retry: async () => visit((await buyer.post(`/orders/${id}/payment-session`)).body),
      cancel: () => buyer.post(`/orders/${id}/cancel-request`),
      owe: (cents) => store.transact((tx) => lockOrder(tx, id).then(() => oweRefund(tx, id, cents))),
    };
  }

  async function checkOutAndPay(qty) {
    const checkout = await checkOut(qty);
    gateway.pay(checkout.page);
    await reconcilePayments(store);
    return checkout;
  }

  return { ...shop, gateway, visit, checkOut, checkOutAndPay, reconcile: () => reconcilePayments(store) };
}

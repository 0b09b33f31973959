import { formatMoney } from '#rules/money';
import {
  chargesToCheck,
  markChargeChecked,
  recordRefundByHand,
  takeOverRefund,
  troubledRefunds,
} from '../../orders/card/attention.js';
import { formHandler } from '../forms.js';
import { logged } from '../logged.js';
import { finish, render } from '../render.js';

const refundOf = ({ amountCents, number }) => `the refund of ${formatMoney(amountCents)} on ${number}`;

const ACTIONS = {
  'take-over': [takeOverRefund, (refund) => `Stopped sending ${refundOf(refund)}`],
  refunded: [recordRefundByHand, (refund) => `Recorded ${refundOf(refund)} as made by hand`],
  checked: [markChargeChecked, ({ reference, number }) => `Checked card payment ${reference} on ${number}`],
};

export default function refunds(app, store) {
  const show = async (_request, reply) =>
    render(reply, 'refunds/list', {
      title: 'Card refunds',
      refunds: await troubledRefunds(store),
      charges: await chargesToCheck(store),
    });
  app.get('/refunds', show);

  for (const [name, [act, describe]] of Object.entries(ACTIONS)) {
    app.post(
      `/refunds/${name}`,
      formHandler(show, async (request, reply) => {
        const { summary } = await logged(store, request, async (tx) => {
          const row = await act(tx, request.body.reference);
          return { subject: `order:${row.orderId}`, summary: describe(row) };
        });
        return finish(reply, '/refunds', `${summary}.`);
      }),
    );
  }
}

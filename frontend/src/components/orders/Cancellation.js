import { useConfirm } from '../../context/confirm';
import { useAction } from '../../hooks/forms/useAction';
import { useOnline } from '../../hooks/reads/useOnline';
import { requestCancellation } from '../../services/orders/orders';
import { ActionFailure } from '../forms/Unanswered';
import { Button } from '../ui/Button';

const MONEY_BACK = {
  card: 'Your card is then refunded.',
  account: 'It then comes off your trading account.',
};

/** Asks to cancel a placed order. `OrderState` says what became of the request. */
export function Cancellation({ order }) {
  const confirm = useConfirm();
  const online = useOnline();
  const action = useAction(() => requestCancellation(order));
  async function ask() {
    const question = {
      title: `Ask to cancel ${order.number}?`,
      message: `We will cancel it if we have not started on it. ${MONEY_BACK[order.paymentMethod]}`,
      action: 'Send the request',
      cancel: 'Keep the order',
    };
    if (await confirm(question)) action.run();
  }
  if (order.cancelRequestedAt) return null;
  return (
    <>
      <ActionFailure action={action} />
      {order.status === 'placed' && (
        <Button
          kind="outline"
          label="Request cancellation"
          busy={action.busy}
          disabled={!online}
          onPress={ask}
        />
      )}
    </>
  );
}

import { useStore } from 'zustand';
import { addressText } from '#rules/address';
import { orderTotals } from '#rules/money';
import { useCentres } from '../../hooks/centres/useStock';
import { useOnline } from '../../hooks/reads/useOnline';
import { cartStore, UNREAD_DETAILS } from '../../services/cart/cart';
import { Totals } from '../cart/Totals';
import { OfflineReason } from '../forms/FormPage';
import { PinnedBar } from '../layout/Screen';
import { Scroller } from '../layout/Scroller';
import { OrderItems } from '../orders/OrderFacts';
import { Button } from '../ui/Button';
import { Card, Fact } from '../ui/Card';
import { Failure, Notice } from '../ui/Notice';

export const UNANSWERED_TITLE = 'We haven’t heard back about your order';

/** An order whose reply never came. It is sent again as it was, or withdrawn; neither can make a second one. */
export function UnansweredOrder({ body, resend, withdraw }) {
  const online = useOnline();
  const details = useStore(cartStore, (state) => state.details);
  const centre = useCentres().data?.items.find(({ id }) => id === body.centreId);
  const lines = body.lines.map((line) => ({ ...(details[line.variantId] ?? UNREAD_DETAILS), ...line }));
  return (
    <>
      <Scroller>
        <Notice
          title={UNANSWERED_TITLE}
          message="It may have gone through. Sending it again never orders or charges twice. If you withdraw it and it did go through, we will show you the order."
          announce
        />
        <OrderItems order={{ lines }} />
        <Card>
          {body.address ? (
            <Fact name="Courier to" value={addressText(body.address)} />
          ) : (
            <Fact name="Pickup at" value={centre?.name ?? 'your centre'} />
          )}
          {body.reference && <Fact name="Reference" value={body.reference} />}
          <Fact name="Method" value={body.paymentMethod === 'card' ? 'Credit card' : 'Trading account'} />
        </Card>
        <Totals totals={orderTotals(body.lines, body.deliveryType)} />
      </Scroller>
      <PinnedBar>
        {!resend.busy && !withdraw.busy && <Failure error={resend.error ?? withdraw.error} />}
        {!online && <OfflineReason action="send or withdraw it" />}
        <Button
          label="Send it again"
          wary
          busy={resend.busy}
          disabled={!online || withdraw.busy}
          onPress={() => resend.run()}
        />
        <Button
          kind="outline"
          label="Withdraw it"
          wary
          busy={withdraw.busy}
          disabled={!online || resend.busy}
          onPress={() => withdraw.run()}
        />
      </PinnedBar>
    </>
  );
}

import { Linking } from 'react-native';
import { formatMoney } from '#rules/money';
import { variantTitle } from '#rules/options';
import { shortLinesOf } from '#rules/orderNews';
import { hasOpenCancelRequest } from '#rules/orderStatus';
import { Button } from '../ui/Button';
import { Card, Fact } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { StatusBadge } from './StatusBadge';

function whyCancelled(order) {
  const asked = order.cancelRequestedAt && !order.cancelDeclinedAt && 'We cancelled it as you asked.';
  const unexplained =
    order.paymentStatus === 'failed' ? 'It was cancelled before it was paid for.' : 'We cancelled it.';
  return [asked, order.cancelReason].filter(Boolean).join(' ') || unexplained;
}

function CancelRequest({ order }) {
  if (hasOpenCancelRequest(order))
    return <Notice tone="progress" message="Cancellation requested. Our answer will show here." announce />;
  if (!order.cancelDeclinedAt) return null;
  return <Notice tone="plain" title="We couldn’t cancel this order" message={order.cancelDeclinedNote} />;
}

function ShortLine({ order, line }) {
  const cuts = order.shortSupplies.filter((cut) => cut.variantId === line.variantId);
  const asked = cuts.every((cut) => cut.buyerAsked) ? ', as you asked' : '';
  const notes = new Set(cuts.map((cut) => cut.note).filter(Boolean));
  const message = [`${line.qty} of ${line.orderedQty} supplied${asked}.`, ...notes].join(' ');
  return <Notice title={variantTitle(line)} message={message} />;
}

function Tracking({ tracking: { carrier, number, url } }) {
  return (
    <>
      <Column gap={null} accessible>
        <Text tone="muted">{number ? 'Tracking number' : 'Sent with'}</Text>
        <Text kind="strong" selectable>
          {[carrier, number].filter(Boolean).join(' ')}
        </Text>
      </Column>
      {url && (
        <Button
          kind="outline"
          compact
          icon="open-outline"
          label="Track this parcel"
          // A phone without a browser refuses; the number is there to read.
          onPress={() => Linking.openURL(url).catch(() => {})}
        />
      )}
    </>
  );
}

function moneyBack(order) {
  const { refundedCents, shortSupplies, status, totalCents } = order;
  const dueCents = shortSupplies.reduce(
    (sum, cut) => sum + cut.amountCents,
    status === 'cancelled' ? totalCents : 0,
  );
  if (order.paymentMethod === 'account')
    return dueCents > 0 ? `${formatMoney(dueCents)} comes off your trading account.` : '';
  const isComing = order.unresolved === 'refund' && dueCents > refundedCents;
  return [
    refundedCents > 0 && `${formatMoney(refundedCents)} has been refunded to your card.`,
    isComing && `${formatMoney(dueCents - refundedCents)} is on its way back to your card.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Where an order stands, and all that has not gone as it was placed. */
export function OrderState({ order }) {
  const { note } = order.statusHistory.at(-1);
  const money = moneyBack(order);
  return (
    <Card>
      <Row spread wrap>
        <Text kind="hero" heading={2} selectable>
          {order.number}
        </Text>
        <StatusBadge order={order} />
      </Row>
      {order.reference && <Fact name="Reference" value={order.reference} />}
      {order.status === 'cancelled' ? (
        <Notice tone="bad" message={whyCancelled(order)} />
      ) : (
        <>
          {note && <Notice tone="progress" icon="chatbubble" message={note} />}
          <CancelRequest order={order} />
          {shortLinesOf(order).map((line) => (
            <ShortLine key={line.variantId} order={order} line={line} />
          ))}
        </>
      )}
      {money ? <Text kind="strong">{money}</Text> : null}
      {order.tracking && <Tracking tracking={order.tracking} />}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { needOf, NEEDS, shortLinesOf } from '#rules/orderNews';
import { counted } from '#rules/text';
import { useCentreHours } from '../../hooks/centres/useCentreHours';
import { useFollowedOrders } from '../../hooks/orders/useFollowedOrders';
import { useSecondsToPay } from '../../hooks/orders/useOrders';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { lookOf } from './StatusBadge';

const SHOWN_AT_FIRST = 3;

const shortText = (order) => `Changed: ${counted(shortLinesOf(order).length, 'item')} short`;

function OrderCard({ order, news, need, ...look }) {
  const navigation = useNavigation();
  const alsoShort = news === 'short' && need !== 'short' && shortText(order);
  return (
    <Card flush>
      <MenuRow
        {...lookOf(order)}
        {...look}
        note={[alsoShort, order.reference, order.number].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
      />
    </Card>
  );
}

function Ready(props) {
  const { id, name } = props.order.centre;
  const hours = useCentreHours(id)?.label.replace(/^./, (letter) => letter.toLowerCase());
  return <OrderCard {...props} title={[`Ready at ${name}`, hours].filter(Boolean).join(', ')} />;
}

function Unpaid(props) {
  const seconds = useSecondsToPay(props.order, props.readAt);
  const left = seconds > 0 ? `${counted(Math.ceil(seconds / 60), 'minute')} left` : 'out of time';
  return <OrderCard {...props} title={`Awaiting payment, ${left}`} />;
}

const Warning = (props) => <OrderCard {...props} icon="warning-outline" tone="caution" />;

const CARDS = {
  payment: Unpaid,
  cancelled: (props) => <OrderCard {...props} title="Cancelled" />,
  ready_for_pickup: Ready,
  short: (props) => <Warning {...props} title={shortText(props.order)} />,
  declined: (props) => <Warning {...props} title="Couldn’t be cancelled" />,
  dispatched: (props) => <OrderCard {...props} title="On its way" />,
};

/** A card for each order that needs the buyer, most pressing first. */
export function OrderCards() {
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const needing = useFollowedOrders()
    .map((entry) => ({ ...entry, need: needOf(entry.order, entry.news) }))
    .filter(({ need }) => need)
    .sort((a, b) => NEEDS.indexOf(a.need) - NEEDS.indexOf(b.need));
  return (
    <>
      {needing.slice(0, most).map((entry) => {
        const Kind = CARDS[entry.need];
        return <Kind key={entry.order.id} {...entry} />;
      })}
      {needing.length > most && (
        <Button
          kind="link"
          label={`Show ${counted(needing.length - most, 'more order')}`}
          onPress={() => setMost(Infinity)}
        />
      )}
    </>
  );
}

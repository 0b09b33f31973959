import { formatMoney } from '#rules/money';
import { formatDate } from '#rules/nzTime';
import { useUnsettledOrders } from '../../hooks/orders/useOrders';
import { Loaded } from '../layout/States';
import { Button } from '../ui/Button';
import { Card, Fact } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function Unsettled({ order }) {
  const details = [formatDate(order.createdAt), order.orderedBy ?? 'A former buyer', order.reference];
  return (
    <Column gap={null} accessible>
      <Row spread wrap>
        <Text kind="strong">{order.number}</Text>
        <Text kind="strong">{formatMoney(order.totalCents)}</Text>
      </Row>
      <Text tone="muted">{details.filter(Boolean).join(' · ')}</Text>
    </Column>
  );
}

/** What makes up a verified buyer's balance of `owingCents`. */
export function UnsettledOrders({ owingCents }) {
  const query = useUnsettledOrders(owingCents);
  const list = ({ pages }) => {
    // A row can move to the next page between two reads.
    const orders = new Map(pages.flatMap((page) => page.items).map((order) => [order.number, order]));
    const { otherBalanceCents } = pages[0];
    return (
      <>
        {orders.size === 0 && <Text tone="muted">Nothing is owing on orders from the app.</Text>}
        {[...orders.values()].map((order) => (
          <Unsettled key={order.number} order={order} />
        ))}
        {query.hasNextPage && (
          <Button
            kind="outline"
            compact
            label="Show more"
            busy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
        {otherBalanceCents !== 0 && (
          <Fact name="Rest of your balance" value={formatMoney(otherBalanceCents)} kind="strong" />
        )}
      </>
    );
  };
  return (
    <Card title="Unsettled orders">
      <Loaded query={query} skeleton="lines">
        {list}
      </Loaded>
    </Card>
  );
}

import { useUnseenIds } from '../../hooks/orders/useFollowedOrders';
import { PagedList } from '../layout/PagedList';
import { Loaded } from '../layout/States';
import { OrderRow } from './OrderRow';

export function OrderList({ query, header, empty }) {
  const unseenIds = useUnseenIds();
  const renderOrder = ({ item }) => <OrderRow order={item} unseen={unseenIds.includes(item.id)} />;
  return (
    <Loaded query={query} skeleton="orders">
      {() => <PagedList query={query} renderItem={renderOrder} header={header} empty={empty} />}
    </Loaded>
  );
}

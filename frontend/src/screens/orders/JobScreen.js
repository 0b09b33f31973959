import { PERIODS } from '#rules/jobs';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { EmptyState } from '../../components/layout/States';
import { jobName } from '../../components/orders/JobTotals';
import { OrderList } from '../../components/orders/OrderList';
import { Text } from '../../components/ui/Text';
import { useOrders, usePeriodDates } from '../../hooks/orders/useOrders';

function Job({ reference, period }) {
  const query = useOrders({ job: reference, ...usePeriodDates(period) });
  return (
    <OrderList
      query={query}
      header={<Text tone="muted">{PERIODS[period] ?? PERIODS.all}</Text>}
      empty={
        <EmptyState
          icon="briefcase-outline"
          title="No orders"
          message="Cancelled and unpaid orders are left out."
        />
      }
    />
  );
}

export function JobScreen({ route }) {
  const { reference = '', period } = route.params ?? {};
  return (
    <SignedInOnly title={jobName(reference)}>
      {() => <Job reference={reference} period={period} />}
    </SignedInOnly>
  );
}

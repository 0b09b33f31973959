import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '#rules/money';
import { counted } from '#rules/text';
import { useJobs } from '../../hooks/orders/useOrders';
import { PagedList } from '../layout/PagedList';
import { EmptyState, Loaded } from '../layout/States';
import { Card, Fact } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export const jobName = (reference) => reference || 'No reference';

function JobRow({ job, period }) {
  const navigation = useNavigation();
  const [name, orders, total] = [
    jobName(job.reference),
    counted(job.orders, 'order'),
    formatMoney(job.totalCents),
  ];
  return (
    <Card
      label={`${name}, ${orders}, ${total}`}
      onPress={() => navigation.navigate('Job', { reference: job.reference ?? '', period })}
    >
      <Row>
        <Column gap={null} grow>
          <Text kind="section">{name}</Text>
          <Fact name={orders} value={total} kind="section" tone="brand" />
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

/** What was spent under each reference in one of `PERIODS`. */
export function JobTotals({ period }) {
  const query = useJobs(period);
  const list = ({ items }) => {
    const page = { items: items.map((job) => ({ ...job, id: `job ${job.reference ?? ''}` })) };
    const totalCents = items.reduce((sum, job) => sum + job.totalCents, 0);
    return (
      <PagedList
        query={{ data: { pages: [page] }, refetch: query.refetch }}
        renderItem={({ item }) => <JobRow job={item} period={period} />}
        header={
          items.length > 0 && (
            <Fact name="All jobs, incl. GST" value={formatMoney(totalCents)} kind="section" />
          )
        }
        empty={
          <EmptyState
            icon="briefcase-outline"
            title="No orders in this period"
            message="Give orders a reference at Checkout, and each job adds up here."
          />
        }
      />
    );
  };
  return (
    <Loaded query={query} skeleton="orders">
      {list}
    </Loaded>
  );
}

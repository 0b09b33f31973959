import { formatDateTime } from '#rules/nzTime';
import { PagedList } from '../layout/PagedList';
import { EmptyState, Loaded } from '../layout/States';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const SUBJECTS = {
  order: 'An order',
  product: 'A product',
  account: 'Your account',
  other: 'Something else',
};

function stateOf({ status, replies }) {
  if (replies.length > 0) return { label: 'Replied', tone: 'good' };
  return status === 'open' ? { label: 'Waiting', tone: 'caution' } : { label: 'Closed', tone: 'plain' };
}

function Enquiry({ enquiry }) {
  const { topic, orderNumber, message, createdAt, replies } = enquiry;
  return (
    <Card>
      <Row spread top>
        <Column gap={null} grow>
          <Text kind="section" heading={2}>
            {orderNumber ? `Order ${orderNumber}` : SUBJECTS[topic]}
          </Text>
          <Text kind="note" tone="muted">
            Sent {formatDateTime(createdAt)}
          </Text>
        </Column>
        <Badge {...stateOf(enquiry)} />
      </Row>
      <Text selectable>{message}</Text>
      {replies.map((reply) => (
        <Notice
          key={reply.id}
          tone="good"
          icon="chatbubble"
          title={`Our reply, ${formatDateTime(reply.createdAt)}`}
        >
          <Text kind="row" selectable>
            {reply.message}
          </Text>
        </Notice>
      ))}
    </Card>
  );
}

const renderEnquiry = ({ item }) => <Enquiry enquiry={item} />;

/** What the buyer has written to the supplier, each with its replies. */
export function Enquiries({ query, onWrite }) {
  const empty = (
    <EmptyState
      icon="chatbubble-outline"
      title="No messages yet"
      message="What you send us, and our replies, will show here."
      action="Write a message"
      onPress={onWrite}
    />
  );
  return (
    <Loaded query={query}>
      {() => <PagedList query={query} renderItem={renderEnquiry} empty={empty} />}
    </Loaded>
  );
}

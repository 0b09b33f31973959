import { useState } from 'react';
import { addressText } from '#rules/address';
import { isOpen } from '#rules/orderNews';
import { useCentreHours } from '../../hooks/centres/useCentreHours';
import { Button } from '../ui/Button';
import { CallButton } from '../ui/CallButton';
import { Card, Fact } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { deliveryText } from './OrderFacts';

function Hours({ centreId }) {
  const hours = useCentreHours(centreId);
  const [whole, setWhole] = useState(false);
  if (!hours) return null;
  return (
    <Column gap="xs">
      <Row spread wrap gap={null}>
        <Text kind="strong" tone={hours.open ? 'good' : 'caution'}>
          {hours.label}
        </Text>
        <Button kind="link" label={whole ? 'Hide hours' : 'All hours'} onPress={() => setWhole(!whole)} />
      </Row>
      {whole && hours.week.map((day) => <Fact key={day.day} name={day.day} value={day.hours} kind="body" />)}
    </Column>
  );
}

export function OrderDelivery({ order }) {
  const { centre, address, collectedBy, instructions } = order;
  return (
    <Card title={deliveryText(order)}>
      <Column gap={null}>
        <Text kind="row" selectable>
          {centre?.address ?? addressText(address)}
        </Text>
        {centre && isOpen(order) && <Hours centreId={centre.id} />}
      </Column>
      {collectedBy && <Fact name="Collected by" value={collectedBy} />}
      {instructions && <Fact name="Instructions" value={instructions} />}
      <CallButton phone={centre?.phone} />
    </Card>
  );
}

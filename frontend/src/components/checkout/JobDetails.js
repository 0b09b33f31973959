import { uniqBy } from 'es-toolkit/array/uniqBy';
import { ScrollView } from 'react-native';
import { jobKey } from '#rules/jobs';
import { useOrders } from '../../hooks/orders/useOrders';
import { Field } from '../forms/Field';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Stack';

const MOST_REFERENCES = 5;

function RecentReferences({ form }) {
  const orders = useOrders({}).data?.pages[0].items ?? [];
  const used = orders.map(({ reference }) => reference).filter(Boolean);
  const recent = uniqBy(used, jobKey).slice(0, MOST_REFERENCES);
  if (recent.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
      <Row role="radiogroup" aria-label="Recent references">
        {recent.map((reference) => (
          <Chip
            key={reference}
            role="radio"
            label={reference}
            spoken={`Reference ${reference}`}
            checked={reference === form.values.reference}
            onPress={() => form.setValue('reference', reference, { shouldValidate: true })}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

export function JobDetails({ form, byCourier }) {
  return (
    <Card>
      <Field
        form={form}
        name="reference"
        kind="reference"
        label="Order reference"
        optional
        next={byCourier ? 'instructions' : 'collectedBy'}
      />
      <RecentReferences form={form} />
      {!byCourier && (
        <Field
          form={form}
          name="collectedBy"
          kind="words"
          label="Collected by"
          optional
          next="instructions"
        />
      )}
      <Field form={form} name="instructions" kind="paragraph" label="Instructions" optional />
    </Card>
  );
}

import { memo } from 'react';
import { Card, Fact } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Description, specifications and standards, each only if the product has any. */
export const ProductFacts = memo(function ProductFacts({ product }) {
  const specs = Object.entries(product.specs);
  return (
    <>
      {product.description ? (
        <Card title="Description">
          <Text kind="input">{product.description}</Text>
        </Card>
      ) : null}
      {specs.length > 0 && (
        <Card title="Specifications">
          {specs.map(([name, value]) => (
            <Fact key={name} name={name} value={value} />
          ))}
        </Card>
      )}
      {product.standards.length > 0 && (
        <Card title="Certification">
          {product.standards.map((standard) => (
            <Row key={standard}>
              <Icon name="shield-checkmark-outline" tone="good" />
              <Text kind="row" grow>
                {standard}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
});

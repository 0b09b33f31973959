import { formatPrice } from '#rules/money';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The top of a product's page. `from` says that some variants cost more. */
export function ProductHeading({ name, brand, sku, priceCents, from, children }) {
  return (
    <Column gap="xs">
      <Text kind="hero" tone="brand">
        {from && 'From '}
        {formatPrice(priceCents)}
        <Text kind="note" tone="muted">
          {' incl. GST'}
        </Text>
      </Text>
      <Text kind="title" heading={1}>
        {name}
      </Text>
      <Text tone="muted" selectable>
        {[brand, sku && `SKU ${sku}`].filter(Boolean).join(' · ')}
      </Text>
      {children}
    </Column>
  );
}

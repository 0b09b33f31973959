import { StyleSheet } from 'react-native';
import { formatPrice } from '#rules/money';
import { describeOptions } from '#rules/options';
import { RADIUS } from '../../constants/theme';
import { Picture } from '../ui/Picture';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const BRIEF_NAME_LINES = 3;

/**
 * A cart or order line: picture, name, options, SKU and unit price, with the quantity if `withQty`.
 * `brief` cuts a long name short; the options and SKU still tell one line from another.
 */
export function LineSummary({ line, withQty, brief, priceNote, children }) {
  const price = line.unitCents === undefined ? 'Price not read yet' : `${formatPrice(line.unitCents)} each`;
  return (
    <Row gap="between" top accessible>
      <Picture url={line.imageUrl} style={styles.picture} iconSize={22} />
      <Column gap={null} grow>
        <Text kind="strong" numberOfLines={brief ? BRIEF_NAME_LINES : undefined}>
          {line.name}
        </Text>
        <Text kind="note" tone="muted">
          {[describeOptions(line.options), line.sku && `SKU ${line.sku}`].filter(Boolean).join('\n')}
        </Text>
        <Text kind="strong" tone="brand">
          {withQty && `${line.qty} × `}
          {price}
          {priceNote && <Text kind="note" tone="muted">{` ${priceNote}`}</Text>}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ picture: { width: 56, height: 56, borderRadius: RADIUS.tile } });

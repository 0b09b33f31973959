import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice } from '#rules/money';
import { groupThousands } from '#rules/text';
import { textWidth } from '../../constants/fonts';
import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { StockBadge } from '../ui/Badge';
import { Column, Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

function Shortfall({ qty, asked }) {
  const message = `${qty > 0 ? `Only ${groupThousands(qty)}` : 'None'} of the ${groupThousands(asked)} you need`;
  return (
    <Text kind="label" tone="caution" style={styles.below} {...useAnnouncement(message)}>
      {message}
    </Text>
  );
}

export const SizeRow = memo(function SizeRow({
  sizeName,
  size,
  priceCents,
  available,
  inCart,
  asked,
  qty,
  onAsk,
  onDiffer,
}) {
  return (
    <Row wrap style={styles.row}>
      <Column gap={null} accessible style={styles.words}>
        <Text kind="section">
          {size}
          <Text kind="note" tone="muted">
            {`  ${formatPrice(priceCents)}`}
            {inCart > 0 && ` · ${groupThousands(inCart)} in cart`}
          </Text>
        </Text>
        <StockBadge qty={available} />
      </Column>
      <Stepper
        label={`Quantity of ${sizeName.toLowerCase()} ${size}`}
        qty={qty}
        least={0}
        takesZero
        onAsk={(count) => onAsk(size, count)}
        onDiffer={onDiffer}
      />
      {qty < asked && <Shortfall qty={qty} asked={asked} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.between, paddingVertical: SPACE.sm, columnGap: 0, rowGap: SPACE.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(100) },
  below: { width: '100%' },
});

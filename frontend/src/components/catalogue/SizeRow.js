import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shortfallText } from '#rules/centres';
import { formatPrice } from '#rules/money';
import { groupThousands } from '#rules/text';
import { textWidth } from '../../constants/fonts';
import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { StockBadge } from '../ui/Badge';
import { Column, Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

function whyFewer({ qty, asked, inCart }) {
  if (qty > 0) return shortfallText(qty, asked);
  return inCart > 0 ? 'Your cart has all there is' : `None of the ${groupThousands(asked)} you need`;
}

function Shortfall(row) {
  const message = whyFewer(row);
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
            {priceCents && ` · ${formatPrice(priceCents)}`}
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
      {qty < asked && <Shortfall qty={qty} asked={asked} inCart={inCart} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.between, paddingVertical: SPACE.sm, columnGap: 0, rowGap: SPACE.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(100) },
  below: { width: '100%' },
});

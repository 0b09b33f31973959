import { memo } from 'react';
import { variantTitle } from '#rules/options';
import { capMessage, CART_FULL } from '#rules/stock';
import { groupThousands } from '#rules/text';
import { useQtyInCart } from '../../hooks/cart/useCart';
import { LineSummary } from '../cart/LineSummary';
import { StockBadge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function shortText({ added, reason, available }, inCart, where) {
  if (reason === 'inactive') return 'No longer sold.';
  if (reason === 'full') return `${CART_FULL}.`;
  return `${capMessage({ available, inCart, where })}.${added ? ` We will add ${groupThousands(added)}.` : ''}`;
}

/** One variant from the list, with its stock, or why not all of it can be added. */
export const PreviewRow = memo(function PreviewRow({ row, where }) {
  const { variant, qty, reason } = row;
  const inCart = useQtyInCart(variant.id);
  return (
    <Card role="group" aria-label={variantTitle(variant)}>
      <LineSummary line={{ ...variant, qty, unitCents: variant.priceCents }} withQty brief>
        {!reason && (
          <Row wrap>
            <StockBadge qty={row.available} />
            {inCart > 0 && <Text kind="note" tone="muted">{`${inCart} already in cart`}</Text>}
          </Row>
        )}
      </LineSummary>
      {reason && <Notice tone={row.added ? 'caution' : 'bad'} message={shortText(row, inCart, where)} />}
    </Card>
  );
});

import { useCartNews, useNamedFulfilment } from '../../hooks/cart/useCart';
import { dismissNews } from '../../services/cart/cartNews';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const NAMED_CHANGES = 3;

function describe({ variantId, from, to, title }, lines) {
  const line = lines.find((other) => other.variantId === variantId);
  const name = (line?.sku && line.shortTitle) ?? title ?? 'an item';
  if (to === 0) return `Ordered or removed: ${name}.`;
  return from === 0 ? `Added: ${to} × ${name}.` : `Now ${to}, was ${from}: ${name}.`;
}

/** Says how the cart changed when the buyer did not change it here. */
export function CartNews({ lines }) {
  const { note, changes, fulfilment, fromSavedCart } = useCartNews();
  const { label } = useNamedFulfilment();
  const told = [
    ...changes.slice(0, NAMED_CHANGES).map((change) => describe(change, lines)),
    changes.length > NAMED_CHANGES && `And ${changes.length - NAMED_CHANGES} more.`,
    fulfilment && `Delivery is now ${label}.`,
  ].filter(Boolean);
  if (!note && told.length === 0) return null;
  const cause = fromSavedCart ? 'Your saved cart was added' : 'Your cart changed on another phone';
  return (
    <Notice
      title={note ?? cause}
      message={told.length > 0 ? [note && `${cause}.`, ...told].filter(Boolean).join(' ') : null}
      announce
    >
      <Button kind="outline" compact wary label="Got it" onPress={dismissNews} />
    </Notice>
  );
}

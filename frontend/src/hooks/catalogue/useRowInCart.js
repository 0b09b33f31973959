import { useState } from 'react';
import { useStore } from 'zustand';
import { hasRoomForLine } from '#rules/cart';
import { variantTitle } from '#rules/options';
import { roomFor } from '#rules/stock';
import { addSeveral, cartStore, variantOf } from '../../services/cart/cart';
import { successTap } from '../../utils/haptics';
import { useQtyInCart } from '../cart/useCart';

/**
 * Adding a list's row that is one `variant`. The `offer` is its `usualQty`, or else one, as far as stock allows.
 * `full` is true once the cart has turned it away.
 */
export function useRowInCart(row) {
  const { variant, qty: available, usualQty = 1 } = row;
  const [tried, setTried] = useState(false);
  const offer = Math.min(usualQty, roomFor(available));
  const title = variantTitle({ name: row.name, options: variant.options });
  return {
    title,
    offer,
    spoken: `Add ${offer} ${title} to cart`,
    inCart: useQtyInCart(variant.id),
    full: useStore(cartStore, ({ cart }) => tried && !hasRoomForLine(cart, variant.id)),
    add() {
      const priced = variantOf(row, { ...variant, priceCents: row.fromPriceCents });
      const [{ added }] = addSeveral([{ variant: priced, qty: offer, available }]);
      if (added > 0) successTap();
      setTried(added === 0);
    },
  };
}

import { useState } from 'react';
import { hasRoomForLine } from '#rules/cart';
import { LIMITS } from '#rules/limits';
import { canChoose, chosenVariant, unchosenOptions, withLoneValues } from '#rules/options';
import { capMessage, qtyFor, roomFor, stepTo } from '#rules/stock';
import { addToCart, currentCart } from '../services/cart';
import { listed } from '../utils/format';
import { successTap } from '../utils/haptics';
import { useNamedFulfilment, useQtyInCart } from './useCart';
import { useLevels } from './useStock';

/**
 * What the buyer has chosen on a product's page. `wanted` is what they asked for, which the centre list
 * looks for; `qty` is that, capped by the stock at their fulfilment.
 */
export function useProductChoice(product, firstVariantId) {
  const [picked, setPicked] = useState(
    () => product.variants.find(({ id }) => id === firstVariantId)?.options ?? {},
  );
  const [wanted, setWanted] = useState(1);
  const [added, setAdded] = useState(null);
  const fulfilment = useNamedFulfilment();

  // A saved copy of the product may have offered values that the fresh one does not.
  const stillSold = Object.entries(picked).filter(([name, value]) => canChoose(product, {}, name, value));
  const choice = withLoneValues(product, Object.fromEntries(stillSold));
  const variant = chosenVariant(product, choice);
  const [read] = useLevels(variant ? [variant.id] : []);
  const levels = read ?? (variant && { warehouse: variant.warehouseQty, centres: {} });
  const available = qtyFor(levels, fulfilment);
  const inCart = useQtyInCart(variant?.id);
  const room = roomFor(available, inCart);
  const { qty, capped } = stepTo(wanted, 0, room);

  const unchosen = listed(unchosenOptions(product, choice).map((name) => name.toLowerCase()));
  const cartFull = variant && !hasRoomForLine(currentCart(), variant.id);
  const warning =
    (cartFull && `Your cart is full: it holds at most ${LIMITS.cartLines} lines`) ||
    (variant && (capped || room === 0) && capMessage({ available, inCart, where: fulfilment.where }));

  return {
    choice,
    variant,
    unchosen,
    levels,
    needs: levels ? [{ qty: wanted + inCart, levels }] : [],
    available,
    fulfilment,
    wanted,
    inCart,
    qty,
    warning,
    added,
    canAdd: Boolean(variant) && room > 0 && !cartFull,
    /** Choosing the chosen value again clears it, which frees the values that it had ruled out. */
    choose(name, value) {
      setAdded(null);
      setPicked({ ...choice, [name]: choice[name] === value ? undefined : value });
    },
    want(count) {
      setAdded(null);
      setWanted(count);
    },
    add() {
      addToCart(product, variant, qty);
      successTap();
      setAdded(qty);
      setWanted(1);
    },
  };
}

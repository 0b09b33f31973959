import { useState } from 'react';
import { hasRoomForLine } from '#rules/cart';
import { canChoose, chosenVariant, unchosenOptions, withLoneValues } from '#rules/options';
import { capMessage, CART_FULL, qtyFor, roomFor } from '#rules/stock';
import { cached, keys } from '../../services/cache/queries';
import { addToCart, currentCart } from '../../services/cart/cart';
import { listed } from '../../utils/format';
import { successTap } from '../../utils/haptics';
import { useNamedFulfilment, useQtyInCart } from '../cart/useCart';
import { useVariantLevels } from '../centres/useStock';
import { useCappedQuantities } from './useCappedQuantities';

// A product may have a thousand variants, so they are looked up and not each watched. Every read of stock
// renews the directory of centres, which draws the page again.
const levelsOf = (variant) =>
  cached(keys.stock(variant.id)) ?? { warehouse: variant.warehouseQty, centres: {} };

/**
 * What the buyer has chosen on a product's page. `wanted` is what they asked for, which the centre list shows,
 * and looks for on top of what is `inCart`. `qty` is the number beside Add to cart, and the number that it adds.
 */
export function useProductChoice(product, firstVariantId) {
  const [picked, setPicked] = useState(
    () => product.variants.find(({ id }) => id === firstVariantId)?.options ?? {},
  );
  const [added, setAdded] = useState(null);
  const fulfilment = useNamedFulfilment();

  // A saved copy of the product may have offered values that the fresh one does not.
  const stillSold = Object.entries(picked).filter(([name, value]) => canChoose(product, {}, name, value));
  const choice = withLoneValues(product, Object.fromEntries(stillSold));
  const variant = chosenVariant(product, choice);
  const levels = useVariantLevels(variant?.id) ?? (variant && levelsOf(variant));
  const available = qtyFor(levels, fulfilment);
  const inCart = useQtyInCart(variant?.id);
  const room = roomFor(available, inCart);
  const {
    asked,
    shown: { qty },
    ask,
    reset,
  } = useCappedQuantities({ qty: 1 }, () => Math.max(room, 1), fulfilment.where);
  const wanted = Math.max(asked.qty, 1);

  const unchosen = listed(unchosenOptions(product, choice).map((name) => name.toLowerCase()));
  const cartFull = variant && !hasRoomForLine(currentCart(), variant.id);
  const warning =
    (cartFull && CART_FULL) ||
    (variant && wanted > room && capMessage({ available, inCart, where: fulfilment.where })) ||
    (qty === 0 && 'Enter a quantity of 1 or more');

  function want(count) {
    setAdded(null);
    ask('qty', count);
  }
  function confirmAdded(count) {
    successTap();
    setAdded(count);
    reset();
  }
  /** Choosing the chosen value again clears it, which frees the values that it had ruled out. */
  const chooserKeeping = (count) => (name, value) => {
    want(count);
    setPicked({ ...choice, [name]: choice[name] === value ? undefined : value });
  };

  return {
    choice,
    variant,
    unchosen,
    levels,
    needs: levels ? [{ qty: wanted + inCart, levels }] : [],
    available,
    levelsOf,
    stockOf: (other) => qtyFor(levelsOf(other), fulfilment),
    fulfilment,
    wanted,
    inCart,
    qty,
    warning,
    added,
    canAdd: Boolean(variant) && room > 0 && qty > 0 && !cartFull,
    // Another size starts from the number in sight: the centre list shows `wanted`, and the page `qty`.
    choose: chooserKeeping(wanted),
    chooseKeepingQty: chooserKeeping(qty),
    setChoice: setPicked,
    want,
    confirmAdded,
    add() {
      addToCart(product, variant, qty);
      confirmAdded(qty);
    },
  };
}

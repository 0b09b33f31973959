import { useState } from 'react';
import { hasRoomForLine } from '#rules/cart';
import { LIMITS } from '#rules/limits';
import { canChoose, chosenVariant, unchosenOptions, withLoneValues } from '#rules/options';
import { capMessage, qtyFor, roomFor, stepTo } from '#rules/stock';
import { addToCart, currentCart } from '../../services/cart/cart';
import { listed } from '../../utils/format';
import { successTap } from '../../utils/haptics';
import { useNamedFulfilment, useQtyInCart } from '../cart/useCart';
import { useLevels } from '../centres/useStock';

/** What was asked for, cut down to the room at `where`. It stays down, even if more stock turns up there. */
function useCappedQty(room, where) {
  const [{ asked, cut }, set] = useState({ asked: 1, cut: null });
  const ceiling = cut?.where === where ? Math.min(room, cut.qty) : room;
  const qty = asked && stepTo(asked, 0, ceiling).qty;
  if (qty < asked && (cut?.qty !== qty || cut.where !== where)) set({ asked, cut: { qty, where } });
  return { asked, qty, ask: (count) => set({ asked: count, cut: null }) };
}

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
  const [read] = useLevels(variant ? [variant.id] : []);
  const levels = read ?? (variant && { warehouse: variant.warehouseQty, centres: {} });
  const available = qtyFor(levels, fulfilment);
  const inCart = useQtyInCart(variant?.id);
  const room = roomFor(available, inCart);
  const { asked, qty, ask } = useCappedQty(room, fulfilment.where);
  const wanted = Math.max(asked, 1);

  const unchosen = listed(unchosenOptions(product, choice).map((name) => name.toLowerCase()));
  const cartFull = variant && !hasRoomForLine(currentCart(), variant.id);
  const warning =
    (cartFull && `Your cart is full: it holds at most ${LIMITS.cartLines} lines`) ||
    (variant && wanted > room && capMessage({ available, inCart, where: fulfilment.where })) ||
    (qty === 0 && 'Enter a quantity of 1 or more');

  function want(count) {
    setAdded(null);
    ask(count);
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
    want,
    add() {
      addToCart(product, variant, qty);
      successTap();
      setAdded(qty);
      ask(1);
    },
  };
}

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { lineProblem } from '#rules/cart';
import { splitLines, waysToGet } from '#rules/partOfCart';
import { cartStore } from '../../services/cart/cart';
import { capsIn } from '../../services/cart/partOfCart';
import { refreshPosition } from '../../services/centres/position';
import { useHere } from '../centres/useSteadyPosition';
import { useCentres } from '../centres/useStock';
import { useNow } from '../ui/useNow';
import { useCartLines } from './useCart';

/** The `lines` that Checkout orders and, if the buyer chose only what is here (`isPart`), the `rest`. */
export function useLinesToOrder() {
  const { lines, complete } = useCartLines();
  const caps = useStore(cartStore, capsIn);
  if (!caps) return { lines, rest: [], complete, isPart: false };
  const { now, rest } = splitLines(lines, caps);
  const checked = now.map((line) => ({ ...line, problem: lineProblem(line, line.available) }));
  return { lines: checked, rest, complete, isPart: true };
}

/** Whether an order was for part of the cart, and something that is still sold is left. */
export const useLeftRest = (orderId) =>
  useStore(
    cartStore,
    ({ restOf, cart, details }) =>
      restOf === orderId && cart.lines.some(({ variantId }) => details[variantId]?.active),
  );

/** The other ways to get what an order left in the cart. Without the buyer's position, "near" is near its centre. */
export function useWaysToGetRest(order) {
  const { needs, complete } = useCartLines();
  const { items = [], asOf } = useCentres().data ?? {};
  const here = useHere();
  const now = useNow();
  useEffect(() => void refreshPosition(), []);
  const own = items.find(({ id }) => id === order.centreId);
  const others = items.filter((centre) => centre !== own);
  const origin = here ?? own;
  const ways = complete ? waysToGet(needs, others, origin, now) : [];
  return {
    needs,
    origin,
    now,
    asOf,
    ways: ways.filter(({ centre }) => centre || order.deliveryType === 'pickup'),
  };
}

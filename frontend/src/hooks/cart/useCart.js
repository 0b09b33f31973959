import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { fulfilmentOf, lineProblem, qtyInCart } from '#rules/cart';
import { LIMITS } from '#rules/limits';
import { variantTitle } from '#rules/options';
import { qtyFor } from '#rules/stock';
import { counted, shortened } from '#rules/text';
import { useToast } from '../../context/toast';
import { keys } from '../../services/cache/queries';
import {
  cartStore,
  currentCart,
  emptyCart,
  readVariants,
  removeLine,
  UNREAD_DETAILS,
} from '../../services/cart/cart';
import { mirrorCart } from '../../services/cart/cartMirror';
import { server } from '../../services/network/server';
import { useCentres, useLevels, useStockRead } from '../centres/useStock';
import { refetchAll, useRefetchOnFocus } from '../reads/useRefetchOnFocus';

/** In characters: as much of a name as a toast or a one-line note has room for. */
const SHORT_NAME = 36;

export const useCartCount = () => useStore(cartStore, ({ cart }) => cart.lines.length);

export const useQtyInCart = (variantId) => useStore(cartStore, ({ cart }) => qtyInCart(cart, variantId));

export const useCartNews = () => useStore(cartStore, (state) => state.news);

/** The `ids` of saved lines that did not fit when two carts were merged, and their `variants` once read. */
export function useLeftOut() {
  const ids = useStore(cartStore, (state) => state.leftOut);
  const { data } = useQuery({
    queryKey: keys.leftOut(ids),
    queryFn: () => server.getVariants(ids.slice(0, LIMITS.lookupIds)),
    enabled: ids.length > 0,
    gcTime: 0,
  });
  return { ids, variants: data?.items };
}

const variantIdsOf = (cart) => cart.lines.map((line) => line.variantId);
const pullCart = () => void mirrorCart({ pull: true });

/** Reads the server's cart whenever the screen comes into view, in case another phone has changed it. */
export const useCartReadOnFocus = () => useFocusEffect(pullCart);

/** Removes a line, and offers to undo it. */
export function useRemoveLine() {
  const toast = useToast();
  return (line) =>
    toast(`Removed ${line.shortTitle}`, { label: 'Undo', onPress: removeLine(line.variantId) });
}

export function useEmptyCart() {
  const toast = useToast();
  return () =>
    toast(`Removed ${counted(currentCart().lines.length, 'item')}`, { label: 'Undo', onPress: emptyCart() });
}

/** The remembered `{ deliveryType, centreId }`. */
export const useFulfilment = () =>
  useStore(
    cartStore,
    useShallow(({ cart }) => fulfilmentOf(cart)),
  );

/**
 * The fulfilment with its `centre`, a `label` ("Pickup at Hornby") and a `where` phrase ("at Hornby").
 * `closedCentre` stands in for a centre that has closed for good.
 */
export function useNamedFulfilment() {
  const fulfilment = useFulfilment();
  const directory = useCentres().data;
  const isChosen = ({ id }) => id === fulfilment.centreId;
  const centre = directory?.items.find(isChosen);
  const closedCentre = directory?.closedForGood?.find(isChosen);
  const where =
    fulfilment.deliveryType === 'pickup'
      ? `at ${(centre ?? closedCentre)?.name ?? 'your centre'}`
      : 'by courier';
  return {
    ...fulfilment,
    centre,
    closedCentre,
    where,
    label: fulfilment.deliveryType === 'pickup' ? `Pickup ${where}` : 'Courier',
  };
}

/**
 * The cart's lines with their details, `levels`, `available` stock and any `problem`, kept fresh.
 * `needs` are those still sold. A line from another phone has no details until they are read; `complete` is false until then.
 * Without `live`, it shows what has been read and reads nothing.
 */
export function useCartLines({ live = true } = {}) {
  const { cart, details } = useStore(
    cartStore,
    useShallow(({ cart, details }) => ({ cart, details })),
  );
  const variantIds = useShallow(variantIdsOf)(cart);
  const variants = useRefetchOnFocus(
    useQuery({
      queryKey: keys.variants(variantIds),
      queryFn: () => readVariants(variantIds),
      enabled: live && variantIds.length > 0,
      notifyOnChangeProps: [],
      gcTime: 0,
    }),
  );
  const stock = useStockRead({ variantIds }, live);
  const allLevels = useLevels(variantIds);
  const lines = useMemo(
    () =>
      cart.lines.map((stored, at) => {
        const known = details[stored.variantId] ?? UNREAD_DETAILS;
        const line = { ...stored, ...known, unitCents: known.priceCents, levels: allLevels[at] };
        const available = qtyFor(line.levels, cart);
        const shortTitle = variantTitle({ ...known, name: shortened(known.name, SHORT_NAME) });
        return {
          ...line,
          title: variantTitle(line),
          shortTitle,
          available,
          problem: lineProblem(line, available),
        };
      }),
    [cart, details, allLevels],
  );
  const needs = useMemo(() => lines.filter((line) => line.active), [lines]);
  return {
    lines,
    needs,
    complete: lines.every((line) => line.unitCents !== undefined),
    refresh: () => variantIds.length > 0 && refetchAll(variants, stock),
  };
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { reorderInto } from '#rules/cart';
import { listOfRest, placeLines } from '#rules/quickOrder';
import { qtyFor } from '#rules/stock';
import { keys } from '../../services/cache/queries';
import { addSeveral, cartStore } from '../../services/cart/cart';
import { keepList, listIn, lookUpList } from '../../services/cart/quickOrder';
import { drafts } from '../../services/device/drafts';
import { useReadAt } from '../reads/useReadAt';
import { useDebounced } from '../ui/useDebounced';

const LOOK_UP_AFTER_MS = 400;
const NOTHING = { lines: [], levels: {} };

/** What adding a looked-up list would do to the cart. A line that reads two ways stays in `doubts` once chosen. */
function previewOf({ lines, ids, variants, levels }, cart, chosen) {
  const idOf = (sku) => ids.get(sku);
  const today = (id) => ({ active: variants[id].active, available: qtyFor(levels[id], cart) });
  const { wanted, unplaced } = placeLines(lines, idOf, chosen);
  const rows = reorderInto(cart, wanted, today).results.map(({ line, added, reason }) => ({
    variant: variants[line.variantId],
    qty: line.qty,
    available: today(line.variantId).available,
    added,
    reason,
  }));
  return { rows, unplaced, variants, doubts: placeLines(lines, idOf).unplaced };
}

/** The Quick order list and its preview. `add` puts what it can in the cart, and leaves the rest as the list. */
export function useQuickOrder() {
  const list = useStore(drafts, listIn);
  const cart = useStore(cartStore, (state) => state.cart);
  const [chosen, setChosen] = useState(() => new Map());
  const [spent, setSpent] = useState(null);
  const settled = useDebounced(list, LOOK_UP_AFTER_MS);
  const { data, error, refetch } = useQuery({
    queryKey: keys.skuList(settled),
    queryFn: ({ signal }) => lookUpList(settled, signal),
    enabled: settled !== '',
    initialData: settled === '' ? NOTHING : undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const found = list && data && data !== spent ? data : NOTHING;
  const preview = useMemo(() => previewOf(found, cart, chosen), [found, cart, chosen]);
  const upToDate = !list || found.list === list;
  useReadAt(Object.values(found.levels).map(({ readAt }) => readAt));

  function add() {
    const short = addSeveral(preview.rows)
      .filter(({ reason }) => reason)
      .map(({ line, added }) => ({ sku: found.variants[line.variantId].sku, qty: line.qty - added }));
    const rest = listOfRest(found.lines, preview.unplaced, short);
    setSpent(found);
    keepList(rest);
    return { finished: rest === '' };
  }
  return {
    ...preview,
    list,
    setList: keepList,
    chosen,
    choose: useCallback((text, at) => setChosen((earlier) => new Map(earlier).set(text, at)), []),
    checking: !upToDate && !error,
    error: upToDate ? null : error,
    retry: refetch,
    add,
  };
}

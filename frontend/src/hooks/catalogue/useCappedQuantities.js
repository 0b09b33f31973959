import { mapValues } from 'es-toolkit/object/mapValues';
import { useCallback, useState } from 'react';

/**
 * Quantities by name: each as `asked` for, and as `shown`, cut down to `roomOf(name)` at `where`.
 * One that was cut stays down, even if more stock turns up there.
 */
export function useCappedQuantities(first, roomOf, where) {
  const fresh = () => mapValues(first, (asked) => ({ asked }));
  const [entries, set] = useState(fresh);
  const ceilingOf = ({ asked, cut }) => (cut?.where === where ? cut.qty : asked);
  const shown = mapValues(entries, (entry, name) => Math.min(ceilingOf(entry), roomOf(name)));
  if (Object.entries(entries).some(([name, entry]) => shown[name] < ceilingOf(entry)))
    set(mapValues(entries, ({ asked }, name) => ({ asked, cut: { qty: shown[name], where } })));
  return {
    asked: mapValues(entries, ({ asked }) => asked),
    shown,
    ask: useCallback((name, asked) => set((others) => ({ ...others, [name]: { asked } })), []),
    reset: () => set(fresh),
  };
}

import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { position, refreshPosition } from '../../services/centres/position';

export const useHere = () => useStore(position, (state) => state.here);

/**
 * The position that a list is sorted by. Once the buyer has touched the list (`hold`), a position that
 * arrives waits for their tap (`sort`), so that rows never move under a finger. Losing permission applies at once.
 */
export function useSteadyPosition(inView) {
  const { here, locating, problem } = useStore(
    position,
    useShallow((state) => state),
  );
  const [held, setHeld] = useState(null);
  useEffect(() => {
    if (inView) refreshPosition();
  }, [inView]);
  const shown = held && here ? held.here : here;
  return {
    here: shown,
    waiting: shown?.lat !== here?.lat || shown?.lng !== here?.lng,
    locating,
    problem,
    hold: () => setHeld((earlier) => earlier ?? { here }),
    sort() {
      setHeld(null);
      refreshPosition({ ask: true });
    },
  };
}

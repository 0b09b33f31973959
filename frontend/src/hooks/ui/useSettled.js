import { startTransition, useEffect, useState } from 'react';

/**
 * True once `shown` has held for a moment. Work that the buyer cannot see yet waits for it, so that the tap
 * which showed the screen or sheet is answered sooner.
 */
export function useSettled(shown = true, afterMs = 140) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => startTransition(() => setSettled(true)), afterMs);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [shown, afterMs]);
  return shown && settled;
}

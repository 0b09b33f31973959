import { startTransition, useEffect, useState } from 'react';

const AFTER_MS = 120;

/** False while a screen first appears. What is below the fold waits for it, so that the tap is answered sooner. */
export function useSettled() {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(true)), AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed every so often and on coming back to the app. */
export function useNow(everyMs = 20_000) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState?.remove();
    };
  }, [everyMs]);
  return now;
}

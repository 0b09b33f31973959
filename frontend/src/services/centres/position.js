// The buyer's position, for sorting centres. It lives in memory only and is never sent anywhere.
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

const FIX_LIMIT_MS = 8000;
const PROMPT_LIMIT_MS = 60_000;
const FRESH_FOR_MS = 2 * 60_000;
/** An older last known position may be from another town. */
const LAST_KNOWN_MAX_AGE_MS = 60 * 60_000;
const APPROXIMATE_FROM_METRES = 1000;

/**
 * `here` is `{ lat, lng, approximate }` or null. `problem` is set only after the buyer has asked:
 * 'denied', 'blocked' (the system will not ask again), 'servicesOff' or 'unavailable'.
 */
export const position = createStore(() => ({ here: null, fixedAt: 0, locating: false, problem: null }));

function within(ms, promise) {
  let timer;
  const limit = new Promise((_, reject) => (timer = setTimeout(() => reject(new Error('No answer')), ms)));
  return Promise.race([promise, limit]).finally(() => clearTimeout(timer));
}

async function findPermission(ask) {
  if (!(await within(FIX_LIMIT_MS, Location.hasServicesEnabledAsync()))) return { problem: 'servicesOff' };
  let permission = await within(FIX_LIMIT_MS, Location.getForegroundPermissionsAsync());
  // Android reports a prompt that was only dismissed as blocked. Asking when it truly is shows nothing.
  const mayAsk = permission.canAskAgain || Platform.OS === 'android';
  if (ask && !permission.granted && mayAsk) {
    permission = await within(PROMPT_LIMIT_MS, Location.requestForegroundPermissionsAsync());
  }
  if (!permission.granted) return { problem: permission.canAskAgain ? 'denied' : 'blocked' };
  return { coarse: permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced' };
}

async function locate(ask) {
  const { problem, coarse } = await findPermission(ask);
  if (problem) {
    position.setState((state) => ({ here: null, fixedAt: 0, problem: ask ? problem : state.problem }));
    return;
  }
  const { here, fixedAt } = position.getState();
  if (Date.now() - fixedAt < FRESH_FOR_MS) return;
  const toPoint = ({ coords }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    approximate: coarse || coords.accuracy >= APPROXIMATE_FROM_METRES,
  });
  position.setState({ locating: true, problem: null });
  const lastKnown = await within(
    FIX_LIMIT_MS,
    Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }),
  ).catch(() => null);
  if (lastKnown) position.setState({ here: toPoint(lastKnown) });
  else if (here && Date.now() - fixedAt > LAST_KNOWN_MAX_AGE_MS) position.setState({ here: null });
  // Android's own "turn on location" dialog is a prompt too, so it needs the buyer's tap.
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: ask };
  const fix = await within(FIX_LIMIT_MS, Location.getCurrentPositionAsync(options));
  position.setState({ here: toPoint(fix), fixedAt: Date.now() });
}

let running = null;

/**
 * Updates the position; only `ask: true` may show the permission prompt. Callers share one request,
 * because a second one can strand the first.
 */
export function refreshPosition({ ask = false } = {}) {
  if (running) {
    if (!ask || running.ask) return running.done;
    return running.done.then(() => position.getState().here || refreshPosition({ ask }));
  }
  if (ask) position.setState({ locating: true, problem: null });
  const done = locate(ask)
    .catch(() => ask && !position.getState().here && position.setState({ problem: 'unavailable' }))
    .finally(() => {
      running = null;
      position.setState({ locating: false });
    });
  running = { ask, done };
  return done;
}

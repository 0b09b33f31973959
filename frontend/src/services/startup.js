import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { OWNED_STORES, restoreSession, resumeSession, session } from './account/session';
import { keepCacheSaved, restoreCache } from './cache/offlineCache';
import { rereadEverything } from './cache/queries';
import { keepCartMirrored, mirrorCart } from './cart/cartMirror';
import { position, refreshPosition } from './centres/position';
import { connection } from './network/connection';
import { watchForReconnection } from './network/reconnect';

/** Reads what the device holds. It asks nothing of the network, so the first screen never waits for it. */
export async function loadDevice() {
  [connection, position].forEach((store) => store.setState(store.getInitialState()));
  await Promise.all([restoreCache(), ...[session, ...OWNED_STORES].map((store) => store.load())]);
  await restoreSession();
}

/** Starts what runs for as long as the app does. Returns the function that stops it. */
export function startBackgroundWork() {
  const catchUp = () => {
    resumeSession();
    mirrorCart({ pull: true });
    refreshPosition();
  };
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') catchUp();
  });
  const stops = [
    keepCacheSaved(),
    keepCartMirrored(),
    watchForReconnection(() => {
      rereadEverything();
      catchUp();
    }),
    () => appState?.remove(),
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}

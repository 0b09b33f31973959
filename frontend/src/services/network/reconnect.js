import NetInfo from '@react-native-community/netinfo';
import { connection, markOffline, needsProbing } from './connection';
import { server } from './server';

const PROBE_EVERY_MS = 3000;

// NetInfo would otherwise poll a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** While offline, asks our server until it answers, then calls `onBack`. Returns the function that stops. */
export function watchForReconnection(onBack) {
  // The outcome reaches the connection store, so there is nothing to handle here.
  const probe = () => needsProbing() && server.getHealth().catch(() => {});
  const timer = setInterval(probe, PROBE_EVERY_MS);
  const stopHints = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? markOffline() : probe(),
  );
  const stopWatching = connection.subscribe((now, before) => now.online && !before.online && onBack());
  return () => {
    clearInterval(timer);
    stopHints();
    stopWatching();
  };
}

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_FILES } from '../../constants/fonts';
import { SERVER_URL } from '../../constants/server';
import { loadDevice, startBackgroundWork } from '../../services/startup';
import { EmptyState } from './States';

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the device's storage have been read. */
export function Startup({ children }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [loaded, setLoaded] = useState(false);
  const ready = loaded && (fontsLoaded || Boolean(fontError));
  const configured = SERVER_URL !== undefined;
  useEffect(() => {
    loadDevice().then(() => setLoaded(true));
  }, []);
  useEffect(() => (loaded && configured ? startBackgroundWork() : undefined), [loaded, configured]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (configured) return children;
  return (
    <EmptyState
      icon="server-outline"
      tone="bad"
      title="No server address"
      message="Build the app again with EXPO_PUBLIC_SERVER_URL set to the shop’s address."
    />
  );
}

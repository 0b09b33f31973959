import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, View } from 'react-native';
import { PALETTES } from '../constants/theme';

const Look = createContext({ colours: PALETTES.light, still: false });

/** One subscription to the device's colour scheme and motion setting, for every component. */
export function LookProvider({ children }) {
  const colours = PALETTES[useColorScheme()] ?? PALETTES.light;
  const [still, setStill] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setStill);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setStill);
    return () => listener?.remove();
  }, []);
  const look = useMemo(() => ({ colours, still }), [colours, still]);
  return (
    <Look value={look}>
      <View style={{ flex: 1, backgroundColor: colours.page }}>{children}</View>
    </Look>
  );
}

export const useColours = () => useContext(Look).colours;
export const useReducedMotion = () => useContext(Look).still;

/** Turns `(colours) => styles` into a hook. Each palette's sheet is built once. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const colours = useColours();
    if (!sheets.has(colours)) sheets.set(colours, StyleSheet.create(describe(colours)));
    return sheets.get(colours);
  };
}

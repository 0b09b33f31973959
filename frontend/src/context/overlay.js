// Sheets are drawn here, above every screen. React Native's Modal cannot draw its content before it is shown.
import { createContext, startTransition, useContext, useId, useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSettled } from '../hooks/useSettled';
import { omit } from '../utils/objects';

const SetLayers = createContext(null);

export function OverlayProvider({ children }) {
  const [layers, setLayers] = useState({});
  // Taking the screens out of reach restyles all of them, so it follows the sheet's first frames.
  const covered = useSettled(Object.values(layers).some((layer) => layer.shown));
  return (
    <SetLayers value={setLayers}>
      <View aria-hidden={covered} inert={covered} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {Object.entries(layers).map(([id, { shown, content }]) => (
        <View
          key={id}
          aria-hidden={!shown}
          accessibilityViewIsModal={shown}
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.layer, !shown && styles.unseen]}
        >
          {content}
        </View>
      ))}
    </SetLayers>
  );
}

/**
 * Draws `children` over the whole window, where they have the app's contexts but not their screen's.
 * Until `shown` they are laid out unseen and out of reach, and their updates give way to everything else.
 */
export function Overlay({ shown, children }) {
  const id = useId();
  const setLayers = useContext(SetLayers);
  useLayoutEffect(() => {
    const draw = () => setLayers((layers) => ({ ...layers, [id]: { shown, content: children } }));
    if (shown) draw();
    else startTransition(draw);
  }, [id, setLayers, shown, children]);
  useLayoutEffect(() => () => setLayers((layers) => omit(layers, id)), [id, setLayers]);
  return null;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { overflow: 'hidden' },
  unseen: Platform.select({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});

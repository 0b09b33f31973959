// Sheets are drawn here, above every screen. React Native's Modal cannot draw its content before it is shown.
import { omit } from 'es-toolkit/object/omit';
import { createContext, startTransition, useContext, useId, useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { InFront, Layer } from '../../context/inView';

/** A run of taps on the screen draws an unseen sheet once, after the last. */
const UNSEEN_WAIT_MS = 150;

const SetLayers = createContext(null);

export function SheetProvider({ children }) {
  const [layers, setLayers] = useState({});
  const covered = Object.values(layers).some((layer) => layer.covering);
  return (
    <SetLayers value={setLayers}>
      <View aria-hidden={covered} inert={covered} collapsable={false} style={styles.screens}>
        <InFront value={!covered}>{children}</InFront>
      </View>
      {Object.entries(layers).map(([id, { shown, content }]) => (
        <View
          key={id}
          aria-hidden={!shown}
          accessibilityViewIsModal={shown}
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.layer, !shown && styles.unseen]}
        >
          <Layer value={id}>
            <InFront value={shown}>{content}</InFront>
          </Layer>
        </View>
      ))}
    </SetLayers>
  );
}

/**
 * Draws `children` over the whole window, where they have the app's contexts but not their screen's.
 * Until `shown` they are drawn unseen and out of reach, and their updates give way to everything else.
 * `covering` takes the screens out of reach. That restyles all of them, so it should follow the first frames.
 */
export function Overlay({ shown, covering, children }) {
  const id = useId();
  const setLayers = useContext(SetLayers);
  useLayoutEffect(() => {
    const draw = () => setLayers((layers) => ({ ...layers, [id]: { shown, covering, content: children } }));
    if (shown) return void draw();
    const timer = setTimeout(() => startTransition(draw), UNSEEN_WAIT_MS);
    return () => clearTimeout(timer);
  }, [id, setLayers, shown, covering, children]);
  useLayoutEffect(() => () => setLayers((layers) => omit(layers, [id])), [id, setLayers]);
  return null;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { overflow: 'hidden' },
  unseen: Platform.select({
    web: { visibility: 'hidden' },
    // Android gives an attached keyboard's focus to a view that is merely transparent.
    android: { display: 'none' },
    ios: { opacity: 0, pointerEvents: 'none' },
  }),
});

import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { RADIUS, SPACE } from '../constants/theme';
import { session } from '../services/account/session';
import { successTap } from '../utils/haptics';
import { themedStyles } from './theme';

const SHOWN_FOR_MS = 3500;
const TIME_TO_ACT_MS = 8000;
const ABOVE_BOTTOM_BAR = 96;
/** One with an action takes taps, so it must also clear a button that is pinned above the tabs. */
const ABOVE_BOTH_BARS = 188;

const Toast = createContext(null);

/** `toast('Details saved')` confirms something that has just worked. It may offer one `{ label, onPress }`. */
export const useToast = () => useContext(Toast);

export function ToastProvider({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(null);
  const toast = useCallback((message, action) => {
    successTap();
    setShown({ message, action });
  }, []);
  useEffect(() => {
    const timer = shown && setTimeout(() => setShown(null), shown.action ? TIME_TO_ACT_MS : SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  // An Undo would hand one buyer's cart to whoever holds the phone next.
  useEffect(
    () =>
      session.subscribe((now, before) => {
        if (now.signedIn !== before.signedIn) setShown((last) => (last?.action ? null : last));
      }),
    [],
  );
  function act() {
    setShown(null);
    shown.action.onPress();
  }
  return (
    <Toast value={toast}>
      {children}
      {shown && (
        <View
          style={[
            styles.toast,
            !shown.action && styles.untouchable,
            { bottom: bottom + (shown.action ? ABOVE_BOTH_BARS : ABOVE_BOTTOM_BAR) },
          ]}
        >
          <View style={styles.message}>
            <Notice tone="good" message={shown.message} announce />
          </View>
          {shown.action && (
            <Button
              key={shown.message}
              kind="outline"
              compact
              label={shown.action.label}
              onPress={act}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Toast>
  );
}

const useStyles = themedStyles((colours) => ({
  toast: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    borderRadius: RADIUS.input,
    boxShadow: colours.cardShadow,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.tones.good.fill,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1 },
  action: { padding: SPACE.sm },
}));

import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../components/ui/Notice';
import { RADIUS, SPACE } from '../constants/theme';
import { successTap } from '../utils/haptics';
import { themedStyles } from './theme';

const SHOWN_FOR_MS = 3500;
const ABOVE_BOTTOM_BAR = 96;

const Toast = createContext(null);

/** `toast('Details saved')` confirms something that has just worked. */
export const useToast = () => useContext(Toast);

export function ToastProvider({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(null);
  const toast = useCallback((message) => {
    successTap();
    setShown({ message });
  }, []);
  useEffect(() => {
    const timer = shown && setTimeout(() => setShown(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <Toast value={toast}>
      {children}
      {shown && (
        <View style={[styles.toast, { bottom: bottom + ABOVE_BOTTOM_BAR }]}>
          <Notice tone="good" message={shown.message} announce />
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
    pointerEvents: 'none',
  },
}));

import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../../constants/theme';
import { useReducedMotion } from '../../context/theme';

/** Anything tappable: big enough for a glove, with a role, and visibly pressed. Tiles also `shrink`. */
export function Tap({ role = 'button', label, shrink, style, ...props }) {
  const still = useReducedMotion();
  const pressedStyle = shrink && !still ? styles.shrunk : styles.dimmed;
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  dimmed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.93 }] },
});

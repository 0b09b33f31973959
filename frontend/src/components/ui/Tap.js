import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../../constants/theme';
import { useSingleTap } from '../../context/taps';
import { useReducedMotion } from '../../context/theme';

/**
 * Anything tappable: big enough for a glove, with a role, and visibly pressed. Tiles also `shrink`.
 * Make it `wary` if it confirms a change or destroys something, and say that it `repeats` if every tap counts.
 */
export function Tap({ role = 'button', label, shrink, style, onPress, disabled, repeats, wary, ...props }) {
  const press = useSingleTap({ onPress, disabled, repeats, wary });
  const still = useReducedMotion();
  const pressedStyle = shrink && !still ? styles.shrunk : styles.dimmed;
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      {...press}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  dimmed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.93 }] },
});

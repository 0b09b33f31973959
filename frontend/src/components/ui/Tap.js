import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../../constants/theme';
import { useSingleTap } from '../../context/taps';
import { useReducedMotion } from '../../context/theme';
import { springing } from './springing';

const SHRINK = ['scale', 1, 0.93];
const SpringingPressable = springing(Pressable);

function Tile(props) {
  const [pressed, setPressed] = useState(false);
  return (
    <SpringingPressable
      {...props}
      motion={SHRINK}
      pressed={pressed}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
    />
  );
}

/**
 * Anything tappable: big enough for a glove, with a role, and visibly pressed. Tiles `shrink`; the rest dim.
 * Make it `wary` if it confirms a change or destroys something, and say that it `repeats` if every tap counts.
 */
export function Tap({ role = 'button', label, shrink, style, onPress, disabled, repeats, wary, ...props }) {
  const press = useSingleTap({ onPress, disabled, repeats, wary });
  const still = useReducedMotion();
  const control = { role, 'aria-label': label, ...props, ...press };
  if (shrink && !still) return <Tile {...control} style={[styles.target, style]} />;
  return <Pressable {...control} style={({ pressed }) => [styles.target, style, pressed && styles.dimmed]} />;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  dimmed: { opacity: 0.7 },
});

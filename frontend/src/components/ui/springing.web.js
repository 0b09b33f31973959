// A browser has no native driver, and would draw the view again for each frame. A transition costs it nothing.
import { StyleSheet } from 'react-native';
import { useReducedMotion } from '../../context/theme';

export const springing = (Component) =>
  function Springing({ pressed, motion: [name, , whenPressed], style, ...props }) {
    const moved = pressed && { transform: [{ [name]: whenPressed }] };
    return <Component {...props} style={[style, !useReducedMotion() && styles.overshoot, moved]} />;
  };

const styles = StyleSheet.create({
  overshoot: {
    transitionProperty: 'transform',
    transitionDuration: '240ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.8, 0.6, 1)',
  },
});

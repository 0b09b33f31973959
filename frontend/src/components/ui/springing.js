import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../context/theme';

const DOWN = { toValue: 1, tension: 380, friction: 12, useNativeDriver: true };
const BACK = { toValue: 0, tension: 260, friction: 9, useNativeDriver: true };

/** Makes a view spring while it is `pressed`, by a `motion` of `[transform, atRest, whenPressed]`. */
export function springing(Component) {
  const Moving = Animated.createAnimatedComponent(Component);
  return function Springing({ pressed, motion: [name, ...outputRange], style, ...props }) {
    const still = useReducedMotion();
    const [depth] = useState(() => new Animated.Value(0));
    const [moved] = useState(() => ({
      transform: [{ [name]: depth.interpolate({ inputRange: [0, 1], outputRange }) }],
    }));
    const touched = useRef(false);
    useEffect(() => {
      touched.current ||= pressed;
      if (!touched.current) return;
      if (still) depth.setValue(Number(pressed));
      else Animated.spring(depth, pressed ? DOWN : BACK).start();
    }, [depth, pressed, still]);
    return <Moving {...props} style={[style, moved]} />;
  };
}

// A glove bounces, and a hurried buyer taps again. Every control's press passes through here.
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { TOUCH } from '../constants/theme';
import { useSettled } from '../hooks/ui/useSettled';

const SAME_TAP_MS = 600;
/** A chip that turns bold nudges the next one along, which is still where the buyer aimed. */
const NUDGE = TOUCH / 2;

const Controls = createContext(new Set());

/** A screen or a sheet: controls that are seen together. Those beneath it are mounted, but are not neighbours. */
export function TapSurface({ children }) {
  const [controls] = useState(() => new Set());
  return <Controls value={controls}>{children}</Controls>;
}

/** The last tap that counted, with the `places` of the controls round it at the time. */
let last = null;

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function placeOf(control) {
  const { x, y, width, height } = control.current.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Null for a key or a screen reader. The time is the touch's own, since a busy phone hears of it late. */
function touchOf(event) {
  const { pageX, pageY, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  return pageX === undefined || detail === 0 ? null : { x: pageX, y: pageY, at: timestamp ?? timeStamp };
}

function isSameTap(touch, control, repeats) {
  if (!last || Math.abs(touch.at - last.at) > SAME_TAP_MS || apart(touch, last) > TOUCH) return false;
  if (control === last.control) return !repeats;
  const before = last.places.get(control);
  return !before || apart(before, placeOf(control)) > NUDGE;
}

/** A `ref` for a control's view, and the function that tells whether a tap on it `counts`. */
function useControl(repeats) {
  const controls = useContext(Controls);
  const ref = useRef(null);
  useEffect(() => {
    controls.add(ref);
    return () => void controls.delete(ref);
  }, [controls]);
  function counts(event) {
    const touch = touchOf(event);
    if (!touch) return true;
    if (isSameTap(touch, ref, repeats)) return false;
    const drawn = [...controls].filter((control) => control.current);
    last = { ...touch, control: ref, places: new Map(drawn.map((each) => [each, placeOf(each)])) };
    return true;
  }
  return { ref, counts };
}

/**
 * Props for a Pressable that takes a double tap as one tap, even when the first was on something else.
 * One that `repeats` counts each of its own taps. A `wary` one takes none just after appearing or turning wary.
 */
export function useSingleTap({ onPress, disabled, repeats, wary }) {
  const { ref, counts } = useControl(repeats);
  const seen = useSettled(Boolean(wary), SAME_TAP_MS);
  return {
    ref,
    disabled: Boolean(disabled || (wary && !seen)),
    onPress(event) {
      if (counts(event)) onPress?.(event);
    },
  };
}

/**
 * The same for a text box: `boxRef` goes on the view round it, and `handlers` on the TextInput. A phone cannot
 * be kept from giving it focus, so the box gives that back if it `isStray()`.
 */
export function useTapToType() {
  const { ref, counts } = useControl(true);
  const strayUntil = useRef(0);
  const handlers =
    Platform.OS === 'web'
      ? { onMouseDown: (event) => counts(event) || event.preventDefault() }
      : { onPressIn: (event) => (strayUntil.current = counts(event) ? 0 : Date.now() + SAME_TAP_MS) };
  return { boxRef: ref, handlers, isStray: () => Date.now() < strayUntil.current };
}

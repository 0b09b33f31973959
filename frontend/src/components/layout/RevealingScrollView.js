import { createContext, useContext, useImperativeHandle, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '../../constants/theme';

const Reveal = createContext(null);

/** Props for the view round an input, which then stays in sight while it has focus and the keyboard is up. */
export function useRevealOnFocus() {
  const scroller = useContext(Reveal);
  const ref = useRef(null);
  return {
    ref,
    collapsable: false,
    onFocus: () => scroller?.follow(ref),
    onBlur: () => scroller?.follow(null),
  };
}

/** A ScrollView that keeps the focused `useRevealOnFocus` view in sight. */
export function RevealingScrollView({ ref, onScroll, onLayout, ...props }) {
  const scrollView = useRef(null);
  const view = useRef({ top: 0, height: 0, target: null });
  useImperativeHandle(ref, () => scrollView.current, []);

  const scroller = useMemo(() => {
    function reveal() {
      // react-native-web has this method, but not the `innerViewRef` prop.
      const content = scrollView.current?.getInnerViewRef();
      view.current.target?.current?.measureLayout(content, (_x, y, _width, height) => {
        const { top, height: visible } = view.current;
        const wanted = Math.min(y - SPACE.md, Math.max(top, y + height + SPACE.md - visible));
        if (wanted !== top) scrollView.current?.scrollTo({ y: Math.max(0, wanted), animated: false });
      });
    }
    function follow(target) {
      view.current.target = target;
      reveal();
    }
    return { reveal, follow };
  }, []);

  return (
    <Reveal value={scroller}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        {...props}
        ref={scrollView}
        onScroll={(event) => {
          view.current.top = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onLayout={(event) => {
          // The keyboard opening makes this view shorter.
          view.current.height = event.nativeEvent.layout.height;
          scroller.reveal();
          onLayout?.(event);
        }}
      />
    </Reveal>
  );
}

import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/reads/usePullToRefresh';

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

/** A scrolling page of cards. With `onRefresh` it can be pulled; `bare` drops the gutters; it returns to the top whenever there is a new `toTopOn`. */
export function Scroller({ onRefresh, bare, toTopOn, onScrolledTo, children }) {
  const scrollView = useRef(null);
  const content = useRef(null);
  const view = useRef({ top: 0, height: 0, target: null });
  const refreshControl = usePullToRefresh(onRefresh);
  useEffect(() => {
    if (toTopOn && view.current.top > 0) scrollView.current.scrollTo({ y: 0 });
  }, [toTopOn]);

  const scroller = useMemo(() => {
    function reveal() {
      view.current.target?.current?.measureLayout(content.current, (_x, y, _width, height) => {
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
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        view.current.top = nativeEvent.contentOffset.y;
        onScrolledTo?.(view.current.top);
      }}
      onLayout={({ nativeEvent }) => {
        // The keyboard opening makes this view shorter.
        view.current.height = nativeEvent.layout.height;
        scroller.reveal();
      }}
      contentContainerStyle={styles.fill}
    >
      <View ref={content} collapsable={false} style={[styles.fill, !bare && pageStyles.content]}>
        <Reveal value={scroller}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });

export const pageStyles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.md, paddingBottom: SPACE.lg, gap: SPACE.between },
});

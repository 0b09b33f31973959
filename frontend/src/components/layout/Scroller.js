import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/reads/usePullToRefresh';
import { RevealingScrollView } from './RevealingScrollView';

/** A scrolling page of cards. With `onRefresh` it can be pulled; `bare` drops the gutters; it returns to the top whenever there is a new `toTopOn`. */
export function Scroller({ onRefresh, bare, toTopOn, onScrolledTo, children }) {
  const scrollView = useRef(null);
  const top = useRef(0);
  const refreshControl = usePullToRefresh(onRefresh);
  useEffect(() => {
    if (toTopOn && top.current > 0) scrollView.current.scrollTo({ y: 0 });
  }, [toTopOn]);

  return (
    <RevealingScrollView
      ref={scrollView}
      tabIndex={0}
      refreshControl={refreshControl}
      onScroll={({ nativeEvent }) => {
        top.current = nativeEvent.contentOffset.y;
        onScrolledTo?.(top.current);
      }}
      contentContainerStyle={bare ? styles.fill : pageStyles.content}
    >
      {children}
    </RevealingScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });

export const pageStyles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.md, paddingBottom: SPACE.lg, gap: SPACE.between },
});

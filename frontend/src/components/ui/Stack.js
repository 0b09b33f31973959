import { mapValues } from 'es-toolkit/object/mapValues';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

export function Column({ gap = 'sm', grow, style, ...props }) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

/** `wrap` lets children flow on to more lines; `spread` pushes them to both ends. */
export function Row({ gap = 'sm', wrap, spread, top, style, ...props }) {
  return (
    <View
      {...props}
      style={[styles.row, gaps[gap], wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
    />
  );
}

const gaps = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  grow: { flex: 1 },
});

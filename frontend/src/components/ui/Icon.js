import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { colourOfTone } from './Text';

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'muted' }) {
  // The font is loaded at start-up, so the glyph is drawn directly, without the library's two wrappers.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color: colourOfTone(useColours(), tone) }]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
});

/** An icon on a pastel tile, or on a disc if `round`. */
export function IconTile({ name, tone = 'brand', size = 42, round }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? size / 2 : RADIUS.tile,
    backgroundColor: useColours().tones[tone].fill,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={name} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily() },
  tile: { alignItems: 'center', justifyContent: 'center' },
});

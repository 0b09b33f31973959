import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { colourOfTone } from './Text';

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'muted' }) {
  return <Ionicons name={name} size={size} color={colourOfTone(useColours(), tone)} aria-hidden />;
}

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

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { useCartCount } from '../../hooks/cart/useCart';
import { showTab } from '../../navigation/moves';
import { CartCount, cartLabel } from '../cart/CartCount';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export const DISC_BAND_HEIGHT = TOUCH + 2 * SPACE.between;

/** Back and Cart, standing over the product's picture. */
export function Discs({ navigation }) {
  const count = useCartCount();
  return (
    <Row spread style={styles.discs}>
      <IconButton disc icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      <IconButton
        disc
        icon="cart-outline"
        label={cartLabel(count)}
        onPress={() => showTab(navigation, 'Cart')}
      >
        <CartCount count={count} style={styles.count} />
      </IconButton>
    </Row>
  );
}

/** Comes in behind the discs as the picture scrolls away, so that they never stand on text. */
export function DiscBand({ title }) {
  return (
    <View aria-hidden style={[styles.band, { backgroundColor: useColours().brand }]}>
      <Text kind="strong" tone="onBrand" centred frame numberOfLines={2}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  discs: {
    position: 'absolute',
    zIndex: 1,
    top: SPACE.between,
    left: SPACE.md,
    right: SPACE.md,
    pointerEvents: 'box-none',
  },
  count: { top: -2, right: -4 },
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: DISC_BAND_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md + TOUCH + SPACE.sm,
    borderBottomLeftRadius: RADIUS.band,
    borderBottomRightRadius: RADIUS.band,
  },
});

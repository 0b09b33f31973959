import { View } from 'react-native';
import { counted } from '#rules/text';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Text } from '../ui/Text';

export const cartLabel = (count) => (count > 0 ? `Cart, ${counted(count, 'item')}` : 'Cart');

/** The orange count on the corner of a cart icon. */
export function CartCount({ count, style }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text kind="label" tone="onHighlight" frame centred>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  count: {
    position: 'absolute',
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.highlight,
  },
}));

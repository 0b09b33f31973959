import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function QuickOrderBanner({ onPress }) {
  const styles = useStyles();
  return (
    <Card flush shrink label="Quick order" onPress={onPress} style={styles.banner}>
      <View style={styles.disc} />
      <Column gap={null} grow>
        <Text kind="title" tone="onBrand">
          Quick order <Icon name="arrow-forward" tone="onBrand" size={16} />
        </Text>
        <Text tone="onBrand">Type or paste a list of SKUs</Text>
      </Column>
      <View style={styles.tile}>
        <Icon name="flash" tone="onHighlight" size={26} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    padding: SPACE.md,
    backgroundColor: colours.brand,
  },
  disc: {
    position: 'absolute',
    top: -56,
    right: 0,
    width: 128,
    height: 168,
    borderTopLeftRadius: 84,
    borderBottomLeftRadius: 84,
    backgroundColor: colours.brandOverlay,
  },
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colours.highlight,
  },
}));

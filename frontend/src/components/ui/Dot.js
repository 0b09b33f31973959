import { View } from 'react-native';
import { themedStyles } from '../../context/theme';

/** Marks something that has not been seen. Its control's label says so in words. */
export function Dot({ style }) {
  return <View style={[useStyles().dot, style]} />;
}

const useStyles = themedStyles((colours) => ({
  dot: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colours.onBrand,
    backgroundColor: colours.highlight,
  },
}));

import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { themedStyles } from '../../context/theme';

/** The slim card of a centre or the courier, outlined when it is the buyer's choice. */
export function PlaceCard({ chosen, children }) {
  const styles = useStyles();
  return <View style={[styles.card, chosen && styles.chosen]}>{children}</View>;
}

const useStyles = themedStyles((colours) => ({
  card: {
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colours.card,
    backgroundColor: colours.card,
    boxShadow: colours.cardShadow,
  },
  chosen: { borderColor: colours.brandText },
}));

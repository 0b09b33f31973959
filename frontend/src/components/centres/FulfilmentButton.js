import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useNamedFulfilment } from '../../hooks/cart/useCart';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

/** Shows the remembered fulfilment as a button. */
export const FulfilmentButton = memo(function FulfilmentButton({ tone, onPress }) {
  const { deliveryType, closedCentre, ...named } = useNamedFulfilment();
  const label = closedCentre ? `${closedCentre.name} has closed for good` : named.label;
  return (
    <Tap label={`${label}. Change courier or pickup`} onPress={onPress} style={styles.button}>
      <Icon name={deliveryType === 'pickup' ? 'storefront-outline' : 'car-outline'} tone={tone} size={18} />
      <Text kind="strong" tone={tone}>
        {label}
      </Text>
      <Icon name="chevron-down" tone={tone} size={16} />
    </Tap>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs + 2,
  },
});

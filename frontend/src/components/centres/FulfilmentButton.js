import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useNamedFulfilment } from '../../hooks/useCart';
import { useSheet } from '../../hooks/useSheet';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { FulfilmentSheet } from './FulfilmentSheet';

/** Shows the remembered fulfilment, and changes it. */
export function FulfilmentButton({ tone, style }) {
  const { label, deliveryType } = useNamedFulfilment();
  const sheet = useSheet();
  return (
    <>
      <Tap label={`${label}. Change courier or pickup`} onPress={sheet.open} style={[styles.button, style]}>
        <Icon name={deliveryType === 'pickup' ? 'storefront-outline' : 'car-outline'} tone={tone} size={18} />
        <Text kind="strong" tone={tone}>
          {label}
        </Text>
        <Icon name="chevron-down" tone={tone} size={16} />
      </Tap>
      {sheet.isOpen && <FulfilmentSheet onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs + 2,
  },
});

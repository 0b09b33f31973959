import { StyleSheet } from 'react-native';
import { cartCoverageText, coverage } from '#rules/centres';
import { SPACE } from '../../constants/theme';
import { useCartLines, useFulfilment } from '../../hooks/cart/useCart';
import { useSheetSettled } from '../sheet';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { CentreSheet } from './CentreSheet';
import { PlaceCard } from './PlaceCard';

const COURIER = { deliveryType: 'courier' };

function courierNote(needs) {
  if (needs.length === 0) return 'Sent from our warehouse';
  const cover = coverage(needs, COURIER);
  return cover.complete ? 'Can fill your whole cart' : cartCoverageText(cover);
}

function CourierChoice({ note, onPress }) {
  const checked = useFulfilment().deliveryType === 'courier';
  const tone = checked ? 'brand' : 'muted';
  return (
    <PlaceCard chosen={checked}>
      <Tap
        role="radio"
        aria-checked={checked}
        label={`Courier, ${note}`}
        onPress={onPress}
        style={styles.courier}
      >
        <Icon name="car-outline" tone={tone} />
        <Text kind="note" tone="muted" grow>
          <Text kind="strong">Courier</Text> · {note}
        </Text>
        <Icon name={checked ? 'radio-button-on' : 'radio-button-off'} tone={tone} />
      </Tap>
    </PlaceCard>
  );
}

/** Chooses courier or a pickup centre, showing how much of the cart each can supply. */
export function FulfilmentSheet({ onClose }) {
  const { needs, refresh } = useCartLines({ live: useSheetSettled() });
  return (
    <CentreSheet
      title="Choose a trade centre"
      forCart
      needs={needs}
      intro={(choose) => <CourierChoice note={courierNote(needs)} onPress={() => choose(COURIER)} />}
      onRefresh={needs.length > 0 ? refresh : undefined}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  courier: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.between,
    paddingVertical: SPACE.xs,
  },
});

import { useNavigation } from '@react-navigation/native';
import { openingStatus } from '#rules/hours';
import { formatPrice, orderTotals } from '#rules/money';
import { useWaysToGetRest } from '../../hooks/cart/usePartOfCart';
import { showTab } from '../../navigation/moves';
import { setFulfilment } from '../../services/cart/cart';
import { namedLines } from '../cart/namedLines';
import { distanceText } from '../centres/describeCentre';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

function describeWay({ centre }, { needs, origin, now, asOf }) {
  if (!centre) {
    const { freightCents } = orderTotals(needs, 'courier');
    const note = freightCents ? `Freight ${formatPrice(freightCents)} incl. GST` : 'Freight is free';
    return { icon: 'car-outline', label: 'Send the rest by courier', note };
  }
  const distance =
    origin && `${distanceText(centre, origin)} ${origin.name ? `from ${origin.name}` : 'away'}`;
  return {
    icon: 'storefront-outline',
    label: `Pick up the rest at ${centre.name}`,
    note: [distance, openingStatus(centre.openPeriods, now, asOf).label].filter(Boolean).join(' · '),
  };
}

/** What an order left in the cart, and the best ways to get it. Each leads to Checkout. */
export function RestOffer({ order }) {
  const navigation = useNavigation();
  const rest = useWaysToGetRest(order);
  function take({ fulfilment }) {
    setFulfilment(fulfilment);
    navigation.navigate('Checkout');
  }
  return (
    <Card title="Still to order">
      <Text kind="row">{namedLines(rest.needs, { withQty: true })}</Text>
      {rest.ways.map((way, at) => {
        const { note, ...button } = describeWay(way, rest);
        return (
          <Column key={button.label} gap="xs">
            <Button kind={at === 0 ? 'main' : 'outline'} {...button} onPress={() => take(way)} />
            <Text kind="note" tone="muted" centred>
              {note}
            </Text>
          </Column>
        );
      })}
      {rest.ways.length === 0 && (
        <>
          <Text tone="muted">It stays in your cart, where you can see what each centre has.</Text>
          <Button label="View cart" onPress={() => showTab(navigation, 'Cart')} />
        </>
      )}
    </Card>
  );
}

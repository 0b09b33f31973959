import { suggestCentre } from '#rules/centres';
import { counted, groupThousands } from '#rules/text';
import { useCentreRows } from '../../hooks/useCentreRows';
import { useNow } from '../../hooks/useNow';
import { useHere } from '../../hooks/useSteadyPosition';
import { useCentres } from '../../hooks/useStock';
import { freshnessText } from '../centres/CentreListStatus';
import { placeText } from '../centres/describeCentre';
import { Button } from '../ui/Button';
import { Card, Fact } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const quantityText = (qty) => (qty === undefined ? 'Unknown' : `${groupThousands(qty)} available`);

/** "Nearest with 12: Hornby, 6.4 km", or "In stock at 9 centres" with no position. */
function elsewhereText(centres, wanted, here) {
  if (centres.length === 0 || centres.every(({ cover }) => cover.unknown))
    return 'Trade centre stock is unknown';
  const stocked = centres.filter(({ cover }) => cover.found[0].available > 0).length;
  if (stocked === 0) return 'Out of stock at every centre';
  const best = suggestCentre(centres);
  const count = groupThousands(wanted);
  if (here && best) return `Nearest with ${wanted > 1 ? count : 'stock'}: ${placeText(best, here)}`;
  const able = centres.filter(({ cover }) => cover.complete).length;
  const enough = able < stocked ? `, ${able || 'none'} with the ${count} you need` : '';
  return `In stock at ${counted(stocked, 'centre')}${enough}`;
}

function Figures({ buying }) {
  const here = useHere();
  const now = useNow();
  const centres = useCentreRows(useCentres().data, here, buying.needs);
  const { fulfilment, levels } = buying;
  return (
    <>
      <Fact name="Courier warehouse" value={quantityText(levels.warehouse)} kind="strong" />
      {fulfilment.deliveryType === 'pickup' && (
        <Fact name={fulfilment.label} value={quantityText(buying.available)} kind="strong" />
      )}
      <Row top>
        <Icon name="location-outline" tone="brand" />
        <Text kind="strong" tone="brand" grow>
          {elsewhereText(centres, buying.wanted, here)}
          {'\n'}
          <Text kind="note" tone="muted">
            {freshnessText([levels], now)}
            {here && ' Straight-line distance.'}
          </Text>
        </Text>
      </Row>
    </>
  );
}

/** Where the chosen variant is, and the way into the full list of centres. */
export function StockPanel({ buying, onCheckCentres }) {
  return (
    <Card title="Stock">
      {buying.variant ? (
        <Figures buying={buying} />
      ) : (
        <Text tone="muted">Choose a {buying.unchosen} to see stock.</Text>
      )}
      <Button
        kind="outline"
        icon="storefront-outline"
        label="Check trade centre stock"
        onPress={onCheckCentres}
      />
    </Card>
  );
}

import { closedForGoodText, recommendCentres } from '#rules/centres';
import { counted, groupThousands } from '#rules/text';
import { useCentreRows } from '../../hooks/centres/useCentreRows';
import { useHere } from '../../hooks/centres/useSteadyPosition';
import { useCentres } from '../../hooks/centres/useStock';
import { useNow } from '../../hooks/ui/useNow';
import { freshnessText } from '../centres/CentreListStatus';
import { describeOffer, wantedText } from '../centres/describeCentre';
import { Button } from '../ui/Button';
import { Card, Fact } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const quantityText = (qty) => (qty === undefined ? 'Unknown' : `${groupThousands(qty)} available`);

/** "Nearest with 12: Hornby, 6.4 km. Open until 5:00pm", or "In stock at 9 centres" with no position. */
function elsewhereLines(centres, needs, { here, now, asOf }) {
  if (centres.every(({ cover }) => cover.unknown)) return ['Trade centre stock is unknown'];
  const stocked = centres.filter(({ cover }) => cover.found[0].available > 0).length;
  if (stocked === 0) return ['Out of stock at every centre'];
  const able = centres.filter(({ cover }) => cover.complete).length;
  if (here && able > 0) {
    return recommendCentres(centres, now).map((offer) => {
      const { heading, place, opening } = describeOffer(offer, {
        wanted: wantedText(needs),
        here,
        now,
        asOf,
      });
      return `${heading}: ${place}. ${opening.label}`;
    });
  }
  const enough =
    able < stocked ? `, ${able || 'none'} with the ${groupThousands(needs[0].qty)} you need` : '';
  return [`In stock at ${counted(stocked, 'centre')}${enough}`];
}

function Figures({ buying }) {
  const here = useHere();
  const now = useNow();
  const directory = useCentres().data;
  const centres = useCentreRows(directory, here, buying.needs);
  const { fulfilment, levels, inCart } = buying;
  return (
    <>
      <Fact name="Courier warehouse" value={quantityText(levels.warehouse)} kind="strong" />
      {fulfilment.closedCentre && <Notice tone="bad" message={closedForGoodText(fulfilment.closedCentre)} />}
      {fulfilment.deliveryType === 'pickup' && !fulfilment.closedCentre && (
        <Fact name={fulfilment.label} value={quantityText(buying.available)} kind="strong" />
      )}
      <Row top>
        <Icon name="location-outline" tone="brand" />
        <Column gap="xs" grow>
          {elsewhereLines(centres, buying.needs, { here, now, asOf: directory?.asOf }).map((line) => (
            <Text key={line} kind="strong" tone="brand">
              {line}
            </Text>
          ))}
          <Text kind="note" tone="muted">
            {inCart > 0 && `Counting the ${groupThousands(inCart)} in your cart. `}
            {freshnessText([levels], now)}
            {here && ' Straight-line distance.'}
          </Text>
        </Column>
      </Row>
    </>
  );
}

/** Where the chosen variant is, and the way into the full list of centres. */
export function StockPanel({ buying, onCheckCentres }) {
  return (
    <Card title={buying.variant && 'Stock'}>
      {buying.variant && <Figures buying={buying} />}
      <Button
        kind="outline"
        icon="storefront-outline"
        label="Check trade centre stock"
        onPress={onCheckCentres}
      />
    </Card>
  );
}

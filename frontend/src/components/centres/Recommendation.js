import { StyleSheet } from 'react-native';
import { recommendCentres } from '#rules/centres';
import { counted } from '#rules/text';
import { textWidth } from '../../constants/fonts';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeOffer, wantedText } from './describeCentre';

function Panel({ tone, children }) {
  const backgroundColor = useColours().tones[tone].fill;
  return (
    <Column gap="xs" testID="recommendation" style={[styles.panel, { backgroundColor }]}>
      {children}
    </Column>
  );
}

/** `[tone, message]` when no one centre can be named. */
function whyNone(centres, wanted, filtered) {
  const able = centres.filter(({ cover }) => cover.complete).length;
  if (able > 0)
    return ['good', `${counted(able, 'centre')} have ${wanted}. Sort by distance to find the nearest.`];
  if (centres.some(({ cover }) => cover.unknown > 0 && cover.short.length === 0))
    return ['plain', 'Stock has not been read for every item yet.'];
  return ['caution', `${filtered ? 'None of these centres' : 'No centre'} has ${wanted}.`];
}

/** Where to collect the `needs`, among the `centres` that the filters leave. */
export function Recommendation({ centres, needs, forCart, filtered, here, now, asOf, onPick }) {
  const offers = recommendCentres(centres, now);
  if (offers.length === 0) {
    const [tone, message] = whyNone(centres, forCart ? 'everything' : 'enough', filtered);
    return (
      <Panel tone={tone}>
        <Text kind="label" tone={tone}>
          {message}
        </Text>
      </Panel>
    );
  }
  const wanted = forCart ? 'everything' : wantedText(needs);
  const tone = offers.some(({ main }) => main) ? 'good' : 'plain';
  return (
    <Panel tone={tone}>
      {offers.map((offer) => {
        const { heading, place, opening } = describeOffer(offer, { wanted, filtered, here, now, asOf });
        return (
          <Row key={offer.centre.id} wrap>
            <Column gap={null} accessible style={styles.words}>
              <Row gap={null} wrap style={styles.place}>
                <Text kind="note" tone={tone}>{`${heading}: `}</Text>
                <Text kind="strong">{place}</Text>
              </Row>
              <Text kind="label" tone={opening.open ? 'good' : 'caution'}>
                {opening.label}
              </Text>
            </Column>
            <Button
              compact
              kind={offer.main ? 'main' : 'link'}
              label="Pick up"
              spoken={`Pick up at ${offer.centre.name}`}
              onPress={() => onPick(offer.centre)}
              style={!offer.main && styles.link}
            />
          </Row>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.between, paddingVertical: SPACE.sm, borderRadius: RADIUS.input },
  place: { alignItems: 'baseline' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(150) },
  link: { paddingHorizontal: SPACE.md },
});

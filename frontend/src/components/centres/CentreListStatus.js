import { Linking, StyleSheet } from 'react-native';
import { formatAge } from '#rules/nzTime';
import { counted } from '#rules/text';
import { textWidth } from '../../constants/fonts';
import { SPACE } from '../../constants/theme';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PROBLEMS = {
  denied: 'Without your location, centres are listed A to Z.',
  blocked: 'Location is turned off for this app. Allow it in Settings to sort by distance.',
  servicesOff: 'Location is turned off on this phone. Turn it on, then tap Sort by distance.',
  unavailable: 'We couldn’t find where you are. Tap Sort by distance to try again.',
};

/** "Stock read 5 min ago", going by the oldest of the figures. */
export function freshnessText(allLevels, now) {
  const times = allLevels.map((levels) => levels?.readAt).filter(Boolean);
  return times.length > 0
    ? `Stock read ${formatAge(now - Math.min(...times))}.`
    : 'Stock has not been read yet.';
}

function orderText({ here, locating }) {
  if (here) return `Straight-line distances${here.approximate ? ' from your approximate location' : ''}.`;
  return locating && 'Finding where you are…';
}

/** How fresh the figures are and how the list is sorted. It sits below the list, so its changes move no row. */
export function CentreListStatus({ shown, total, needs, now, steady, announce }) {
  const freshness =
    needs.length > 0 &&
    freshnessText(
      needs.map((need) => need.levels),
      now,
    );
  const note = [freshness, orderText(steady)].filter(Boolean).join(' ');
  return (
    <Column style={styles.status}>
      {steady.problem && (
        <Notice tone="plain" icon="location-outline" message={PROBLEMS[steady.problem]} announce={announce}>
          {steady.problem === 'blocked' && (
            <Button kind="outline" compact label="Open Settings" onPress={() => Linking.openSettings()} />
          )}
        </Notice>
      )}
      {steady.waiting && (
        <Button
          kind="outline"
          compact
          icon="navigate-outline"
          label="Location found: sort nearest first"
          onPress={steady.sort}
        />
      )}
      <Row wrap>
        <Column gap={null} style={styles.words}>
          <Text kind="label" tone="muted" frame aria-live="polite">
            {shown < total && `${shown} of `}
            {counted(total, 'centre')}, {steady.here ? 'nearest first' : 'A to Z'}
          </Text>
          {note !== '' && (
            <Text kind="note" tone="muted" frame>
              {note}
            </Text>
          )}
        </Column>
        {!steady.here && <Chip icon="navigate-outline" label="Sort by distance" onPress={steady.sort} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(100) },
});

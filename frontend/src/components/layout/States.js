import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles, useReducedMotion } from '../../context/theme';
import { useReadAt } from '../../hooks/reads/useReadAt';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A centred icon, title, one line and one button. */
export function EmptyState({ icon, tone, title, message, action, onPress, otherwise }) {
  const styles = useStyles();
  return (
    <Column gap="between" style={styles.empty}>
      <IconTile name={icon} tone={tone} size={72} round />
      <Text kind="title" heading={2} centred>
        {title}
      </Text>
      <Text kind="input" tone="muted" centred>
        {message}
      </Text>
      {action && <Button label={action} onPress={onPress} style={styles.action} />}
      {otherwise && <Button kind="link" {...otherwise} />}
    </Column>
  );
}

/** Pulsing blocks with the given heights, in place of the cards that are coming. */
export function Skeleton({ heights = [96, 96, 96, 96] }) {
  const styles = useStyles();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    if (!still) pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return (
    <Animated.View role="progressbar" aria-label="Loading" accessible style={[styles.skeleton, { opacity }]}>
      {heights.map((height, at) => (
        <View key={at} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

/**
 * Shows a query: `children(data)` as soon as there is any, saved or fresh; otherwise a skeleton or the failure.
 * `missing` is the EmptyState for a 404, which outranks saved data. `otherwise` is a second way out of a failure.
 */
export function Loaded({ query, heights, missing, otherwise, children }) {
  const isMissing = missing && query.error?.status === 404;
  useReadAt(isMissing || query.data === undefined ? [] : [query.dataUpdatedAt]);
  if (isMissing) return <EmptyState {...missing} />;
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton heights={heights} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="caution"
      title="Couldn’t load this"
      message={query.error.message}
      action="Try again"
      onPress={() => query.refetch()}
      otherwise={otherwise}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  action: { minWidth: 180, marginTop: SPACE.xs },
  skeleton: { flex: 1, overflow: 'hidden', padding: SPACE.md, gap: SPACE.between },
  block: { borderRadius: RADIUS.card, backgroundColor: colours.inset },
}));

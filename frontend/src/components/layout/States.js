import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useReadAt } from '../../hooks/reads/useReadAt';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Skeleton } from './Skeleton';

export { Skeleton };

/** A centred icon, title, one line and one button. */
export function EmptyState({ icon, tone, title, message, action, onPress, otherwise }) {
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

/**
 * Shows a query: `children(data)` as soon as there is any, saved or fresh; otherwise the failure, or
 * while it is read, `meanwhile` or the shape that `skeleton` names.
 * `missing` is the EmptyState for a 404, which outranks saved data. `otherwise` is a second way out of a failure.
 */
export function Loaded({ query, skeleton, meanwhile, missing, otherwise, children }) {
  const isMissing = missing && query.error?.status === 404;
  useReadAt(isMissing || query.data === undefined ? [] : [query.dataUpdatedAt]);
  if (isMissing) return <EmptyState {...missing} />;
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return meanwhile ?? <Skeleton shape={skeleton} />;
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

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  action: { minWidth: 180, marginTop: SPACE.xs },
});

import { StyleSheet } from 'react-native';
import { closedForGoodText } from '#rules/centres';
import { openingStatus } from '#rules/hours';
import { useNamedFulfilment } from '../../hooks/cart/useCart';
import { useCentres } from '../../hooks/centres/useStock';
import { useNow } from '../../hooks/ui/useNow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The buyer's pickup centre: its name, address and whether it is open. */
export function CentreSummary() {
  const { centre, closedCentre, label } = useNamedFulfilment();
  const asOf = useCentres().data?.asOf;
  const now = useNow();
  return (
    <Column gap={null} accessible style={styles.summary}>
      <Text kind="strong">{label}</Text>
      {centre && (
        <Text kind="note" tone="muted">
          {centre.address}
          {'\n'}
          {openingStatus(centre.openPeriods, now, asOf).label}
        </Text>
      )}
      {closedCentre && (
        <Text kind="label" tone="bad">
          {closedForGoodText(closedCentre)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } });

import { StyleSheet } from 'react-native';
import { weekAhead } from '#rules/hours';
import { SPACE } from '../../constants/theme';
import { Button } from '../ui/Button';
import { CallButton } from '../ui/CallButton';
import { Divider, Fact } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** An opened row: what is short, the actions, the address and the week's hours. */
export function CentreDetails({ centre, now, asOf, forCart, onPick }) {
  return (
    <Column gap="between" style={styles.details}>
      <Divider />
      {forCart && centre.cover.short.length > 0 && (
        <Column gap="xs">
          {centre.cover.short.map((need) => (
            <Fact
              key={need.variantId}
              name={need.title}
              value={`has ${need.available} of ${need.qty}`}
              tone="caution"
            />
          ))}
        </Column>
      )}
      <Button label="Pick up here" icon="storefront-outline" compact onPress={() => onPick(centre)} />
      <Text kind="row" selectable>
        {centre.address}
      </Text>
      <CallButton phone={centre.phone} />
      <Column gap="xs">
        {weekAhead(centre.openPeriods, now, asOf).map(({ day, hours }) => (
          <Fact key={day} name={day} value={hours} kind="body" />
        ))}
      </Column>
      <Text kind="note" tone="muted">
        Times are NZ time. You can order while a centre is closed.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: SPACE.between, paddingBottom: SPACE.md } });

import { View } from 'react-native';
import { formatDateTime } from '#rules/nzTime';
import { STATUS_LABELS, timelineOf } from '#rules/orderStatus';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { lookOf } from './StatusBadge';

export function Timeline({ order }) {
  const styles = useStyles();
  const steps = timelineOf(order);
  // The present step's note is at the top of the screen.
  const present = order.statusHistory.length - 1;
  return (
    <Card title="Progress">
      <View role="list" aria-label="Progress">
        {steps.map(({ status, at, note }, index) => {
          const look = at ? lookOf({ status }) : { tone: 'plain', icon: 'ellipse-outline' };
          return (
            <View key={index} role="listitem" accessible style={styles.step}>
              <View style={styles.rail}>
                <IconTile name={look.icon} tone={look.tone} size={28} round />
                {index < steps.length - 1 && (
                  <View style={[styles.line, steps[index + 1].at && styles.travelled]} />
                )}
              </View>
              <Column gap={null} grow style={index < steps.length - 1 && styles.words}>
                <Text kind={at ? 'strong' : 'row'} tone={at ? 'text' : 'muted'}>
                  {STATUS_LABELS[status]}
                </Text>
                <Text kind="note" tone="muted">
                  {at ? formatDateTime(at) : 'Still to come'}
                </Text>
                {note && index < present && <Text>{note}</Text>}
              </Column>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  step: { flexDirection: 'row', gap: SPACE.between },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colours.divider },
  travelled: { backgroundColor: colours.brandText },
  words: { paddingBottom: SPACE.md },
}));

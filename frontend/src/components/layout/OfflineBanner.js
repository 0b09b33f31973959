import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { connection } from '../../services/connection';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function OfflineBanner() {
  const state = useStore(connection, ({ online, slow }) =>
    online ? slow && 'Slow connection' : 'You’re offline',
  );
  const backgroundColor = useColours().tones.caution.fill;
  if (!state) return null;
  return (
    <Row role="status" aria-live="polite" accessible style={[styles.banner, { backgroundColor }]}>
      <Icon name="cloud-offline-outline" tone="caution" size={18} />
      <Text kind="label" tone="caution" frame grow>
        {state}. Showing saved information.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACE.md,
    marginTop: SPACE.sm,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.between,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
});

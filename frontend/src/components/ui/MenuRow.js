import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Icon, IconTile } from './Icon';
import { Column } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

/** A pastel tile (or any `leading` view), a title over a note, and a chevron. */
export function MenuRow({ icon, tone, leading, title, note, onPress }) {
  return (
    <Tap label={[title, note].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      {leading ?? <IconTile name={icon} tone={tone} />}
      <Column gap={null} grow>
        <Text kind="strong">{title}</Text>
        {note ? (
          <Text kind="note" tone="muted">
            {note}
          </Text>
        ) : null}
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.between,
  },
});

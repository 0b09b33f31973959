import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Icon, IconTile } from './Icon';
import { Column } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

/** One of a set of cards, with an icon tile and a radio. */
export function ChoiceCard({ icon, title, note, checked, onPress }) {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-checked={checked}
      label={[title, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, styles.card, checked && styles.chosen]}
    >
      <IconTile name={icon} tone={checked ? 'brand' : 'plain'} />
      <Column gap={null} grow>
        <Text kind="strong" tone={checked ? 'brand' : 'text'}>
          {title}
        </Text>
        {note ? (
          <Text kind="note" tone="muted">
            {note}
          </Text>
        ) : null}
      </Column>
      <Icon
        name={checked ? 'radio-button-on' : 'radio-button-off'}
        tone={checked ? 'brand' : 'muted'}
        size={24}
      />
    </Tap>
  );
}

export function Checkbox({ label, checked, onChange }) {
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      label={label}
      onPress={() => onChange(!checked)}
      style={useStyles().row}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} tone={checked ? 'brand' : 'muted'} size={26} />
      <Text kind="row" grow>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
  card: {
    padding: SPACE.between,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colours.card,
    backgroundColor: colours.card,
    boxShadow: colours.cardShadow,
  },
  chosen: { borderColor: colours.brandText, backgroundColor: colours.wash },
}));

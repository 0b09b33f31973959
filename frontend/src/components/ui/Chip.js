import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

/** A pill. As a 'radio' or 'checkbox' it shows `checked` with a fill and tells screen readers. */
export function Chip({ label, spoken, icon, role = 'button', checked = false, disabled, fill, onPress }) {
  const styles = useStyles();
  const tone = (checked && 'onBrand') || (disabled ? 'muted' : 'text');
  const shownIcon = checked && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Tap
      role={role}
      label={spoken ?? label}
      aria-checked={role === 'button' ? undefined : checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked, disabled && styles.disabled, fill && styles.fill]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} tone={checked ? 'onBrand' : 'brand'} />}
      <Text kind={checked ? 'strong' : 'row'} tone={tone} style={disabled && styles.struck}>
        {label}
      </Text>
    </Tap>
  );
}

export function RemovableChip({ label, onPress, onRemove }) {
  const styles = useStyles();
  return (
    <View style={[styles.chip, styles.removable]}>
      <Tap label={label} onPress={onPress} style={styles.removableLabel}>
        <Text kind="row">{label}</Text>
      </Tap>
      <IconButton icon="close" label={`Remove ${label}`} onPress={onRemove} />
    </View>
  );
}

/** One of several `{ value, label, icon?, disabled? }`. With `fill` they share the whole width. */
export function ChipGroup({ label, options, value, onChange, wrap = true, fill }) {
  return (
    <Row role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          fill={fill}
          disabled={option.disabled}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  checked: { backgroundColor: colours.brand, borderColor: colours.brand },
  disabled: { backgroundColor: colours.inset, borderColor: colours.inset },
  fill: { flexGrow: 1 },
  removable: { paddingRight: 0, gap: 0 },
  removableLabel: { flexShrink: 1, justifyContent: 'center' },
  struck: { textDecorationLine: 'line-through' },
}));

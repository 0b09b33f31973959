import { memo, useId } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '../../constants/theme';
import { themedStyles, useColours } from '../../context/theme';
import { sameData } from '../../utils/changes';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { steady } from './steady';
import { Tap } from './Tap';
import { Text } from './Text';

/** A pill. As a 'radio' or 'checkbox' it shows `checked` with a fill and tells screen readers. */
export function Chip({ label, spoken, icon, role = 'button', checked = false, disabled, fill, ...props }) {
  const styles = useStyles();
  const tone = (checked && 'onBrand') || (disabled ? 'muted' : 'text');
  const shownIcon = checked && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Tap
      role={role}
      label={spoken ?? label}
      aria-checked={role === 'button' ? undefined : checked}
      disabled={disabled}
      {...props}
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

/** A chip with room on its lower edge for a `tag` of `{ label, spoken, tone }`, so that one arriving moves nothing. */
function TaggedChip({ tag, ...chip }) {
  const styles = useStyles();
  const { tones } = useColours();
  const id = useId();
  return (
    <View style={styles.tagged}>
      <Chip {...chip} accessibilityHint={tag?.spoken} aria-describedby={tag ? id : undefined} />
      {tag && (
        <Text
          id={id}
          aria-hidden
          aria-label={tag.spoken}
          kind="label"
          tone={tag.tone}
          style={[styles.tag, { backgroundColor: tones[tag.tone].fill }]}
        >
          {tag.label}
        </Text>
      )}
    </View>
  );
}

const Option = memo(function Option({
  option: { value, label, icon, disabled, tag },
  checked,
  fill,
  onChoose,
}) {
  const chip = { role: 'radio', label, icon, disabled, checked, fill, onPress: () => onChoose(value) };
  return tag === undefined ? <Chip {...chip} /> : <TaggedChip {...chip} tag={tag} />;
}, sameData);

/**
 * One of several `{ value, label, icon?, disabled?, tag? }`, where a null `tag` keeps room for one.
 * With `fill` they share the whole width.
 */
export const ChipGroup = steady(
  'onChange',
  function ChipGroup({ label, options, value, onChange, wrap = true, fill }) {
    return (
      <Row role="radiogroup" aria-label={label} wrap={wrap}>
        {options.map((option) => (
          <Option
            key={option.value}
            option={option}
            checked={option.value === value}
            fill={fill}
            onChoose={onChange}
          />
        ))}
      </Row>
    );
  },
);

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
  tagged: { maxWidth: '100%', minHeight: TOUCH + SPACE.sm },
  tag: {
    alignSelf: 'center',
    marginTop: -9,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  fill: { flexGrow: 1 },
  removable: { paddingRight: 0, gap: 0 },
  removableLabel: { flexShrink: 1, justifyContent: 'center' },
  struck: { textDecorationLine: 'line-through' },
}));

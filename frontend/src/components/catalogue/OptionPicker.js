import { ScrollView } from 'react-native';
import { canChoose, optionValues } from '#rules/options';
import { ChipGroup } from '../ui/Chip';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/**
 * Chips for each option. A value that makes no variant with the other choices is disabled.
 * `inline` keeps each option to one line that scrolls, to leave room for a list below.
 */
export function OptionPicker({ product, choice, onChoose, inline }) {
  const Group = inline ? Row : Column;
  return product.optionNames.map((name) => {
    const group = (
      <Group key={name}>
        <Text kind="label" tone="muted" aria-hidden>
          {name}
        </Text>
        <ChipGroup
          label={name}
          wrap={!inline}
          value={choice[name]}
          onChange={(value) => onChoose(name, value)}
          options={optionValues(product, name).map((value) => ({
            value,
            label: value,
            disabled: !canChoose(product, choice, name, value),
          }))}
        />
      </Group>
    );
    if (!inline) return group;
    return (
      <ScrollView
        key={name}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {group}
      </ScrollView>
    );
  });
}

import { canChoose, optionValues } from '#rules/options';
import { ChipGroup } from '../ui/Chip';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A row of chips for each option. A value that makes no variant with the other choices is disabled. */
export function OptionPicker({ product, choice, onChoose }) {
  return product.optionNames.map((name) => (
    <Column key={name}>
      <Text kind="label" tone="muted" aria-hidden>
        {name}
      </Text>
      <ChipGroup
        label={name}
        value={choice[name]}
        onChange={(value) => onChoose(name, value)}
        options={optionValues(product, name).map((value) => ({
          value,
          label: value,
          disabled: !canChoose(product, choice, name, value),
        }))}
      />
    </Column>
  ));
}

import { ScrollView, StyleSheet } from 'react-native';
import { chosenVariant, fits, optionValues } from '#rules/options';
import { stockHint } from '#rules/sizes';
import { SPACE } from '../../constants/theme';
import { STOCK_TONES } from '../ui/Badge';
import { ChipGroup } from '../ui/Chip';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function chipsOf(product, choice, name, stockOf) {
  const open = product.variants.filter((variant) => fits(variant, { ...choice, [name]: undefined }));
  const chosen = chosenVariant(product, choice);
  return optionValues(product, name).map((value) => {
    const variants = open.filter(({ options }) => options[name] === value);
    const chip = { value, label: value, disabled: variants.length === 0 };
    if (!stockOf) return chip;
    // The chosen variant's stock is already on the page.
    const hint = value === chosen?.options[name] ? null : stockHint(variants.map(stockOf));
    return { ...chip, tag: hint && { ...hint, tone: STOCK_TONES[hint.level] } };
  });
}

/**
 * Chips for each option in `names`. A value that makes no variant with the other choices is disabled, and with
 * `stockOf(variant)`, one that is out or low says so. `beside` holds a control for an option's heading, by name.
 * `inline` keeps each option to one line that scrolls, to leave room for a list below.
 */
export function OptionPicker({
  product,
  names = product.optionNames,
  choice,
  stockOf,
  beside,
  onChoose,
  inline,
}) {
  return names.map((name) => {
    const heading = (
      <Text kind="label" tone="muted" aria-hidden style={inline && styles.level}>
        {name}
      </Text>
    );
    const chips = (
      <ChipGroup
        label={name}
        wrap={!inline}
        value={choice[name]}
        onChange={(value) => onChoose(name, value)}
        options={chipsOf(product, choice, name, stockOf)}
      />
    );
    return inline ? (
      <ScrollView
        key={name}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Row top>
          {heading}
          {chips}
        </Row>
      </ScrollView>
    ) : (
      <Column key={name} style={styles.tagged}>
        {beside?.[name] ? (
          <Row spread wrap style={styles.withControl}>
            {heading}
            {beside[name]}
          </Row>
        ) : (
          heading
        )}
        {chips}
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  level: { marginTop: SPACE.between + 1 },
  // The room kept for tags, and a control's height, reach into the gaps round them.
  tagged: { marginBottom: -SPACE.xs },
  withControl: { marginTop: -SPACE.between, marginBottom: -SPACE.sm },
});

// A buyer reaches a variant by choosing one value of each option, so a product's active variants must all
// have the same option names, and no two may have the same values.

const namesOf = ({ options }) => JSON.stringify(Object.keys(options).sort());

const choiceOf = ({ options }) =>
  JSON.stringify(
    Object.keys(options)
      .sort()
      .map((name) => options[name].toLowerCase()),
  );

/** Each variant that breaks the rule, as `{ variant, other, message }`. `describe` names a variant. */
export function optionClashes(variants, describe = (variant) => variant.sku) {
  const active = variants.filter((variant) => variant.active);
  const taken = new Map();
  const clashes = [];
  for (const variant of active) {
    const sameNames = namesOf(variant) === namesOf(active[0]);
    const other = sameNames ? taken.get(choiceOf(variant)) : active[0];
    if (other) {
      const fault = sameNames
        ? 'have the same options, so a buyer could not choose between them'
        : 'belong to one product, so they need the same option names';
      clashes.push({ variant, other, message: `${describe(other)} and ${describe(variant)} ${fault}.` });
    } else {
      taken.set(choiceOf(variant), variant);
    }
  }
  return clashes;
}

export const optionNamesOf = (variants) =>
  Object.keys((variants.find((variant) => variant.active) ?? variants[0])?.options ?? {});

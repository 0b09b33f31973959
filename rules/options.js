// Choosing one variant of a product by its option values.

/** The values still on sale, in the server's order. A product saved without that has its variants' order. */
export function optionValues(product, name) {
  const onSale = new Set(product.variants.map((variant) => variant.options[name]).filter(Boolean));
  return product.optionValues?.[name].filter((value) => onSale.has(value)) ?? [...onSale];
}

export const fits = (variant, choice) =>
  Object.entries(choice).every(([name, value]) => !value || variant.options[name] === value);

/** Whether choosing `value`, with the other choices kept, still leads to a variant. */
export const canChoose = (product, choice, name, value) =>
  product.variants.some((variant) => fits(variant, { ...choice, [name]: value }));

/** The choice with each option that has only one value filled in. */
export function withLoneValues(product, choice) {
  const filled = { ...choice };
  for (const name of product.optionNames) {
    const values = optionValues(product, name);
    if (values.length === 1) filled[name] = values[0];
  }
  return filled;
}

export const unchosenOptions = (product, choice) => product.optionNames.filter((name) => !choice[name]);

/** The variant that a complete choice names. */
export function chosenVariant(product, choice) {
  if (unchosenOptions(product, choice).length) return undefined;
  return product.variants.find((variant) => fits(variant, choice));
}

/** "Size: L · Colour: Navy" */
export const describeOptions = (options) =>
  Object.entries(options)
    .map(([name, value]) => `${name}: ${value}`)
    .join(' · ');

/** "Rigger Glove L" */
export const variantTitle = ({ name, options }) => [name, ...Object.values(options)].join(' ');

/** Gives the function that finds the variant with a SKU exactly, or else the only one that differs just in case. */
export function skuFinder(variants) {
  const caseless = new Map();
  for (const variant of variants) {
    const key = variant.sku.toLowerCase();
    caseless.set(key, [...(caseless.get(key) ?? []), variant]);
  }
  return (typed) => {
    const alike = caseless.get(typed.toLowerCase()) ?? [];
    return alike.length === 1 ? alike[0] : alike.find(({ sku }) => sku === typed);
  };
}

/**
 * The stored products to which a file gives another code, by that code. A product whose variants all go
 * to a free code is still the same product, so it keeps its pictures, its text and its id. An
 * inactive variant that the file leaves out goes with it.
 */
function findRecoded(file, stored) {
  const recoded = new Map();
  const newCodes = new Map();
  for (const product of stored.products.values()) {
    const counting = product.variants.filter(({ sku, active }) => active || file.variants.has(sku));
    const targets = new Set(counting.map(({ sku }) => file.variants.get(sku)?.productCode));
    const [code] = targets;
    if (targets.size !== 1 || code === undefined || code === product.code || recoded.has(code)) continue;
    // Where codes change hands, only the names tell a renumbering from variants changing products.
    const heir = file.products.get(product.code);
    const keepsName = file.products.get(code).values.name === product.name;
    if ((heir || stored.products.has(code)) && !(keepsName && (!heir || heir.values.name))) continue;
    recoded.set(code, product);
    newCodes.set(product.code, code);
  }

  // A product that cannot have the code that it wants keeps its own, which another may have wanted.
  for (const wanted of [...recoded.keys()]) {
    for (let code = wanted; recoded.has(code) && stored.products.has(code) && !newCodes.has(code);) {
      const { code: kept } = recoded.get(code);
      recoded.delete(code);
      newCodes.delete(kept);
      code = kept;
    }
  }
  return recoded;
}

/** Maps each code to the stored product that will have it once the file is imported. */
export function ownersOfCodes(file, stored) {
  const recoded = findRecoded(file, stored);
  const owners = new Map(stored.products);
  for (const { code } of recoded.values()) owners.delete(code);
  for (const [code, product] of recoded) owners.set(code, product);
  return owners;
}

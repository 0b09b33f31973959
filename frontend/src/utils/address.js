export const ADDRESS_LABELS = {
  label: 'Label',
  line1: 'Street address',
  line2: 'Unit, gate or building',
  suburb: 'Suburb or RD number',
  city: 'Town or city',
  postcode: 'Postcode',
};

export const addressValues = (address) =>
  Object.fromEntries(Object.keys(ADDRESS_LABELS).map((name) => [name, address?.[name] ?? '']));

/** Whether a second save from one form corrects the first address, rather than giving another. */
export const isSamePlace = (a, b) => ['label', 'line1', 'city'].every((field) => a[field] === b[field]);

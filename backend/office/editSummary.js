import { describeFields } from '../files/records.js';

// A form's label for each column whose name is not already the words for it.
const LABELS = {
  categoryId: 'Category',
  lat: 'Latitude',
  lng: 'Longitude',
  parentId: 'Inside',
  sku: 'SKU',
  sortOrder: 'Position',
  specs: 'Specifications',
  weekdays: 'Monday to Friday',
};

const labelOf = (name) => LABELS[name] ?? name[0].toUpperCase() + name.slice(1).replaceAll('_', ' ');

/** An edit as History tells it, in the form's own words: 'Credit limit "10.00" to "12.00"; …' */
export function describeEdit(stored, changed, columns) {
  const labelled = Object.entries(columns).map(([name, column]) => [
    labelOf(name),
    { field: name, ...column },
  ]);
  return describeFields(stored, changed, Object.fromEntries(labelled));
}

import { picturesFor } from '#rules/pictures';

/** A `products` row's pictures, as `{ id, colour }`. */
export function picturesOf({ pictureIds, pictureColours }) {
  const colours = JSON.parse(pictureColours);
  return JSON.parse(pictureIds).map((id) => ({ id, colour: colours[id] ?? null }));
}

/** The picture that stands for the variant with these options. */
export const pictureIdFor = (productRow, options) =>
  picturesFor(picturesOf(productRow), options)[0]?.id ?? null;

import { coloursOf } from '#rules/pictures';
import { BadValue } from '../../values/index.js';
import { readForm } from '../forms.js';

/** What a product's pictures can belong to. One whose variants have gone stays listed, so staff can see it. */
export const colourChoices = ({ variants, pictureIds, pictureColours }) => [
  ...new Set([...coloursOf(variants), ...pictureIds.flatMap((id) => pictureColours[id] ?? [])]),
];

/** The colours that the form changes, by picture id. Null is no colour. */
export function readColours(body, product) {
  function read(text) {
    if (!colourChoices(product).includes(text)) throw new BadValue('Choose one from the list.');
    return text;
  }
  const each = (value) => Object.fromEntries(product.pictureIds.map((id) => [id, value]));
  return readForm(body, each({ read }), {
    prefix: 'colour-',
    blanks: each(null),
    stored: product.pictureColours,
  });
}

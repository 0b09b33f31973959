// A list of the products that have a term. Each item is one small integer, holding the product's slot in the
// index and the term's weight there, so a large catalogue's lists are compact and quick to walk.

const WEIGHT_BITS = 5;

export const slotOf = (posting) => posting >> WEIGHT_BITS;
export const weightOf = (posting) => posting & ((1 << WEIGHT_BITS) - 1);
export const postingFor = (slot, weight) => (slot << WEIGHT_BITS) | weight;

export const sizeOf = (terms) => [...terms].reduce((sum, term) => sum + term.postings.length, 0);

function placeOf(postings, slot) {
  let [low, high] = [0, postings.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (slotOf(postings[middle]) < slot) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Adds a product, which keeps the greater weight if it is there already. */
export function post(postings, slot, weight) {
  const posting = postingFor(slot, weight);
  const at = placeOf(postings, slot);
  if (at === postings.length) postings.push(posting);
  else if (slotOf(postings[at]) === slot) postings[at] = Math.max(postings[at], posting);
  else postings.splice(at, 0, posting);
}

export function unpost(postings, slot) {
  const at = placeOf(postings, slot);
  if (at < postings.length && slotOf(postings[at]) === slot) postings.splice(at, 1);
}

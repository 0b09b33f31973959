// Divides a catalogue's edits into transactions that are short enough not to hold up orders.
import { randomUUID } from 'node:crypto';

const ROWS_AT_ONCE = 400;
// A variant that changes product takes along a stock row for each location.
const ROWS_FOR_A_MOVE = 4;

const link = (links, from, to) => links.set(from, (links.get(from) ?? new Set()).add(to));

/** Walks `links` from `start`, and gives the codes not yet `seen`, each after those that it leads to. */
function reach(start, links, seen) {
  const found = [];
  const path = [{ next: [start].values() }];
  while (path.length > 0) {
    const { value: code, done } = path.at(-1).next.next();
    if (done) found.push(path.pop().code);
    else if (!seen.has(code)) {
      seen.add(code);
      path.push({ code, next: (links.get(code) ?? []).values() });
    }
  }
  return found.slice(0, -1);
}

/** Groups the codes that trade variants. In each, a code comes after those that take its variants. */
function tradingGroups(codes, variants, stored) {
  const [givesTo, tradesWith] = [new Map(), new Map()];
  for (const [sku, { productCode: to }] of variants) {
    const from = stored.variants.get(sku)?.productCode ?? to;
    if (from === to) continue;
    link(givesTo, from, to);
    link(tradesWith, from, to);
    link(tradesWith, to, from);
  }
  const [grouped, ordered] = [new Set(), new Set()];
  return codes.map((code) =>
    reach(code, tradesWith, grouped).flatMap((member) => reach(member, givesTo, ordered)),
  );
}

/** Each variant that changes product, with the id of the product that it leaves. */
function findMoves(edits, stored) {
  const homes = new Map([...stored.variants.values()].map(({ id, productId }) => [id, productId]));
  const moved = [...edits.values()].flatMap((edit) =>
    edit.variants.filter(({ id }) => id && homes.get(id) !== edit.id),
  );
  return new Map(moved.map(({ id }) => [id, homes.get(id)]));
}

/**
 * Gives the `batches` of edits, and the `movesFrom` that `saveProducts` needs with each. A product's edit
 * is never split, and products that trade variants share a batch unless there are too many for one.
 */
export function inBatches(edits, variants, stored) {
  const movesFrom = findMoves(edits, stored);
  const rowsOf = (code) =>
    edits.get(code).variants.reduce((rows, { id }) => rows + (movesFrom.has(id) ? ROWS_FOR_A_MOVE : 1), 1);
  const batches = [];
  const saved = new Set();
  let room = 0;

  for (const group of tradingGroups([...edits.keys()], variants, stored)) {
    const codes = group.filter((code) => edits.has(code));
    if (codes.reduce((rows, code) => rows + rowsOf(code), 0) > room) room = 0;
    for (const code of codes) {
      if (room <= 0) {
        batches.push([]);
        room = ROWS_AT_ONCE;
      }
      const [edit, holder] = [edits.get(code), stored.products.get(code)];
      // Codes that go round in a ring: one product stands aside until its new code is free.
      if (edit.fields.code && holder && !saved.has(holder.id))
        batches.at(-1).push({ id: holder.id, fields: { code: randomUUID() } });
      batches.at(-1).push(edit);
      saved.add(edit.id);
      room -= rowsOf(code);
    }
  }
  return { batches, movesFrom };
}

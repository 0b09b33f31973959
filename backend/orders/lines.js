import { combineLines } from '#rules/cart';
import { changeReason } from '#rules/stock';
import { readVariants } from '../catalogue/variants.js';
import { conflict } from '../core/errors.js';
import { parseId } from '../core/ids.js';
import { holdStock } from '../stock/holds.js';

/**
 * Holds the lines that a buyer saw, and checks them against today's catalogue and stock.
 * Gives the order's snapshot of them, or refuses with every line that changed.
 */
export async function holdLines(tx, locationId, sentLines) {
  const lines = combineLines(sentLines);
  const holds = lines
    .map(({ variantId, qty }) => ({ variantId: parseId(variantId), qty }))
    .filter((hold) => hold.variantId);
  const stock = await holdStock(tx, locationId, holds);
  const ids = holds.map((hold) => hold.variantId);
  const variants = new Map((await readVariants(tx, ids)).map((variant) => [String(variant.id), variant]));

  const changedLines = lines.flatMap(({ variantId, qty, unitCents }) => {
    const variant = variants.get(variantId);
    const availableQty = stock.get(variant?.id) ?? 0;
    // A variant sent twice must have had the right price both times.
    const reason = sentLines
      .filter((sent) => sent.variantId === variantId)
      .map((sent) => changeReason({ ...sent, qty }, variant, availableQty))
      .find(Boolean);
    return reason ? [{ variantId, reason, unitCents: variant?.priceCents ?? unitCents, availableQty }] : [];
  });
  if (changedLines.length > 0) {
    throw conflict(
      'lines_changed',
      'Some prices or stock have changed. Check your order and confirm again.',
      {
        changedLines,
      },
    );
  }

  return lines.map(({ variantId, qty, unitCents }, position) => {
    const { id, productId, sku, name, options, pictureId } = variants.get(variantId);
    return {
      position,
      variantId: id,
      productId,
      sku,
      name,
      options,
      pictureId,
      orderedQty: qty,
      qty,
      unitCents,
    };
  });
}

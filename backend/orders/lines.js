import { combineLines } from '#rules/cart';
import { changeReason } from '#rules/stock';
import { readVariants } from '../catalogue/variants.js';
import { conflict } from '../core/errors.js';
import { parseIds } from '../core/ids.js';
import { lockStock } from '../stock/holds.js';

/**
 * Checks the lines that a buyer saw against today's catalogue and stock, which it locks.
 * Gives the order's snapshot of them, or refuses with every line that changed.
 */
export async function confirmLines(tx, locationId, sentLines) {
  const lines = combineLines(sentLines);
  const ids = parseIds(lines.map((line) => line.variantId));
  const stock = await lockStock(tx, locationId, ids);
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

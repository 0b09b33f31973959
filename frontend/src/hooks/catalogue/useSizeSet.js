import { omit } from 'es-toolkit/object/omit';
import { useStore } from 'zustand';
import { qtyInCart } from '#rules/cart';
import { LIMITS } from '#rules/limits';
import { fits } from '#rules/options';
import { CART_FULL, qtyFor, roomFor } from '#rules/stock';
import { addSeveral, cartStore, variantOf } from '../../services/cart/cart';
import { useCappedQuantities } from './useCappedQuantities';

/** Every option but the size: as chosen, or else as the product is pictured. */
function otherOptions(product, choice, sizeName) {
  const fitting = product.variants.filter((variant) => fits(variant, omit(choice, [sizeName])));
  const pictured = fitting.find(({ imageUrl }) => imageUrl === product.imageUrl);
  return omit((pictured ?? fitting[0] ?? product.variants[0]).options, [sizeName]);
}

/**
 * A quantity for each of a product's sizes, in one colour. A row's `qty` is what it shows and adds. The centre
 * list's `needs` are what was `asked` for, on top of what is `inCart`.
 */
export function useSizeSet(product, sizeName, buying) {
  const { fulfilment } = buying;
  const cart = useStore(cartStore, (state) => state.cart);
  const choice = otherOptions(product, buying.choice, sizeName);
  const sizes = product.variants
    .filter((variant) => fits(variant, choice))
    .map((variant) => {
      const levels = buying.levelsOf(variant);
      const [available, inCart] = [qtyFor(levels, fulfilment), qtyInCart(cart, variant.id)];
      return { size: variant.options[sizeName], variant, levels, available, inCart };
    });
  function roomOf(size) {
    const row = sizes.find((each) => each.size === size);
    return row ? roomFor(row.available, row.inCart) : LIMITS.qty;
  }
  // Another colour is other stock, as another centre is.
  const { asked, shown, ask, reset } = useCappedQuantities(
    {},
    roomOf,
    JSON.stringify([fulfilment.where, choice]),
  );
  const rows = sizes.map((row) => ({ ...row, asked: asked[row.size] ?? 0, qty: shown[row.size] ?? 0 }));
  const newLines = rows.filter(({ qty, inCart }) => qty > 0 && inCart === 0).length;

  return {
    choice,
    rows,
    count: rows.reduce((sum, { qty }) => sum + qty, 0),
    priceCents: rows.reduce((sum, { qty, variant }) => sum + qty * variant.priceCents, 0),
    warning: cart.lines.length + newLines > LIMITS.cartLines && CART_FULL,
    needs: rows
      .filter((row) => row.asked > 0)
      .map((row) => ({
        variantId: row.variant.id,
        title: `${sizeName.toLowerCase()} ${row.size}`,
        qty: row.asked + row.inCart,
        levels: row.levels,
      })),
    ask,
    choose: (name, value) => buying.setChoice({ ...choice, [name]: value }),
    add() {
      const results = addSeveral(rows.map((row) => ({ ...row, variant: variantOf(product, row.variant) })));
      buying.confirmAdded(results.reduce((sum, { added }) => sum + added, 0));
      reset();
    },
  };
}

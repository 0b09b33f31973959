// What has happened to the cart without the buyer doing it on this phone. It is kept until they have read it.
import { lineChanges, sameFulfilment } from '#rules/cart';
import { variantTitle } from '#rules/options';
import { cartStore } from './cart';

/** The news, with the differences between two carts added. A title is kept because a line's details go with it. */
export function newsAfter(before, after) {
  const { news, details, mirrored } = cartStore.getState();
  const fresh = lineChanges(before, after);
  const moved = before.lines.length > 0 && !sameFulfilment(before, after);
  if (fresh.length === 0 && !moved) return news;

  const changes = new Map(news.changes.map((change) => [change.variantId, change]));
  for (const { variantId, from, to } of fresh) {
    const title = details[variantId] && variantTitle(details[variantId]);
    changes.set(variantId, { variantId, from: changes.get(variantId)?.from ?? from, to, title });
  }
  return {
    ...news,
    changes: [...changes.values()].filter(({ from, to }) => from !== to || to === 0),
    fulfilment: news.fulfilment || moved,
    fromSavedCart: !mirrored,
  };
}

export const noteOnCart = (note) => cartStore.setState(({ news }) => ({ news: { ...news, note } }));

export const dismissNews = () => cartStore.setState({ news: cartStore.getInitialState().news });

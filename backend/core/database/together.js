import DataLoader from 'dataloader';

/**
 * Turns `read(store, asks)`, which answers each ask in order, into a function of `(store, ask)`. Callers that ask
 * together share one read. It begins after the last of them has asked, so none can miss an earlier change.
 */
export function together(read, { mostAtOnce = Infinity } = {}) {
  // A transaction has a `db` of its own, so it shares with nobody.
  const loaders = new WeakMap();
  return (store, ask = {}) => {
    if (!loaders.has(store.db)) {
      const options = { cache: false, maxBatchSize: mostAtOnce };
      loaders.set(store.db, new DataLoader((asks) => read(store, asks), options));
    }
    return loaders.get(store.db).load(ask);
  };
}

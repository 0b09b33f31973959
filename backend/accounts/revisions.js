/** The entries of `wanted` that would change `row`. */
export const changesTo = (row, wanted) =>
  Object.fromEntries(
    Object.entries(wanted).filter(([key, value]) => value !== undefined && value !== row[key]),
  );

/** A request without a revision overwrites whatever is there. */
export const isStale = (row, revision) => revision !== undefined && revision !== row.revision;

/** Stock is kept at locations: the courier warehouse, or a trade centre under its own id. */
export const WAREHOUSE = 0;

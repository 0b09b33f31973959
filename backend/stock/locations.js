/** Stock is kept at locations: the courier warehouse, or a trade centre under its own id. */
export const WAREHOUSE = 0;

/** Names one variant's stock at one location. */
export const placeKey = ({ variantId, locationId }) => `${variantId}@${locationId}`;

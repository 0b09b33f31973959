/** An address as it is written on a parcel. A small town is often given as its own suburb. */
export const addressLines = ({ line1, line2, suburb, city, postcode }) =>
  [line1, line2, suburb !== city && suburb, `${city} ${postcode}`].filter(Boolean);

export const addressText = (address) => addressLines(address).join(', ');

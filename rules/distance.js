const EARTH_RADIUS_KM = 6371.0088;
const radians = (degrees) => (degrees * Math.PI) / 180;

/** The straight-line (great-circle) distance between two `{ lat, lng }` points. */
export function distanceKm(from, to) {
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const share =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(share)));
}

/** "6.4 km", "73 km". An approximate position is good to a few kilometres, so it gets no decimals. */
export function formatDistance(km, approximate = false) {
  if (approximate) return `about ${Math.max(1, Math.round(km))} km`;
  return `${km < 9.95 ? km.toFixed(1) : Math.round(km)} km`;
}

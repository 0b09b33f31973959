export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Times are stored, and passed around the server, as milliseconds since 1970. */
export const systemClock = { now: () => Date.now() };

export const showTime = (time = null) => (time === null ? null : new Date(time).toISOString());

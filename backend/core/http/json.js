// The busiest replies write out what seldom changes once, and add the stock to it for each request.

export const JSON_TYPE = 'application/json; charset=utf-8';

/** The JSON of an object with at least one field, left open for another. */
export const openJson = (object) => `${JSON.stringify(object).slice(0, -1)},`;

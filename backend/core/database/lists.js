import { sql } from 'kysely';

/** `column in (…)` for a list that may be empty, which PostgreSQL would refuse. */
export const isOneOf = (column, values) =>
  values.length > 0 ? sql`${sql.ref(column)} in (${sql.join([...new Set(values)])})` : sql`false`;

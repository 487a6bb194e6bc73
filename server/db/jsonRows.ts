import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The FROM clause of a query that selects only subqueries. */
export const SINGLE_ROW = sql`(select) as single_row`;

/**
 * Turns `subquery`, which selects `fields`, into one JSON column that holds its rows. That saves a
 * round trip, and parses faster than separate rows. The fields' Drizzle decoders do not run, so
 * their JSON form must be their JavaScript form: a timestamp's is not.
 */
export function aggregateJsonRows<Subquery extends SQLWrapper>(
  fields: object,
  subquery: Subquery,
): SQL<Awaited<Subquery>> {
  const columnNames = sql.join(
    Object.keys(fields).map((name) => sql.identifier(name)),
    sql`, `,
  );
  return sql`(select coalesce(json_agg(result), '[]') from ${subquery} as result(${columnNames}))`;
}

import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as an ISO 8601 string in UTC, as in the contract. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

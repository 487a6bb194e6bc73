import { and, between, eq, sql } from 'drizzle-orm';
import type { LocalDate } from '@/domain/calendar';
import { isPending, type PlanItem } from '@/domain/plan/planItem';
import { callProvider, runInProviderTransaction } from '../connections/connections';
import type { ServerContext } from '../context';
import { exportedEntries } from '../db/schema/exports';
import type {
  CalendarAccess,
  CalendarEntry,
  CalendarProvider,
} from '../providers/calendarProvider';
import { ProviderError } from '../providers/providerRequest';
import { createRefusal } from './providerRefusal';

interface Calendar {
  userId: string;
  provider: CalendarProvider;
}

export interface ExportEntry extends CalendarEntry {
  isPlanned: boolean;
}

async function callCalendar<T>(
  context: ServerContext,
  { userId, provider }: Calendar,
  operation: (access: CalendarAccess) => Promise<T>,
): Promise<T> {
  try {
    return await callProvider(context, userId, provider, operation);
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    context.logger.warn({ provider: provider.id, reason: error.message }, 'Export failed');
    throw createRefusal(provider.id, error);
  }
}

function matchEntries({ userId, provider }: Calendar, athleteId: string, entryKey?: string) {
  return and(
    eq(exportedEntries.userId, userId),
    eq(exportedEntries.provider, provider.id),
    eq(exportedEntries.athleteId, athleteId),
    entryKey === undefined ? undefined : eq(exportedEntries.entryKey, entryKey),
  );
}

/** Locks the entry's row, and resolves to its `remoteId`. */
async function upsertEntryRow(
  { db }: ServerContext,
  { userId, provider }: Calendar,
  athleteId: string,
  { entryKey, date, isPlanned }: ExportEntry,
): Promise<string | null> {
  const [row] = await db
    .insert(exportedEntries)
    .values({ userId, provider: provider.id, athleteId, entryKey, date, isPlanned })
    .onConflictDoUpdate({
      target: [
        exportedEntries.userId,
        exportedEntries.provider,
        exportedEntries.athleteId,
        exportedEntries.entryKey,
      ],
      // Until a move is confirmed, the entry can be on either date. Removal skips past ones.
      set: { date: sql`greatest(${exportedEntries.date}, ${date})` },
    })
    .returning();
  return row!.remoteId;
}

/** A concurrent export waits for the lock on the entry's row, and then updates the entry. */
export function saveCalendarEntry(context: ServerContext, calendar: Calendar, entry: ExportEntry) {
  return callCalendar(context, calendar, async (access) => {
    const { athleteId } = access;
    // Committed before the request, because a failed request can still have created the entry.
    await runInProviderTransaction(context, (transaction) =>
      upsertEntryRow(transaction, calendar, athleteId, entry),
    );
    await runInProviderTransaction(context, async (transaction) => {
      const storedId = await upsertEntryRow(transaction, calendar, athleteId, entry);
      const remoteId = await calendar.provider.saveEntry(access, entry, storedId);
      const condition = matchEntries(calendar, athleteId, entry.entryKey);
      await transaction.db
        .update(exportedEntries)
        .set({ remoteId, date: entry.date })
        .where(condition);
    });
  });
}

/** Resolves to true if the calendar had the entry. If the provider fails, the row is restored. */
function removeCalendarEntry(
  context: ServerContext,
  calendar: Calendar,
  access: CalendarAccess,
  entryKey: string,
): Promise<boolean> {
  return runInProviderTransaction(context, async ({ db }) => {
    const condition = matchEntries(calendar, access.athleteId, entryKey);
    const [row] = await db.delete(exportedEntries).where(condition).returning();
    return row !== undefined && calendar.provider.deleteEntry(access, row, row.remoteId);
  });
}

/**
 * Removes the planned entries in a date range whose item is not in `items`, or has moved to an
 * earlier date and will not be sent again. Resolves to their count.
 */
export function removeObsoleteEntries(
  context: ServerContext,
  calendar: Calendar,
  { startDate, endDate, items }: { startDate: LocalDate; endDate: LocalDate; items: PlanItem[] },
): Promise<number> {
  return callCalendar(context, calendar, async (access) => {
    const rows = await context.db
      .select({ entryKey: exportedEntries.entryKey, date: exportedEntries.date })
      .from(exportedEntries)
      .where(
        and(
          matchEntries(calendar, access.athleteId),
          eq(exportedEntries.isPlanned, true),
          between(exportedEntries.date, startDate, endDate),
        ),
      );
    let removedCount = 0;
    for (const { entryKey, date } of rows) {
      const item = items.find(({ id }) => id === entryKey);
      if (item && item.date >= (isPending(item) ? startDate : date)) continue;
      if (await removeCalendarEntry(context, calendar, access, entryKey)) removedCount++;
    }
    return removedCount;
  });
}

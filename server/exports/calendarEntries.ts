import { and, between, eq, notInArray } from 'drizzle-orm';
import type { LocalDate } from '@/domain/calendar';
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

export interface Calendar {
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

/** The upsert locks the entry's row, so a concurrent export waits and then updates the entry. */
export function saveCalendarEntry(context: ServerContext, calendar: Calendar, entry: ExportEntry) {
  const { userId, provider } = calendar;
  const { entryKey, date, isPlanned } = entry;
  return callCalendar(context, calendar, (access) =>
    runInProviderTransaction(context, async ({ db }) => {
      const { athleteId } = access;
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
          set: { date },
        })
        .returning();
      const remoteId = await provider.saveEntry(access, entry, row!.remoteId);
      const condition = matchEntries(calendar, athleteId, entryKey);
      await db.update(exportedEntries).set({ remoteId }).where(condition);
    }),
  );
}

/** Removes the planned entries in a date range, except `itemIds`. Resolves to their count. */
export function removeObsoleteEntries(
  context: ServerContext,
  calendar: Calendar,
  { startDate, endDate, itemIds }: { startDate: LocalDate; endDate: LocalDate; itemIds: string[] },
): Promise<number> {
  const { db } = context;
  return callCalendar(context, calendar, async (access) => {
    const rows = await db
      .select()
      .from(exportedEntries)
      .where(
        and(
          matchEntries(calendar, access.athleteId),
          eq(exportedEntries.isPlanned, true),
          between(exportedEntries.date, startDate, endDate),
          notInArray(exportedEntries.entryKey, itemIds),
        ),
      );
    for (const { entryKey, remoteId } of rows) {
      await calendar.provider.deleteEntry(access, remoteId!);
      await db.delete(exportedEntries).where(matchEntries(calendar, access.athleteId, entryKey));
    }
    return rows.length;
  });
}

import { finishFitFile, startFitFile } from '@/domain/formats/fit/fitWriter';

export const STARTED_AT = '2027-01-05T06:00:00.000Z';

/** Seconds from the start, the FIT message name, and its fields. */
type TimedMessage = [number, string, object];

/** Writes an activity as a head unit does. A `start_time` is also in seconds from the start. */
export function createHeadUnitFile(messages: TimedMessage[], sport: string | null = 'cycling') {
  const writer = startFitFile('activity', 'head-unit', Date.parse(STARTED_AT));
  const startTimestamp = writer.time(Date.parse(STARTED_AT));
  const sessions: TimedMessage[] = sport ? [[0, 'session', { sport }]] : [];
  for (const [offsetSec, name, fields] of [...messages, ...sessions]) {
    writer.writeMessage(name, {
      ...fields,
      ...(name !== 'sport' && { timestamp: startTimestamp + offsetSec }),
      ...('start_time' in fields && { start_time: startTimestamp + fields.start_time }),
    });
  }
  return finishFitFile(writer);
}

/** Records from `startSec` up to, but not including, `endSec`. */
export function createRecords(
  startSec,
  endSec,
  fields = { power: 200 },
  intervalSec = 1,
): TimedMessage[] {
  const length = Math.ceil((endSec - startSec) / intervalSec);
  return Array.from({ length }, (_, index) => [startSec + index * intervalSec, 'record', fields]);
}

export function createTimerEvent(offsetSec: number, eventType: string): TimedMessage {
  return [offsetSec, 'event', { event: 'timer', event_type: eventType }];
}

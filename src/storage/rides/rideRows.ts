import type { z } from 'zod';
import { checkpointSchema } from '@/domain/player/checkpoint';
import {
  type RideSummary,
  rideSummarySchema,
  type Sample,
  syncFieldsSchema,
} from '@/domain/ride/ride';
import {
  convertToColumns,
  convertToSamples,
  sampleColumnsSchema,
} from '@/domain/ride/sampleColumns';
import type { rideDetails, rides, sampleBlocks } from '../sqlite/schema';
import type { RideEntry } from './rideRepository';

type RideRow = typeof rides.$inferSelect;
type DetailRow = typeof rideDetails.$inferSelect;
type BlockRow = Pick<typeof sampleBlocks.$inferSelect, 'startT' | 'sampleColumnsJson'>;

const overviewSchema = rideSummarySchema.omit({ laps: true, pauses: true });

function parseJson<T>(schema: z.ZodType<T>, json: string | null): T {
  return schema.parse(JSON.parse(json ?? 'null'));
}

export function decodeRideRow(row: RideRow): RideEntry {
  const { id: rideId, state } = row;
  if (state === 'discarded') return { rideId, kind: 'deleted' };
  try {
    if (state !== 'completed') {
      return {
        rideId,
        kind: 'unfinished',
        checkpoint: parseJson(checkpointSchema, row.checkpointJson),
      };
    }
    const overview = {
      ...parseJson(overviewSchema, row.overviewJson),
      ...syncFieldsSchema.parse(row),
    };
    return { rideId, kind: 'saved', overview };
  } catch {
    return { rideId, kind: 'corrupt' };
  }
}

/** Throws if `summary` is invalid, so that no unreadable row is written. */
export function encodeOverview(summary: RideSummary): string {
  return JSON.stringify(overviewSchema.parse(summary));
}

export function encodeSamples(samples: readonly Sample[]): string {
  return JSON.stringify(convertToColumns(samples));
}

function decodeSamples(sampleColumnsJson: string): Sample[] {
  return convertToSamples(parseJson(sampleColumnsSchema, sampleColumnsJson));
}

export function encodeDetailRow(summary: RideSummary, samples: readonly Sample[]): DetailRow {
  return {
    rideId: summary.id,
    lapsJson: JSON.stringify(summary.laps),
    pausesJson: JSON.stringify(summary.pauses),
    sampleColumnsJson: encodeSamples(samples),
  };
}

export function decodeDetailRow(row: DetailRow) {
  return {
    laps: parseJson(rideSummarySchema.shape.laps, row.lapsJson),
    pauses: parseJson(rideSummarySchema.shape.pauses, row.pausesJson),
    samples: decodeSamples(row.sampleColumnsJson),
  };
}

function decodeBlock({ sampleColumnsJson }: BlockRow): Sample[] {
  try {
    return decodeSamples(sampleColumnsJson);
  } catch {
    return [];
  }
}

/**
 * Joins `blocks`, ordered by `startT`, into at least `minCount` samples. The seconds of a corrupt
 * block have no readings, so that it does not cost the rest of the ride.
 */
export function decodeBlocks(blocks: readonly BlockRow[], minCount: number): Sample[] {
  const samples: Sample[] = [];
  const padSamples = (sampleCount: number) => {
    for (let t = samples.length; t < sampleCount; t += 1) {
      samples.push({ t, powerW: null, hr: null, cadence: null, speedMs: null, targetPowerW: null });
    }
  };
  for (const block of blocks) {
    padSamples(block.startT);
    for (const sample of decodeBlock(block)) samples.push({ ...sample, t: samples.length });
  }
  padSamples(minCount);
  return samples;
}

import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { eq } from 'drizzle-orm';
import { encodeFitActivity } from '@/domain/formats/fit/fitActivity';
import type { RideSummary } from '@/domain/ride/ride';
import { convertToSamples } from '@/domain/ride/sampleColumns';
import type { ServerContext } from '../context';
import { users } from '../db/schema/users';
import type { ActivityUpload } from '../providers/rideServiceClient';
import { getRideWithSamples } from '../rides/rideQueries';

dayjs.extend(utc);
dayjs.extend(timezone);

function describeLoad({ tss, npW, intensityFactor }: RideSummary): string {
  if (tss === null || npW === null || intensityFactor === null) return '';
  return `TSS ${Math.round(tss)} · NP ${Math.round(npW)} W · IF ${intensityFactor.toFixed(2)}`;
}

export async function buildActivityUpload(
  context: ServerContext,
  userId: string,
  rideId: string,
): Promise<ActivityUpload> {
  const { ride, samples } = await getRideWithSamples(context, userId, rideId);
  const [rider] = await context.db.select().from(users).where(eq(users.id, userId));
  // A file without positions has no other indication of its time zone.
  const utcOffsetSec = dayjs(ride.startedAt).tz(rider?.timeZone).utcOffset() * 60;
  return {
    externalId: `crankwise-${ride.id}`,
    name: ride.workoutName,
    description: describeLoad(ride),
    isIndoor: ride.source === 'app',
    fitFile: encodeFitActivity(ride, convertToSamples(samples), utcOffsetSec),
  };
}

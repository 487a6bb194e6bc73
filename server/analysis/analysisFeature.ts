import { eq } from 'drizzle-orm';
import { analysisEndpoints } from '@/domain/contract/analysis';
import { rides } from '../db/schema/rides';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';
import { requireRide } from '../rides/rideQueries';
import { composeAnalysis, selectAnalysedRide, storeRideSignals } from './analyses';

export const analysisFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(analysisEndpoints.getRideAnalysis, async (context, { rider, params }) => {
      const rows = await selectAnalysedRide(context, rider.id, eq(rides.id, params.rideId));
      return composeAnalysis(context, rider, requireRide(rows));
    }),
    implementEndpoint(analysisEndpoints.getLatestAnalysis, async (context, { rider }) => {
      const [row] = await selectAnalysedRide(context, rider.id);
      return row ? composeAnalysis(context, rider, row) : null;
    }),
  ],
  onRidesChanged: storeRideSignals,
};

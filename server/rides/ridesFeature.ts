import { rideEndpoints } from '@/domain/contract/rides';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';
import { deleteRide, rateRide, saveRide } from './rideChanges';
import { getBestPowersBefore, getRideWithSamples, listRides } from './rideQueries';

export const ridesFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(rideEndpoints.saveRide, (context, { rider, body }) =>
      saveRide(context, rider, body),
    ),
    implementEndpoint(rideEndpoints.listRides, (context, { rider, query }) =>
      listRides(context, rider.id, query),
    ),
    implementEndpoint(rideEndpoints.getRide, (context, { rider, params }) =>
      getRideWithSamples(context, rider.id, params.rideId),
    ),
    implementEndpoint(rideEndpoints.getBestPowers, async (context, { rider, query }) => ({
      bestPowersW: await getBestPowersBefore(
        context,
        rider.id,
        new Date(query.before).toISOString(),
      ),
    })),
    implementEndpoint(rideEndpoints.rateRide, (context, { rider, params, body }) =>
      rateRide(context, rider, params.rideId, body.effortRating),
    ),
    implementEndpoint(rideEndpoints.deleteRide, (context, { rider, params }) =>
      deleteRide(context, rider.id, params.rideId),
    ),
  ],
};

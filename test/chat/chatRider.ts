import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@/domain/contract/chat';
import { planEndpoints } from '@/domain/contract/plan';
import { parseAvailability } from '@test/plan/availabilityFixture';

export const askCoach = (rider, text, id = randomUUID()) =>
  rider.call(chatEndpoints.sendQuestion, { body: { id, text } });
export const listExchanges = (rider, query = {}) =>
  rider.call(chatEndpoints.listExchanges, { query });

export async function createPlannedRider(server, availability = '0 60 0 60 0 120 R120') {
  const rider = await server.signInSubscriber();
  await rider.call(planEndpoints.saveWeeklyHours, { body: { weeklyHours: 8 } });
  await rider.call(planEndpoints.saveAvailability, {
    body: { days: parseAvailability(availability) },
  });
  return rider;
}

import { EXPORT_PROVIDER_NAMES, type ExportProviderId } from '@/domain/contract/exports';
import { HttpError } from '../http/httpError';
import type { ProviderError } from '../providers/providerRequest';

const FORBIDDEN_MESSAGES: Record<ExportProviderId, string> = {
  intervals_icu:
    'intervals.icu does not let Crankwise change your calendar. In Settings, disconnect it, connect it again and allow calendar access.',
  training_peaks:
    'TrainingPeaks accepts workouts for future days only from Premium accounts. Send each workout on its day, or upgrade your TrainingPeaks account.',
};

/** Always has the code `refused`: a provider's 401 or 403 must not look like one of ours. */
export function createRefusal(providerId: ExportProviderId, { kind }: ProviderError): HttpError {
  const name = EXPORT_PROVIDER_NAMES[providerId];
  const messages: Record<typeof kind, string> = {
    disconnected: `${name} is not connected. Connect it, then export again.`,
    unauthorized: `${name} no longer accepts this connection. In Settings, disconnect it and connect it again.`,
    forbidden: FORBIDDEN_MESSAGES[providerId],
    rate_limited: `${name} is limiting how often workouts can be sent. Try again later.`,
    rejected: `${name} did not accept a workout. Save it as a file instead.`,
    unavailable: `${name} is not answering. Try again in a few minutes.`,
  };
  return new HttpError('refused', messages[kind]);
}

import type { CallEndpoint } from '@/api/httpClient';
import { describeRequestError, isTransientError, RequestError } from '@/api/requestError';
import { rideEndpoints, type AccountRideListItem } from '@/domain/contract/rides';
import { FileError } from '@/domain/formats/fileError';
import { createImportedRide } from '@/domain/formats/importedRide';
import { convertToColumns } from '@/domain/ride/sampleColumns';
import type { PickedFile } from '@/services/files/pickFiles';

export type ImportResult = { file: PickedFile } & (
  | { outcome: 'added' | 'replaced' | 'duplicate'; ride: AccountRideListItem }
  | { outcome: 'refused' | 'retryable'; message: string }
);

interface ImportContext {
  callEndpoint: CallEndpoint;
  generateId: () => string;
  ftpW: number;
  timeZone: string;
  isCancelled: () => boolean;
}

function describeFailure(file: PickedFile, error: unknown): ImportResult {
  if (error instanceof FileError) return { file, outcome: 'refused', message: error.message };
  if (error instanceof RequestError) {
    return {
      file,
      outcome: isTransientError(error) ? 'retryable' : 'refused',
      message: describeRequestError(error),
    };
  }
  return { file, outcome: 'refused', message: 'This file could not be opened. Choose it again.' };
}

async function importRideFile(
  file: PickedFile,
  { callEndpoint, generateId, ftpW, timeZone }: ImportContext,
): Promise<ImportResult> {
  const { parseRideFile } = await import('@/domain/formats/rideFile').catch((error: unknown) => {
    throw new RequestError('offline', `The FIT parser failed to load: ${String(error)}`);
  });
  const rideFile = await parseRideFile(await file.readBytes());
  const { header, samples } = createImportedRide(rideFile, { id: generateId(), ftpW, timeZone });
  const { outcome, ride, replacedManualEntryId } = await callEndpoint(rideEndpoints.saveRide, {
    body: { header, samples: convertToColumns(samples) },
  });
  if (replacedManualEntryId) return { file, outcome: 'replaced', ride };
  return { file, outcome: outcome === 'created' ? 'added' : 'duplicate', ride };
}

/**
 * Imports `files` one at a time, which bounds memory and lets the server detect duplicates among
 * them. After a transient failure, the remaining files are reported as retryable without a request.
 */
export async function importRideFiles(
  files: readonly PickedFile[],
  context: ImportContext,
  onResult: (result: ImportResult) => void,
) {
  let result: ImportResult | undefined;
  for (const file of files) {
    if (context.isCancelled()) return;
    result =
      result?.outcome === 'retryable'
        ? { ...result, file }
        : await importRideFile(file, context).catch((error: unknown) =>
            describeFailure(file, error),
          );
    onResult(result);
  }
}

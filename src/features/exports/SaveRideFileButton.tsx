import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { buildFileName } from '@/domain/formats/fileName';
import type { RideSummary, Sample } from '@/domain/ride/ride';
import { saveFile } from '@/services/files/saveFile';

interface SaveRideFileButtonProps {
  ride: RideSummary;
  samples: readonly Sample[];
}

async function saveRideFile({ ride, samples }: SaveRideFileButtonProps) {
  const { encodeFitActivity } = await import('@/domain/formats/fit/fitActivity');
  const utcOffsetSec = -60 * new Date(ride.startedAt).getTimezoneOffset();
  const fileName = buildFileName(`${ride.localDate} ${ride.workoutName}`, 'fit');
  await saveFile(fileName, encodeFitActivity(ride, samples, utcOffsetSec));
}

/** Needs no account or network. Renders nothing for a manual entry, which has no samples. */
export function SaveRideFileButton(props: SaveRideFileButtonProps) {
  const { mutate, isPending } = useMutation({
    mutationFn: saveRideFile,
    onError: () => showToast('The file could not be saved. Try again.', 'error'),
  });
  if (props.samples.length === 0) return null;
  return (
    <Button
      label="Export FIT file"
      icon={Download}
      isBusy={isPending}
      onPress={() => mutate(props)}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { MAX_WORKOUT_FILE_BYTES } from '@/domain/formats/fileLimits';
import { pickFiles } from '@/services/files/pickFiles';
import { useProfileStore } from '@/storage/profileStore';
import { buildImportPreview } from './importPreview';
import { useOwnWorkouts } from './ownWorkouts';
import { SaveWorkoutsButton } from './SaveWorkoutsButton';
import { ImportPreviewContent } from './ImportPreviewContent';

/** Resolves to null if the rider cancels the picker. */
async function pickWorkoutFiles() {
  const files = await pickFiles({ maxBytes: MAX_WORKOUT_FILE_BYTES });
  if (files.length === 0) return null;
  return buildImportPreview(files, {
    ftpW: useProfileStore.getState().ftpW,
    ownWorkouts: useOwnWorkouts.getState().workouts,
    generateId: randomUUID,
  });
}

function ImportSheet({ onClose }: { onClose: () => void }) {
  const {
    data: preview,
    mutate,
    isPending,
  } = useMutation({
    mutationFn: pickWorkoutFiles,
    onError: () => showToast('The files could not be opened. Try again.', 'error'),
  });
  const footer = preview?.workouts.length ? (
    <SaveWorkoutsButton workouts={preview.workouts} onSaved={onClose} />
  ) : (
    <Button
      label={preview ? 'Choose other files' : 'Choose files'}
      variant="accent"
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
  return (
    <Sheet title="Import workouts" onClose={onClose} footer={footer}>
      {preview ? (
        <ImportPreviewContent {...preview} />
      ) : (
        <Text tone="secondary">
          Add ZWO, MRC or ERG files from Zwift, TrainingPeaks or your coach. You see each workout
          before it is saved on this device.
        </Text>
      )}
    </Sheet>
  );
}

export function ImportWorkoutsButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Import workouts" icon={Plus} onPress={() => setIsOpen(true)} />
      {isOpen && <ImportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

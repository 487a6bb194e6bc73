import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Flex';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import type { WorkoutFileFormat } from '@/domain/contract/exports';
import { useServices } from '@/services/services';
import { saveAsFile, type ExportSubject } from './exportRequests';

const FORMAT_INSTRUCTIONS: Record<WorkoutFileFormat, string> = {
  fit: 'For Garmin watches and head units. Connect yours by USB and copy the file to Garmin/NewFiles.',
  zwo: 'For Zwift. Copy the file to the numbered folder in Documents/Zwift/Workouts.',
  mrc: 'For TrainerRoad, GoldenCheetah and others: import it there. Targets are percentages of FTP.',
  erg: 'For trainer software that needs watts: import it there. Targets are set for your current FTP.',
};
const FORMAT_OPTIONS = (Object.keys(FORMAT_INSTRUCTIONS) as WorkoutFileFormat[]).map((value) => ({
  value,
  label: value.toUpperCase(),
}));
const ACTION_NAME = Platform.select({ web: 'Download', default: 'Save or share' });

export function FileSection({ subject }: { subject: ExportSubject }) {
  const { api } = useServices();
  const [format, setFormat] = useState<WorkoutFileFormat>('fit');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => saveAsFile(api, format, subject),
  });
  return (
    <Column gap="sm">
      <Text variant="overline" headingLevel={3}>
        Save as a file
      </Text>
      <ChoiceGroup
        label="File format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <Text variant="detail">{FORMAT_INSTRUCTIONS[format]}</Text>
      <RequestErrorNotice error={error} />
      <Button
        label={`${ACTION_NAME} ${format.toUpperCase()} ${'workout' in subject ? 'file' : 'files (ZIP)'}`}
        icon={Download}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </Column>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { NumberField, useNumberInput } from '@/components/ui/NumberField';
import type { LocalDate } from '@/domain/calendar';
import { ftpSchema } from '@/domain/profile';
import { formatCount } from '@/domain/units';
import { formatRideLoad, formatDayLabel } from '@/features/plan/planText';
import { useToday } from '@/services/useToday';
import { editProfile, useProfileStore } from '@/storage/profileStore';
import type { ImportResult } from './importRideFiles';
import { useRideImport } from './useRideImport';

const OUTCOME_ICONS = {
  added: { icon: CircleCheck, tone: 'success' },
  replaced: { icon: CircleCheck, tone: 'success' },
  duplicate: { icon: Copy, tone: 'secondary' },
  refused: { icon: CircleAlert, tone: 'danger' },
  retryable: { icon: CloudOff, tone: 'warning' },
} as const;

function describeResult(result: ImportResult, today: LocalDate): string {
  if ('message' in result) return result.message;
  const { ride, outcome } = result;
  const dateText = formatDayLabel(ride.localDate, today);
  if (outcome === 'duplicate') {
    return `Already in your account as “${ride.workoutName}” on ${dateText}`;
  }
  const actionText = outcome === 'added' ? 'Added' : 'Replaced the ride you entered by hand';
  return `${actionText} · ${dateText} · ${formatRideLoad({ ...ride, tss: ride.tss ?? 0 })}`;
}

function ResultRow({ result }: { result: ImportResult }) {
  const today = useToday();
  return (
    <Row accessible gap="md" testID="import-result">
      <Icon {...OUTCOME_ICONS[result.outcome]} />
      <Column fill>
        <Text variant="label" numberOfLines={1}>
          {result.file.name}
        </Text>
        <Text variant="detail">{describeResult(result, today)}</Text>
      </Column>
    </Row>
  );
}

export function FileImportCard() {
  const { results, fileCount, isImporting, canRetry, chooseFiles, retryFiles } = useRideImport();
  const ftpInput = useNumberInput(
    ftpSchema,
    useProfileStore((profile) => profile.ftpW),
  );

  // A press on a button does not end editing on a phone, so the typed FTP is committed here.
  function startImport() {
    const ftpW = ftpInput.validate();
    if (ftpW === undefined) return;
    if (ftpInput.isEdited) editProfile({ ftpW });
    chooseFiles();
  }

  return (
    <Card title="From your bike computer">
      <Text variant="detail">
        Choose one FIT file or many, also as .fit.gz or .zip. Rides that you already have are
        skipped.
      </Text>
      <NumberField
        label="Your FTP"
        unit="W"
        hint="Imported rides are scored against it."
        input={ftpInput}
        onCommit={(ftpW) => editProfile({ ftpW })}
      />
      <Button
        label="Choose files"
        icon={FileUp}
        variant="accent"
        isBusy={isImporting}
        onPress={startImport}
      />
      {fileCount > 0 && (
        <Column gap="xs">
          <ProgressBar label="Import progress" fraction={results.length / fileCount} />
          <Text variant="caption" role="status">
            {results.length} of {formatCount(fileCount, 'file')} checked
          </Text>
        </Column>
      )}
      {canRetry && <Button label="Retry unsent files" onPress={retryFiles} />}
      {results.map((result, index) => (
        <ResultRow key={index} result={result} />
      ))}
    </Card>
  );
}

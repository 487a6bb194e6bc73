import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { Button } from '@/components/ui/Button';
import { useNumberInput } from '@/components/ui/NumberField';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { TwoColumns } from '@/components/ui/TwoColumns';
import type { RideProgram } from '@/domain/player/rideProgram';
import { ftpSchema } from '@/domain/profile';
import { MissingWorkoutView } from '@/features/library/MissingWorkoutView';
import { editProfile, useProfileStore } from '@/storage/profileStore';
import { InterruptedRideBanner } from './controller/InterruptedRideBanner';
import { useRideController } from './controller/useRideController';
import { getPlayerSettings } from './playerSettingsStore';
import { DevicesCard } from './preRide/DevicesCard';
import { FtpCard } from './preRide/FtpCard';
import { ProgramCard } from './preRide/ProgramCard';
import { useRideProgram } from './preRide/useRideProgram';

const TITLE = 'Pre-ride check';

function PreRideForm({
  program,
  extraEnduranceSec,
}: {
  program: RideProgram;
  extraEnduranceSec: number;
}) {
  const controller = useRideController();
  const ftpInput = useNumberInput(
    ftpSchema,
    useProfileStore((profile) => profile.ftpW),
  );

  function startRide() {
    const ftpW = ftpInput.validate();
    // The field and its error may be scrolled out of view.
    if (ftpW === undefined) return showToast('Check your FTP before you start.', 'warning');
    if (ftpInput.isEdited) editProfile({ ftpW });
    controller.startRide({ program, ftpW, isPowerMatching: getPlayerSettings().isPowerMatching });
    router.replace('/ride/player');
  }

  return (
    <Screen
      title={TITLE}
      subtitle={program.name}
      backHref="/"
      maxWidth="wide"
      footer={
        <Button
          label="Start"
          icon={Play}
          variant="accent"
          testID="start-button"
          // A browser has no ride storage in an insecure context; `AdapterNotice` explains it.
          disabled={globalThis.isSecureContext === false}
          onPress={startRide}
        />
      }
    >
      <InterruptedRideBanner />
      <ProgramCard program={program} extraEnduranceSec={extraEnduranceSec} ftpW={ftpInput.value} />
      <TwoColumns first={<FtpCard input={ftpInput} />} second={<DevicesCard />} />
    </Screen>
  );
}

export function PreRideCheckScreen() {
  const { program, extraEnduranceSec, isLoading } = useRideProgram();
  if (program) return <PreRideForm program={program} extraEnduranceSec={extraEnduranceSec} />;
  return (
    <Screen title={TITLE} backHref="/">
      <MissingWorkoutView isLoading={isLoading} />
    </Screen>
  );
}

import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatClockTime } from '@/domain/units';
import { DevicePairing } from '@/features/devices/DevicePairing';
import { useRideController, useRideState } from '../controller/useRideController';
import { CountdownSwitches } from '../countdown/CountdownSettings';
import { SHORTCUTS } from '../input/shortcuts';
import { HAS_KEYBOARD_SHORTCUTS } from '../input/useKeyboardShortcuts';

interface SheetProps {
  onClose: () => void;
}

export function EndRideSheet({ onClose }: SheetProps) {
  const { finishRide } = useRideController();
  const isRampTest = useRideState(({ mode }) => mode === 'ramp_test');
  return (
    <Sheet
      title="End this ride?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="End and review"
            variant="accent"
            testID="end-ride-button"
            onPress={finishRide}
          />
          <Button label="Keep riding" onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">
        {isRampTest
          ? 'Your new FTP is worked out from your best minute so far.'
          : 'You can save what you have ridden, or discard it, on the next screen.'}
      </Text>
    </Sheet>
  );
}

export function DevicesSheet({ onClose }: SheetProps) {
  return (
    <Sheet title="Devices" onClose={onClose}>
      <DevicePairing />
    </Sheet>
  );
}

function ShortcutList() {
  return (
    <Column gap="xs">
      <Text variant="overline" headingLevel={3}>
        Keyboard
      </Text>
      {SHORTCUTS.map(({ action, description, keyLabel }) => (
        <Row key={action} justify="space-between">
          <Text variant="detail">{description}</Text>
          <Text variant="label">{keyLabel}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function OptionsSheet({
  onClose,
  onOpenDevices,
}: SheetProps & { onOpenDevices: () => void }) {
  const { extendLastSegment } = useRideController();
  const canExtend = useRideState((state) => state.canExtend);
  const lastSegmentSec = useRideState(({ segments }) => segments.at(-1)!.durationSec);
  return (
    <Sheet title="Ride options" onClose={onClose}>
      <MenuRow
        icon={Bluetooth}
        title="Devices"
        detail="Pair without stopping."
        onPress={onOpenDevices}
      />
      {canExtend && (
        <MenuRow
          icon={ClockPlus}
          title="Add 5 minutes"
          detail={`The last segment is ${formatClockTime(lastSegmentSec)} long.`}
          trailing={<Icon icon={Plus} tone="accent" />}
          onPress={extendLastSegment}
        />
      )}
      <CountdownSwitches />
      {HAS_KEYBOARD_SHORTCUTS && <ShortcutList />}
    </Sheet>
  );
}

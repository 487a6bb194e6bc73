import type { DeviceState } from '@/bluetooth/deviceManager';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DevicePairing } from '@/features/devices/DevicePairing';
import { useDeviceState } from '@/features/devices/useDeviceManager';
import { updatePlayerSettings, usePlayerSettings } from '../playerSettingsStore';

function hasTrainerAndMeter({ devices }: DeviceState): boolean {
  return ['trainer', 'power'].every((deviceType) =>
    devices.some(({ type }) => type === deviceType),
  );
}

export function DevicesCard() {
  const isTrainerMissing = useDeviceState(({ ergStatus }) => ergStatus === 'no_trainer');
  const canMatchPower = useDeviceState(hasTrainerAndMeter);
  const isPowerMatching = usePlayerSettings((settings) => settings.isPowerMatching);
  return (
    <Card title="Devices">
      {isTrainerMissing && (
        <Notice
          severity="warning"
          title="No trainer: targets only, no ERG"
          message="Connect one, or use your gears."
        />
      )}
      <DevicePairing />
      {canMatchPower && (
        <SwitchRow
          title="Match my power meter"
          detail="ERG adjusts the trainer until your meter reads the target."
          value={isPowerMatching}
          onChange={(value) => updatePlayerSettings({ isPowerMatching: value })}
        />
      )}
    </Card>
  );
}

import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { updatePlayerSettings, usePlayerSettings } from '../playerSettingsStore';

export function CountdownSwitches() {
  const { isSoundEnabled, isVibrationEnabled } = usePlayerSettings();
  return (
    <>
      <SwitchRow
        icon={Volume2}
        title="Countdown sound"
        detail="Beeps before each segment, over your music."
        value={isSoundEnabled}
        onChange={(value) => updatePlayerSettings({ isSoundEnabled: value })}
      />
      <SwitchRow
        icon={Vibrate}
        title="Countdown vibration"
        detail="On devices that can vibrate."
        value={isVibrationEnabled}
        onChange={(value) => updatePlayerSettings({ isVibrationEnabled: value })}
      />
    </>
  );
}

export function CountdownCard() {
  return (
    <Card title="While riding">
      <CountdownSwitches />
    </Card>
  );
}

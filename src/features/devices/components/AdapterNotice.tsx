import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { AdapterState } from '@/bluetooth/bleClient';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/services/services';
import type { Advice } from '../deviceText';
import { useDeviceState } from '../useDeviceManager';

type AdapterText = Partial<Record<AdapterState, Advice>>;

const PHONE_TEXT: AdapterText = {
  off: {
    title: 'Bluetooth is off',
    advice: 'Turn on Bluetooth to connect your trainer and sensors.',
  },
  unauthorized: {
    title: 'Crankwise needs Bluetooth permission',
    advice:
      'It uses Bluetooth only to find your trainer and sensors and talk to them. Allow it in settings. Until then you can ride with targets only.',
  },
  location_off: {
    title: 'Location is off',
    advice:
      'This version of Android only finds Bluetooth devices while Location is on. Crankwise never reads where you are.',
  },
  unsupported: {
    title: 'This device has no Bluetooth Low Energy',
    advice: 'You can still ride every workout with targets only.',
  },
};

/** Outside a secure context, a browser withholds its storage as well as Bluetooth. */
const INSECURE_CONTEXT_TEXT: Advice = {
  title: 'Riding needs a secure address',
  advice:
    'On a plain http:// address your browser can’t use Bluetooth or record rides. Open Crankwise at its https:// address.',
};

const BROWSER_TEXT: AdapterText = {
  ...PHONE_TEXT,
  unauthorized: {
    title: 'Crankwise needs Bluetooth permission',
    advice:
      'Allow Bluetooth devices in this site’s settings, beside the address bar, and allow your browser to use Bluetooth in the system’s privacy settings. Then try again.',
  },
  unsupported: {
    title: 'This browser can’t use Bluetooth',
    advice:
      'To control a trainer, use Chrome or Edge on a computer or on Android, or the Crankwise app. Here you can ride with targets only.',
  },
};

function getBrowserText(adapterState: AdapterState): Advice | undefined {
  return window.isSecureContext ? BROWSER_TEXT[adapterState] : INSECURE_CONTEXT_TEXT;
}

/** Explains why Bluetooth is unavailable; renders nothing while it is available. */
export function AdapterNotice() {
  const { discovery, openSettings } = useServices().bleClient;
  const adapterState = useDeviceState((state) => state.adapterState);
  const text = discovery.kind === 'scan' ? PHONE_TEXT[adapterState] : getBrowserText(adapterState);
  if (!text) return null;

  const reportFailure = () =>
    showToast('Couldn’t open settings. Open them from your home screen.', 'error');
  return (
    <Notice severity="warning" icon={BluetoothOff} title={text.title} message={text.advice}>
      {openSettings && adapterState !== 'unsupported' && (
        <Button
          label="Open settings"
          isCompact
          onPress={() => void openSettings(adapterState).catch(reportFailure)}
        />
      )}
    </Notice>
  );
}

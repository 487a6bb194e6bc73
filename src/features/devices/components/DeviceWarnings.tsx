import { Notice } from '@/components/ui/Notice';
import { listDeviceWarnings } from '../deviceHealth';
import { useDeviceState } from '../useDeviceManager';

export function DeviceWarnings() {
  const devices = useDeviceState((state) => state.devices);
  const ergStatus = useDeviceState((state) => state.ergStatus);
  return listDeviceWarnings({ devices, ergStatus }).map(({ title, advice }, index) => (
    <Notice key={index} severity="warning" title={title} message={advice} />
  ));
}

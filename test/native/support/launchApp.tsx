import { act, renderRouter } from 'expo-router/testing-library';
import { PermissionsAndroid } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createApi } from '@/api/api';
import { createBleClient } from '@/bluetooth/clients/createBleClient';
import { openBrowserSession } from '@/services/browserSession';
import { createCheckoutBilling } from '@/services/checkoutBilling';
import { ServicesContext } from '@/services/services';
import { AppearanceProvider } from '@/theme/AppearanceProvider';
import { createFakeEquipment } from '@test/bluetooth/fakeEquipment';
import { createFakeNativeManager } from '@test/bluetooth/fakeNativeManager';
import { createFakeClock } from '@test/fakeClock';
import { testServer } from './testServer';

/** Renders src/app with the production services, on a fake clock and fake peripherals. */
export async function launchApp(
  initialUrl = '/',
  api = createApi(`${testServer.url}/api`, testServer.fetch),
) {
  const clock = createFakeClock(testServer.epochMs);
  const { rider, trainer, peripherals } = createFakeEquipment(clock);
  BleManager.mockReturnValue(createFakeNativeManager(clock, Object.values(peripherals)));
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);

  const billing = createCheckoutBilling({
    callEndpoint: api.callEndpoint,
    openBrowserSession,
    returnUrl: 'crankwise://coach',
  });
  const services = { api, billing, bleClient: createBleClient(), clock };

  const { unmount } = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <AppearanceProvider>{children}</AppearanceProvider>
      </ServicesContext>
    ),
  });
  const advanceTime = (durationSec) => act(() => clock.advance(durationSec * 1000));
  await advanceTime(0);
  return { rider, trainer, advanceTime, unmount };
}

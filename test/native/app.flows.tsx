import { act, screen, waitFor } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Appearance, DeviceEventEmitter } from 'react-native';
import { createConfiguredApi } from '@/services/configuredApi';
import { useProfileStore } from '@/storage/profileStore';
import { HILL_REPEATS_ZWO } from '@test/formats/workoutTexts';
import { createAthlete, grantConsent } from './support/account';
import { setPickedFile } from './support/files';
import { launchApp } from './support/launchApp';
import { findLabel, findTestId, findText, pressElement, sendEvent } from './support/queries';

describe('library', () => {
  it('filters by a screen reader action and by name', async () => {
    await launchApp();
    await findText(/666/);
    const thumb = await findLabel('Longest duration');
    expect(thumb).toHaveProp('accessibilityRole', 'adjustable');
    await act(async () =>
      thumb.props.onAccessibilityAction({ nativeEvent: { actionName: 'decrement' } }),
    );
    expect(thumb).toHaveAccessibilityValue({ text: '105 minutes' });

    await sendEvent(findLabel(/^Search/), 'changeText', 'no such workout');
    await pressElement(findText('Reset filters'));
    expect(await findText(/666/)).toBeVisible();
  });

  it('imports a ZWO file from the document picker', async () => {
    await launchApp();
    setPickedFile('hills.zwo', `\uFEFF${HILL_REPEATS_ZWO}`);
    await pressElement(findLabel('Import workouts'));
    await pressElement(findText('Choose files'));
    await pressElement(findText('Add to library'));
    await findTestId('ride-button');
    expect(await findText('Hills & Valleys')).toBeVisible();
  });
});

describe('settings', () => {
  it('saves a number when the keyboard hides or the field unmounts without a blur', async () => {
    await launchApp('/settings');
    await sendEvent(findLabel('FTP'), 'changeText', '275');
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide'));
    await sendEvent(findLabel('Weight'), 'changeText', '72,5');
    await pressElement(findText('Imperial'));
    expect(useProfileStore.getState()).toMatchObject({ ftpW: 275, weightKg: 72.5 });
    expect(await findLabel('Weight')).toHaveDisplayValue('159.8');
  });

  it('passes the theme to the system', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await launchApp('/settings');
    await pressElement(findText('Dark'));
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
    await pressElement(findText('System'));
    expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  });

  it('says why a build without a server address cannot sign in', async () => {
    await launchApp('/settings', createConfiguredApi(undefined));
    await pressElement(findText('Connect with Strava'));
    expect(await findText(/built without a server address/)).toBeVisible();
    await pressElement(findLabel('Close'));
  });

  it('estimates an FTP in the sheet of the pre-ride check', async () => {
    await launchApp('/ride/check?workoutId=sweet-spot-3x12-60');
    await pressElement(findText('Not sure?'));
    await sendEvent(findLabel('Weight'), 'changeText', '72,5');
    await pressElement(findText(/Training regularly/));
    expect(await findTestId('ftp-input')).toHaveDisplayValue('220');
  });
});

it('pairs a sensor on the Devices tab and shows its readings', async () => {
  const { rider, advanceTime } = await launchApp('/devices');
  rider.scriptPower([215]);
  await pressElement(findTestId('pair-device-button'));
  await advanceTime(3);
  await pressElement(findText('Simulated Power Meter'));
  await advanceTime(3);
  await advanceTime(5);
  expect(await findTestId('live-powerW')).toHaveTextContent(/215/);
});

describe('deep links', () => {
  it('leads from an unknown route to the library', async () => {
    await launchApp('/no/such/route');
    await pressElement(findText('Go to the Library'));
    expect(await findTestId('workout-row')).toBeVisible();
  });

  it('completes a sign-in whose return link starts the app again', async () => {
    const athleteId = await createAthlete();
    openAuthSessionAsync.mockReturnValueOnce(new Promise(() => {}));
    const { unmount } = await launchApp('/settings');
    await pressElement(findText('Connect with Strava'));
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    unmount();

    const returnUrl = await grantConsent(openAuthSessionAsync.mock.lastCall[0], athleteId);
    expect(returnUrl).toMatch(/^crankwise:\/\/auth\/callback\?/);
    await launchApp(returnUrl.replace('crankwise:/', ''));
    await findText('Sign out');
    expect(screen).toHavePathname('/settings');
  });
});

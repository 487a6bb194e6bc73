import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { parseRideFile } from '@/domain/formats/rideFile';
import { findSharedFile } from './support/files';
import { launchApp } from './support/launchApp';
import {
  findLabel,
  findTestId,
  findText,
  countModals,
  pressElement,
  requestModalClose,
  sendEvent,
  waitForRemoval,
} from './support/queries';

async function startRide() {
  const app = await launchApp('/workout/sweet-spot-3x12-60');
  await pressElement(findTestId('ride-button'));
  await sendEvent(findTestId('ftp-input'), 'changeText', '250');
  await pressElement(findTestId('pair-device-button'));
  await app.advanceTime(3);
  await pressElement(findText(app.trainer.name));
  await app.advanceTime(3);
  await findText('Connected');
  await pressElement(findTestId('start-button'));
  await findTestId('pause-button');
  return app;
}

it('rides a workout in ERG, saves it, shares its FIT file and deletes it', async () => {
  const { rider, trainer, advanceTime } = await startRide();
  expect(BackgroundService.start).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  rider.scriptPower([200]);
  await advanceTime(60);
  expect(await findTestId('power-value')).toHaveTextContent('200');
  expect(await findTestId('elapsed-time-value')).toHaveTextContent('1:00');
  const targetPowerW = trainer.writes.findLast((write) => write.targetPowerW).targetPowerW;
  expect(await findTestId('target-power-value')).toHaveTextContent(String(targetPowerW));
  expect((await findTestId('profile-chart')).findAllByType('skPath').length).toBeGreaterThan(0);

  await pressElement(findLabel('End ride'));
  await pressElement(findTestId('end-ride-button'));
  expect(await findTestId('summary-duration')).toHaveTextContent('1:00');
  await pressElement(findText('Save'));
  expect(await findTestId('week-totals')).toHaveTextContent(/^1 ride · 1 min/);

  await pressElement(findTestId('ride-row'));
  await pressElement(findText('Export FIT file'));
  const { samples } = await parseRideFile((await findSharedFile()).bytesSync());
  expect(samples.at(-1).powerW).toBe(200);

  await pressElement(findLabel('Delete ride'));
  await pressElement(findText('Delete'));
  expect(await findText('No rides yet')).toBeVisible();
});

it('asks before the back button ends a ride, and before discarding it', async () => {
  const { advanceTime } = await startRide();
  await advanceTime(10);
  await act(async () => router.back());
  await findText('End this ride?');
  await requestModalClose();
  await waitForRemoval('End this ride?');
  expect(screen).toHavePathname('/ride/player');

  await act(async () => router.back());
  await pressElement(findTestId('end-ride-button'));
  await pressElement(findText('Discard'));
  await pressElement(findText('Discard ride'));
  expect(await findTestId('workout-row')).toBeVisible();
});

it('opens a sheet after a sheet and within a sheet, and closes both with the ride', async () => {
  const { trainer, advanceTime } = await startRide();
  await advanceTime(10);
  await pressElement(findLabel('Ride options'));
  await pressElement(findText('Pair without stopping.'));
  await pressElement(findText(trainer.name));
  await findText('Forget device');

  for (let button; (button = screen.queryByTestId('skip-button')); await advanceTime(1))
    await pressElement(button);
  await findText('Ride complete');
  expect(countModals()).toBe(0);
});

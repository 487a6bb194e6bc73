import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useLeaveGuard } from '@/components/navigation/useLeaveGuard';
import { showToast } from '@/components/ui/toast';
import { useDeviceState } from '@/features/devices/useDeviceManager';
import { ProfileChart } from './chart/ProfileChart';
import { ConditionBanner } from './components/ConditionBanner';
import { LiveMetrics } from './components/LiveMetrics';
import { PlayerActions, PlayerTitle } from './components/PlayerHeader';
import { DevicesSheet, EndRideSheet, OptionsSheet } from './components/PlayerSheets';
import { RideControls } from './components/RideControls';
import { RideTotals } from './components/RideTotals';
import { SegmentCard } from './components/SegmentCard';
import { useRideController, useRideState } from './controller/useRideController';
import { useCountdownCues } from './countdown/useCountdownCues';
import { changeIntensity, toggleErg, togglePause } from './input/rideCommands';
import { useKeyboardShortcuts } from './input/useKeyboardShortcuts';
import { PlayerArrangement } from './layout/PlayerArrangement';
import { PlayerFrame } from './layout/PlayerFrame';
import { getPlayerSettings, updatePlayerSettings } from './playerSettingsStore';
import { selectRideCondition } from './rideCondition';
import { useRideToasts } from './useRideToasts';
import { useScreenWakeLock } from './useScreenWakeLock';

function toggleSound() {
  const isSoundEnabled = !getPlayerSettings().isSoundEnabled;
  updatePlayerSettings({ isSoundEnabled });
  showToast(isSoundEnabled ? 'Countdown sound on' : 'Countdown sound off');
}

function ActivePlayer() {
  const controller = useRideController();
  const [sheetName, setSheetName] = useState<'end' | 'devices' | 'options' | null>(null);
  const [isZoomed, setIsZoomed] = useState(true);
  const ergStatus = useDeviceState((state) => state.ergStatus);
  const condition = useRideState((ride) => selectRideCondition(ride, ergStatus));

  const closeSheet = () => setSheetName(null);
  const confirmEnd = () => setSheetName('end');
  const openDevices = () => setSheetName('devices');
  const openOptions = () => setSheetName('options');
  const swapCharts = () => setIsZoomed(!isZoomed);

  useScreenWakeLock();
  useCountdownCues();
  useRideToasts();
  useLeaveGuard(true, confirmEnd);
  useKeyboardShortcuts({
    togglePause: () => togglePause(controller),
    increaseIntensity: () => changeIntensity(controller, 1),
    decreaseIntensity: () => changeIntensity(controller, -1),
    skipSegment: controller.skipSegment,
    stepBack: controller.stepBack,
    toggleErg: () => toggleErg(controller),
    swapCharts,
    toggleSound,
    openOptions,
  });

  return (
    <PlayerFrame>
      <PlayerArrangement
        title={<PlayerTitle onEnd={confirmEnd} onOpenDevices={openDevices} />}
        actions={<PlayerActions onOpenOptions={openOptions} />}
        banner={condition && <ConditionBanner condition={condition} onOpenDevices={openDevices} />}
        metrics={<LiveMetrics />}
        totals={<RideTotals />}
        chart={
          <SegmentCard>
            <ProfileChart isZoomed={isZoomed} onSwap={swapCharts} />
          </SegmentCard>
        }
        controls={<RideControls />}
      />
      {sheetName === 'end' && <EndRideSheet onClose={closeSheet} />}
      {sheetName === 'devices' && <DevicesSheet onClose={closeSheet} />}
      {sheetName === 'options' && <OptionsSheet onClose={closeSheet} onOpenDevices={openDevices} />}
    </PlayerFrame>
  );
}

export function PlayerScreen() {
  const status = useRideState((state) => state.status);
  if (status === 'idle') return <Redirect href="/" />;
  if (status === 'finished') return <Redirect href="/ride/summary" />;
  return <ActivePlayer />;
}

import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServerControls } from './simulator/ServerControls';
import type { Simulator } from './simulator/simulator';
import { SimulatorPanel } from './simulator/SimulatorPanel';

/** Places the simulator panel below the app. */
export function DevFrame({ simulator, children }: PropsWithChildren<{ simulator: Simulator }>) {
  return (
    <SafeAreaProvider>
      {children}
      <SimulatorPanel simulator={simulator}>
        <ServerControls />
      </SimulatorPanel>
    </SafeAreaProvider>
  );
}

import { useStore } from 'zustand';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PowerScriptField } from './PowerScriptField';
import { METER_OFFSET_W, type Simulator } from './simulator';
import { SimulatorSection } from './SimulatorSection';

const CLOCK_OPTIONS = [1, 10, 60].map((value) => ({ value, label: `×${value}` }));

const CADENCE_OPTIONS = [
  { value: 90, label: 'Pedalling' },
  { value: 35, label: 'Stalling' },
  { value: 0, label: 'Stopped' },
];

const FAULT_OPTIONS = [
  { value: 'none', label: 'Works' },
  { value: 'refuses_control', label: 'Refused' },
  { value: 'never_responds', label: 'Silent' },
  { value: 'ignores_targets', label: 'Ignored' },
] as const;

const ADAPTER_OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'unauthorized', label: 'Permission denied' },
] as const;

export function SimulatorControls({ simulator: { store, equipment } }: { simulator: Simulator }) {
  const settings = useStore(store);

  function setInRange(deviceId: string, isInRange: boolean) {
    const otherIds = settings.outOfRangeIds.filter((id) => id !== deviceId);
    store.setState({ outOfRangeIds: isInRange ? otherIds : [...otherIds, deviceId] });
  }

  return (
    <>
      <SimulatorSection title="Clock speed">
        <ChoiceGroup
          label="Clock speed"
          options={CLOCK_OPTIONS}
          value={settings.clockSpeed}
          onChange={(clockSpeed) => store.setState({ clockSpeed })}
        />
      </SimulatorSection>
      <SimulatorSection title="Rider">
        <ChoiceGroup
          label="Rider"
          options={CADENCE_OPTIONS}
          value={settings.cadence}
          onChange={(cadence) => store.setState({ cadence })}
        />
        <PowerScriptField
          initialPowersW={settings.powerScriptW}
          onChange={(powerScriptW) => store.setState({ powerScriptW })}
        />
      </SimulatorSection>
      <SimulatorSection title="Bluetooth">
        <ChoiceGroup
          label="Bluetooth"
          options={ADAPTER_OPTIONS}
          value={settings.adapterState}
          onChange={(adapterState) => store.setState({ adapterState })}
        />
      </SimulatorSection>
      <SimulatorSection title="In range">
        {Object.values(equipment.peripherals).map(({ id, name }) => (
          <SwitchRow
            key={id}
            title={name}
            value={!settings.outOfRangeIds.includes(id)}
            onChange={(isInRange) => setInRange(id, isInRange)}
          />
        ))}
      </SimulatorSection>
      <SimulatorSection title="Trainer control">
        <ChoiceGroup
          label="Trainer control"
          options={FAULT_OPTIONS}
          value={settings.trainerFault}
          onChange={(trainerFault) => store.setState({ trainerFault })}
        />
        <SwitchRow
          title={`Power meter reads ${METER_OFFSET_W} W high`}
          value={settings.hasMeterOffset}
          onChange={(hasMeterOffset) => store.setState({ hasMeterOffset })}
        />
      </SimulatorSection>
    </>
  );
}

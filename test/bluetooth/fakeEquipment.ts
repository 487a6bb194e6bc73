import type { Clock } from '@/domain/clock';
import type { DeviceType } from '@/domain/player/sensorReading';
import type { FakePeripheral } from './fakePeripheral';
import { FakeCadenceSensor, FakeHeartRateStrap, FakePowerMeter } from './fakeSensors';
import { FakeTrainer } from './fakeTrainer';
import { SimulatedRider } from './simulatedRider';
import type { TrainerQuirks } from './trainerQuirks';

export type FakeEquipment = ReturnType<typeof createFakeEquipment>;

/** A pedalling rider and one peripheral of each type. A peripheral's id is its `DeviceType`. */
export function createFakeEquipment(clock: Clock, trainerQuirks?: Partial<TrainerQuirks>) {
  const rider = new SimulatedRider(clock);
  const trainer = new FakeTrainer(clock, rider, trainerQuirks);
  const powerMeter = new FakePowerMeter(clock, rider);
  const heartRateStrap = new FakeHeartRateStrap(clock, rider);
  const cadenceSensor = new FakeCadenceSensor(clock, rider);
  const peripherals: Record<DeviceType, FakePeripheral> = {
    trainer,
    power: powerMeter,
    hr: heartRateStrap,
    cadence: cadenceSensor,
  };
  return { rider, trainer, powerMeter, heartRateStrap, cadenceSensor, peripherals };
}

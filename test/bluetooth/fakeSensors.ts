import type { Clock } from '@/domain/clock';
import { FakePeripheral, type PeripheralOptions } from './fakePeripheral';
import { encodeCscMeasurement, encodeHeartRate, encodePowerMeasurement } from './frames';
import type { SimulatedRider } from './simulatedRider';

abstract class FakeSensor extends FakePeripheral {
  constructor(
    clock: Clock,
    protected readonly rider: SimulatedRider,
    options: PeripheralOptions,
  ) {
    super(clock, options);
  }
}

export class FakePowerMeter extends FakeSensor {
  /** Maps the power at the trainer to the meter's reading. */
  calibratePower = (powerW: number) => powerW;

  constructor(clock: Clock, rider: SimulatedRider) {
    const services = { 0x1818: [0x2a63] };
    super(clock, rider, {
      id: 'power',
      name: 'Simulated Power Meter',
      services,
      rssi: -64,
      batteryPct: 64,
    });
  }

  protected override sendFrames() {
    const sample = this.rider.takeSample();
    const powerW = sample.powerW && this.calibratePower(sample.powerW);
    this.notify(0x2a63, encodePowerMeasurement(powerW, sample));
  }
}

export class FakeHeartRateStrap extends FakeSensor {
  private frameCount = 0;

  constructor(clock: Clock, rider: SimulatedRider) {
    const services = { 0x180d: [0x2a37] };
    super(clock, rider, {
      id: 'hr',
      name: 'Simulated Heart Rate',
      services,
      rssi: -58,
      batteryPct: 85,
    });
  }

  /** Frames vary in length, as the number of RR intervals does. */
  sendHeartRate(hr: number): number {
    this.frameCount += 1;
    return this.notify(0x2a37, encodeHeartRate(hr, this.frameCount % 4));
  }

  protected override sendFrames() {
    this.sendHeartRate(this.rider.takeSample().hr);
  }
}

/** Its battery is low and its signal weak. */
export class FakeCadenceSensor extends FakeSensor {
  constructor(clock: Clock, rider: SimulatedRider) {
    const services = { 0x1816: [0x2a5b] };
    super(clock, rider, {
      id: 'cadence',
      name: 'Simulated Cadence',
      services,
      rssi: -86,
      batteryPct: 12,
    });
    this.setValue(0x1816, 0x2a5c, [0x02, 0x00]);
  }

  protected override sendFrames() {
    this.notify(0x2a5b, encodeCscMeasurement(this.rider.takeSample()));
  }
}

import { createNanoEvents } from 'nanoevents';
import { shallow } from 'zustand/vanilla/shallow';
import type { Measurement, SensorReading } from '@/domain/player/sensorReading';
import type { Metric } from '../deviceManager';
import { createMeasurementDecoder } from '../gatt/measurementDecoder';
import type { DeviceContext } from './deviceContext';
import type { DeviceLink } from './deviceLink';
import { createSourceSelector, type Source } from './sourceSelector';

const METRICS: readonly Metric[] = ['powerW', 'cadence', 'hr', 'speedMs'];

/** Turns the notifications of every connected device into one stream of readings. */
export function createReadingRouter(
  { clock, store, registry }: DeviceContext,
  onTrainerMeasurement: (measurement: Measurement, timestampMs: number) => void,
) {
  const emitter = createNanoEvents<{ reading: (reading: SensorReading) => void }>();
  const selector = createSourceSelector();

  function publishSources() {
    const sources = selector.getSources();
    if (!shallow(sources, store.getState().sources)) store.setState({ sources });
  }

  function routeMeasurement(source: Source, decoded: Measurement, timestampMs: number) {
    const { deviceId, deviceType } = source;
    const metrics = METRICS.filter((metric) => metric in decoded);
    const measurement = { ...decoded };
    for (const metric of metrics) {
      if (!selector.offerValue(metric, source, timestampMs)) delete measurement[metric];
    }
    const reading: SensorReading = { timestampMs, deviceId, deviceType, measurement };
    if ('powerW' in decoded && selector.offerValue('trainerPowerW', source, timestampMs)) {
      reading.trainerPowerW = decoded.powerW;
    }

    publishSources();
    registry.addCapabilities(deviceId, metrics);
    if ('trainerPowerW' in reading || Object.keys(measurement).length > 0) {
      emitter.emit('reading', reading);
    }
    if (deviceType === 'trainer') onTrainerMeasurement(decoded, timestampMs);
  }

  return {
    subscribeToReadings: (listener: (reading: SensorReading) => void) =>
      emitter.on('reading', listener),
    attachLink(deviceId: string, { connection, profile, signal, close }: DeviceLink) {
      profile.measurementCharacteristics.forEach((characteristic, characteristicIndex) => {
        const source = { deviceId, deviceType: profile.type, characteristicIndex };
        const decodeMeasurement = createMeasurementDecoder(characteristic.uuid);
        const handleValue = (bytes: Uint8Array) => {
          const timestampMs = clock.getMonotonicMs();
          routeMeasurement(source, decodeMeasurement(bytes, timestampMs), timestampMs);
          clock.runOverdueTimers();
        };
        // A link without its main characteristic is useless; closing it causes a reconnection.
        connection.subscribe(
          characteristic,
          handleValue,
          characteristicIndex === 0 ? close : undefined,
        );
      });
      signal.addEventListener('abort', () => {
        selector.removeDevice(deviceId);
        publishSources();
      });
    },
  };
}

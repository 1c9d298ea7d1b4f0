import { shouldLogReading } from '@pushrod/domain/readings';
import { toHundredths } from '@pushrod/domain/temperature';
import { evaluateThermostat } from '@pushrod/domain/thermostat';

const SENSOR_FAULT_SAMPLE_COUNT = 5;

/** Evaluates the events on every sample, and logs the samples that belong in the history. */
export function createThermostat({ state, time, recorder, onFire }) {
  let tempC = null;
  let failedSampleCount = 0;
  let lastReading = null;

  const hasSensorFault = () => failedSampleCount >= SENSOR_FAULT_SAMPLE_COUNT;

  return {
    hasSensorFault,
    getTemperature: () => (hasSensorFault() ? null : tempC),

    /** `sensorTempC` is null after a failed read. */
    processSample(sensorTempC) {
      if (sensorTempC === null) {
        failedSampleCount += 1;
        return;
      }
      failedSampleCount = 0;
      tempC = toHundredths(sensorTempC + state.settings.tempOffsetC) / 100;

      const { events, firedEvent } = evaluateThermostat(state.events, tempC);
      state.events = events;

      // The logging interval counts in uptime, which no clock correction moves.
      const reading = { at: time.getUptime(), tempC };
      if (firedEvent || shouldLogReading(reading, lastReading)) {
        lastReading = reading;
        recorder.addReading(tempC);
      }
      if (firedEvent) onFire(firedEvent);
    },

    setEvents(events) {
      state.events = events.map(({ startsArmed, ...event }) => {
        const storedEvent = state.events.find(
          ({ id, revision }) => id === event.id && revision === event.revision,
        );
        return { ...event, armed: storedEvent?.armed ?? startsArmed };
      });
    },

    restartLog() {
      lastReading = null;
    },
  };
}

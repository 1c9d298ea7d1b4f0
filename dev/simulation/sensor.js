/**
 * The controller's sensor driver. A temperature is a number in °C, or a function that returns the
 * current one.
 */
export function createSimulatedSensor(temperature = 20) {
  let isBroken = false;

  const getTemperature = () => (typeof temperature === 'function' ? temperature() : temperature);

  return {
    getTemperature,
    readTemperature: async () => (isBroken ? null : getTemperature()),
    isBroken: () => isBroken,

    setTemperature(value) {
      temperature = value;
    },

    setBroken(value) {
      isBroken = value;
    },
  };
}

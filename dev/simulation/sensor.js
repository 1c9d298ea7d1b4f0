/** The controller's sensor driver. It reads `getTemperature`, in °C, until a value is set. */
export function createSimulatedSensor(getTemperature = () => 20) {
  let isBroken = false;

  return {
    getTemperature: () => getTemperature(),
    readTemperature: async () => (isBroken ? null : getTemperature()),
    isBroken: () => isBroken,

    setTemperature(tempC) {
      getTemperature = () => tempC;
    },

    setBroken(value) {
      isBroken = value;
    },
  };
}

import { ignoreError } from '../helpers/errors.js';

export function createDeviceActions({ store, client, requests }) {
  const getDevices = () => store.getState().devices;

  function selectNewerDevice(device) {
    const cachedDevice = getDevices()?.[device.id];
    return cachedDevice?.revision >= device.revision ? cachedDevice : device;
  }

  function storeDeviceList(deviceList) {
    const devices = Object.fromEntries(deviceList.map((device) => [device.id, device]));
    const entries = Object.entries(store.getState().resources).filter(([id]) => id in devices);
    store.setState({ devices, resources: Object.fromEntries(entries) });
  }

  const storeDevice = (device) =>
    store.setState({ devices: { ...getDevices(), [device.id]: selectNewerDevice(device) } });

  const loadDevices = () =>
    requests.trackRead('devices', client.listDevices(), (deviceList) =>
      storeDeviceList(deviceList.map(selectNewerDevice)),
    );

  /** A device that is not cached is either new or already removed, so the list is reloaded. */
  function receiveDevice(device) {
    if (getDevices()?.[device.id]) storeDevice(device);
    else if (getDevices()) loadDevices().catch(ignoreError);
  }

  function evictDevice(deviceId) {
    if (!getDevices()?.[deviceId]) return;
    requests.discardPendingReads('devices');
    storeDeviceList(Object.values(getDevices()).filter(({ id }) => id !== deviceId));
  }

  return {
    loadDevices,
    receiveDevice,
    evictDevice,

    async loadDevice(deviceId) {
      if (!getDevices()?.[deviceId]) return loadDevices();
      try {
        receiveDevice(await requests.trackRequest(client.getDevice(deviceId)));
      } catch (error) {
        if (error.code !== 'not_found') throw error;
        evictDevice(deviceId);
      }
    },

    async claimDevice(claim) {
      const device = await requests.trackWrite('devices', client.claimDevice(claim), loadDevices);
      storeDevice(device);
      return device;
    },

    async removeDevice(device) {
      await requests.trackWrite('devices', client.removeDevice(device), loadDevices);
      evictDevice(device.id);
    },
  };
}

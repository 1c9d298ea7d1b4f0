import { ignoreError } from '../helpers/errors.js';

export function createDeviceActions({ store, client, requests }) {
  const getDevices = () => store.getState().devices;

  /**
   * Selects the copy with the higher revision. A copy that was already held before the request
   * (`priorDevices`) yields to a lower one too, since a restored backup rewinds revisions.
   */
  function selectNewerDevice(device, priorDevices) {
    const heldDevice = getDevices()?.[device.id];
    if (!heldDevice || device.revision > heldDevice.revision) return device;
    const isRewound =
      device.revision < heldDevice.revision && heldDevice === priorDevices?.[device.id];
    return isRewound ? device : heldDevice;
  }

  function storeDeviceList(deviceList) {
    const devices = Object.fromEntries(deviceList.map((device) => [device.id, device]));
    const entries = Object.entries(store.getState().resources).filter(([id]) => id in devices);
    store.setState({ devices, resources: Object.fromEntries(entries) });
  }

  function storeDevice(device, priorDevices) {
    const newerDevice = selectNewerDevice(device, priorDevices);
    store.setState({ devices: { ...getDevices(), [device.id]: newerDevice } });
  }

  function loadDevices() {
    const priorDevices = getDevices();
    return requests.trackRead('devices', client.listDevices(), (deviceList) =>
      storeDeviceList(deviceList.map((device) => selectNewerDevice(device, priorDevices))),
    );
  }

  /** An unknown device is either new or just removed. The list says which. */
  function receiveDevice(device, priorDevices) {
    if (getDevices()?.[device.id]) storeDevice(device, priorDevices);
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
      const priorDevices = getDevices();
      if (!priorDevices?.[deviceId]) return loadDevices();
      try {
        receiveDevice(await requests.trackRequest(client.getDevice(deviceId)), priorDevices);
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

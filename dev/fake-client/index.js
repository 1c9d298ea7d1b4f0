import { ApiError } from '@pushrod/domain/errors';
import { requireRecord } from '@pushrod/domain/records';
import { claimSchema, parseInput, userSchema } from '@pushrod/domain/schemas';
import { createFakeDevice } from './device.js';
import { createId, formatTime } from './records.js';
import { createFakeUnit } from './unit.js';

/** The client's methods that take a device id first, which the fake device implements. */
const DEVICE_METHOD_NAMES = [
  'getDevice',
  'getSettings',
  'updateSettings',
  'getReadings',
  'sendCommand',
  'listCommands',
  'listRules',
  'saveRule',
  'deleteRule',
  'previewEvent',
];

const cloneJson = (value) => value && JSON.parse(JSON.stringify(value));

/** `client` has the shape of app/api/client.js. The other methods control what it talks to. */
export function createFakeBackend({ email, password, isSignedIn = true, clock = globalThis }) {
  const createdAt = formatTime(clock.Date.now());
  const user = { id: createId(), email, tempUnit: 'C', createdAt, version: 1 };
  const units = [];
  const listeners = new Set();
  let isReachable = true;

  const listClaims = () => units.flatMap(({ device }) => device ?? []);
  const requireUnit = (deviceId) =>
    requireRecord(units.find(({ device }) => device?.id === deviceId));

  // Asynchronous like a socket, so that no listener runs inside the controller's transaction.
  async function publishMessage(message) {
    const copy = await cloneJson(message);
    if (isReachable) listeners.forEach((listener) => listener(copy));
  }

  function setClaim(unit, device) {
    unit.device = device;
    unit.synchronizeConfig();
  }

  const handlers = {
    getUser: () => user,
    listDevices: () => listClaims().map((device) => device.getDevice()),
    getCommand: (id) =>
      requireRecord(listClaims().flatMap((device) => device.getCommand(id) ?? [])[0]),

    updateUser(input) {
      const version = requireRecord(user, input.version).version + 1;
      return Object.assign(user, parseInput(userSchema, input), { version });
    },

    deleteUser(input) {
      if (input.password !== password) throw new ApiError('password_incorrect');
      units.forEach((unit) => setClaim(unit, null));
      isSignedIn = false;
    },

    claimDevice(input) {
      const { serial, code, ...fields } = parseInput(claimSchema, input);
      const unit = units.find((candidate) => candidate.serial === serial);
      if (!unit) throw new ApiError('unit_not_found');
      if (unit.claimCode !== code) throw new ApiError('code_incorrect');
      if (unit.hasOtherOwner) throw new ApiError('already_claimed');
      if (unit.device) throw new ApiError('already_added');
      setClaim(
        unit,
        createFakeDevice({ ...fields, unit, ownerId: user.id, clock, publishMessage }),
      );
      return unit.device.getDevice();
    },

    removeDevice({ id, version }) {
      const unit = requireUnit(id);
      requireRecord(unit.device.getDevice(), version);
      setClaim(unit, null);
      publishMessage({ type: 'device_removed', deviceId: id });
    },
  };
  for (const name of DEVICE_METHOD_NAMES) {
    handlers[name] = (deviceId, ...parameters) => requireUnit(deviceId).device[name](...parameters);
  }

  const client = {
    signInUrl: `${globalThis.location?.origin ?? 'http://localhost'}/auth/sign-in`,
    restoreSession: async () => isSignedIn,
    startSession: async () => (isSignedIn = true),
    signOut: async () => (isSignedIn = false),
    getServerTime: () => clock.Date.now(),
    subscribeToUpdates(listener) {
      listeners.add(listener);
      publishMessage({ type: 'ready' });
      return () => listeners.delete(listener);
    },
  };
  for (const [name, handleCall] of Object.entries(handlers)) {
    client[name] = async (...parameters) => {
      if (!isReachable) throw new ApiError('no_connection');
      if (!isSignedIn) throw new ApiError('unauthorized');
      return cloneJson(handleCall(...parameters));
    };
  }

  return {
    client,
    close: () => units.forEach((unit) => unit.close()),

    /** Takes createFakeUnit's options. With `claim`, `{name, timeZone?}`, the unit starts claimed. */
    addUnit({ claim, hasOtherOwner, ...options }) {
      const unit = Object.assign(createFakeUnit({ ...options, clock }), { hasOtherOwner });
      units.push(unit);
      if (claim) handlers.claimDevice({ ...claim, serial: unit.serial, code: unit.claimCode });
      return unit;
    },

    setReachable(value) {
      isReachable = value;
      listeners.forEach((listener) => listener({ type: value ? 'ready' : 'closed' }));
    },
  };
}

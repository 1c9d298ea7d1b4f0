import { CLAIMED_UNITS, SPARE_UNIT, TEST_LOGIN } from '../seed/data.js';
import { computeTemperature, generateHistory } from '../seed/history.js';
import { createFakeBackend } from './index.js';
import { createId, formatTime } from './records.js';

function addClaimedUnit(backend, seed) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const endTime = Date.now() - (seed.offlineMs ?? 0);
  const getTemperature = () => computeTemperature(seed.climate, Date.now());
  const unit = backend.addUnit({ ...seed, getTemperature, claim: { name: seed.name, timeZone } });
  const { device } = unit;

  const events = seed.events.map((event) => device.saveRule('events', event));
  const timers = seed.timers.map((timer) => device.saveRule('timers', timer));
  const history = generateHistory({ ...seed, events, timers }, { timeZone, endTime, createId });
  device.receiveRecords([...history.readings, ...history.actions]);
  if (!seed.offlineMs) return;

  unit.setWifi(false);
  unit.close();
  const tempC = computeTemperature(seed.climate, endTime);
  device.receiveState({ tempC, reportedAt: formatTime(endTime) });
}

export function createSeededFakeClient() {
  const backend = createFakeBackend(TEST_LOGIN);
  CLAIMED_UNITS.forEach((seed) => addClaimedUnit(backend, seed));
  backend.addUnit(SPARE_UNIT);
  return backend.client;
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFiring, buildReading, RISE_EVENT, setUpServer } from './fixtures.js';

const HOUR_MS = 3_600_000;

const { clock, createOnlineDevice } = await setUpServer();

const getPastTime = (hourCount) => clock.now() - hourCount * HOUR_MS + 123;
const formatPastTime = (hourCount) => new Date(getPastTime(hourCount)).toISOString();

test('resent records are stored once, at their original times', async () => {
  const { account, device, path, unit } = await createOnlineDevice();
  const event = await account.post(`${path}/thermo-events`, RISE_EVENT);
  await account.post(`${path}/commands`, { kind: 'stop' });
  const records = [buildReading(getPastTime(2), 28.12), buildFiring(getPastTime(2), event)];
  await unit.sendRecords(device.id, [...records, ...records]);
  await unit.sendRecords(device.id, records);
  await unit.sendRecords(device.id, [buildFiring(getPastTime(9), event)]);

  assert.deepEqual((await account.get(`${path}/readings`)).points, [
    { at: formatPastTime(2), tempC: 28.12 },
  ]);
  const [manual, ...firings] = await account.get(`${path}/commands`);
  assert.equal(manual.triggerType, 'manual');
  assert.deepEqual(
    firings.map(({ createdAt }) => createdAt),
    [formatPastTime(2), formatPastTime(9)],
  );
  const [{ lastFiredAt, version }] = await account.get(`${path}/thermo-events`);
  assert.deepEqual([lastFiredAt, version], [formatPastTime(2), event.version]);
});

test('a firing keeps its cause after the event is deleted', async () => {
  const { account, device, path, unit } = await createOnlineDevice();
  const event = await account.post(`${path}/thermo-events`, RISE_EVENT);
  await unit.sendRecords(device.id, [buildFiring(clock.now(), event)]);
  await account.delete(`${path}/thermo-events/${event.id}`);
  const [{ status, targetPct, triggerType, triggerSnapshot }] = await account.get(
    `${path}/commands`,
  );
  assert.deepEqual([status, targetPct, triggerType], ['acked', 80, 'thermostat']);
  assert.deepEqual(triggerSnapshot, { ...RISE_EVENT, id: event.id });
});

test("an invalid record blocks neither its batch nor another unit's", async () => {
  const fixtures = await Promise.all([createOnlineDevice(), createOnlineDevice()]);
  const invalidRecords = [
    null,
    buildReading(1e300, 20),
    buildReading(clock.now(), '20'),
    buildFiring(clock.now(), { id: '\0' }),
  ];
  await Promise.all(
    fixtures.map(({ device, unit }) =>
      unit.sendRecords(device.id, [...invalidRecords, buildReading(getPastTime(1), 0)]),
    ),
  );
  for (const { account, path } of fixtures) {
    assert.deepEqual((await account.get(`${path}/readings`)).points, [
      { at: formatPastTime(1), tempC: 0 },
    ]);
  }
});

test("a unit cannot write to another unit's history or events", async () => {
  const [{ account, device, path }, other] = await Promise.all([
    createOnlineDevice(),
    createOnlineDevice(),
  ]);
  const event = await account.post(`${path}/thermo-events`, RISE_EVENT);
  await other.unit.sendRecords(device.id, [buildReading(clock.now(), 20)]);
  await other.unit.sendRecords(other.device.id, [buildFiring(clock.now(), event)]);
  assert.deepEqual(await account.get(`${path}/readings`), {
    points: [],
    minC: null,
    maxC: null,
    gaps: [],
  });
  assert.equal((await account.get(`${path}/thermo-events`))[0].lastFiredAt, null);
});

test('each range covers its own readings', async () => {
  const { account, device, path, unit } = await createOnlineDevice();
  const readings = [23, 25, 7 * 24 + 1, 30 * 24 + 1, -1].map((hourCount, index) =>
    buildReading(getPastTime(hourCount), index),
  );
  await unit.sendRecords(device.id, readings);
  for (const [index, range] of ['24h', '7d', '30d'].entries()) {
    const { points, minC, maxC, gaps } = await account.get(`${path}/readings?range=${range}`);
    assert.deepEqual([points.length, minC, maxC, gaps.length], [index + 1, 0, index, index]);
  }
});

test('the preview counts over all readings of the last 7 days, not the points of the graph', async () => {
  const { account, device, path, unit } = await createOnlineDevice();
  await unit.sendRecords(device.id, [buildReading(getPastTime(8 * 24), 29)]);
  for (let hourCount = 1; hourCount <= 8; hourCount++) {
    const readings = Array.from({ length: 100 }, (_, index) =>
      buildReading(getPastTime(hourCount) + index, index % 2 ? 29 : 26),
    );
    await unit.sendRecords(device.id, readings);
  }
  assert.deepEqual(await account.post(`${path}/thermo-events/preview`, RISE_EVENT), {
    firingCount: 400,
  });
  assert.ok((await account.get(`${path}/readings`)).points.length <= 300);
});

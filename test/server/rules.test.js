import assert from 'node:assert/strict';
import { test } from 'node:test';
import { thermoEvents } from '../../server/db/schema.js';
import { waitUntil } from '../support/wait.js';
import { assertError, DAILY_TIMER, RISE_EVENT, setUpServer } from './fixtures.js';

const { server, clock, advanceUntil, createOfflineDevice, createOnlineDevice } =
  await setUpServer();

const RULES_BY_LIST = { 'thermo-events': RISE_EVENT, timers: DAILY_TIMER };

for (const [listName, rule] of Object.entries(RULES_BY_LIST)) {
  test(`${listName}: an edit and a deletion are pending until the unit confirms them`, async () => {
    const { account, path, connectUnit, waitForDevice } = await createOfflineDevice();
    const listPath = `${path}/${listName}`;
    const record = await account.post(listPath, rule);
    assert.equal(record.pendingSync, true);
    const unit = await connectUnit();
    assert.deepEqual(await account.get(listPath), [{ ...record, pendingSync: false }]);

    await account.delete(`${listPath}/${record.id}?version=1`);
    assert.equal((await account.get(path)).pendingSync, true);
    const config = await unit.confirmConfig();
    assert.deepEqual([config.events, config.timers], [[], []]);
    await waitForDevice(({ pendingSync }) => !pendingSync);
  });

  test(`${listName}: a disabled rule leaves the unit, and a stale version is refused`, async () => {
    const { account, path, connectUnit } = await createOfflineDevice();
    const record = await account.post(`${path}/${listName}`, rule);
    const recordPath = `${path}/${listName}/${record.id}`;
    assert.equal((await account.put(recordPath, { ...record, enabled: false })).version, 2);
    assertError(await account.request('PUT', recordPath, record), 409, 'stale_version');
    assertError(await account.request('DELETE', `${recordPath}?version=1`), 409, 'stale_version');
    const { events, timers } = (await connectUnit()).initialConfig;
    assert.deepEqual([events, timers], [[], []]);
  });

  test(`${listName}: one of several concurrent duplicates is stored`, async () => {
    const { account, path } = await createOfflineDevice();
    const responses = await Promise.all(
      [1, 2, 3].map(() => account.request('POST', `${path}/${listName}`, rule)),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 422, 422]);
  });

  test(`${listName}: a unit holds at most 50`, async () => {
    const { account, path } = await createOfflineDevice();
    const buildRule = (index) => ({
      ...rule,
      thresholdC: index,
      time: `07:${String(index).padStart(2, '0')}`,
    });
    for (let index = 0; index < 50; index++)
      await account.post(`${path}/${listName}`, buildRule(index));
    const { status, body } = await account.request('POST', `${path}/${listName}`, buildRule(50));
    assert.equal(status, 422);
    assert.match(body.error.message, /at most 50/);
  });
}

test('events of one direction cannot share a threshold, in the database either', async () => {
  const { account, device, path } = await createOfflineDevice();
  for (const direction of ['rise', 'fall']) {
    await account.post(`${path}/thermo-events`, { ...RISE_EVENT, direction });
    const duplicate = { ...RISE_EVENT, direction, thresholdC: 28.004 };
    assertError(
      await account.request('POST', `${path}/thermo-events`, duplicate),
      422,
      'duplicate_threshold',
    );
    const row = {
      ...duplicate,
      deviceId: device.id,
      enabled: true,
      startsArmed: true,
      firstConfigVersion: 1,
    };
    await assert.rejects(
      server.services.db.insert(thermoEvents).values(row),
      ({ cause }) => cause.constraint === 'thermo_events_threshold',
    );
  }
});

test('timers that share a time and a weekday are duplicates, and the list is sorted by time', async () => {
  const { account, path, connectUnit } = await createOfflineDevice();
  const postTimer = (fields) =>
    account.request('POST', `${path}/timers`, { ...DAILY_TIMER, ...fields });
  for (const fields of [{ days: 0b011 }, { days: 0b100 }, { time: '7:00' }])
    await postTimer(fields);
  assert.equal(
    (await postTimer({ days: 0b1010 })).body.error.message,
    'A timer already exists at this time',
  );
  assert.deepEqual(
    (await account.get(`${path}/timers`)).map(({ time }) => time),
    ['07:00', '20:00', '20:00'],
  );
  assert.equal((await connectUnit()).initialConfig.timers[0].savedAt, clock.now());
});

test('an event that is saved past its threshold starts disarmed, and then follows the unit', async () => {
  const { account, path, unit, waitForDevice } = await createOnlineDevice();
  const listPath = `${path}/thermo-events`;
  unit.reportState({ tempC: 35 });
  await waitForDevice(({ lastTempC }) => lastTempC === 35);
  const event = await account.post(listPath, RISE_EVENT);
  assert.equal(event.armed, false);
  assert.equal((await unit.confirmConfig()).events[0].startsArmed, false);
  await waitForDevice(({ pendingSync }) => !pendingSync);

  const updates = await account.openUpdates();
  unit.reportState({ armedEventIds: [event.id] });
  await waitUntil(() => updates.messages.some(({ type }) => type === 'config_changed'));
  assert.equal((await account.get(listPath))[0].armed, true);
  assert.equal((await account.post(listPath, { ...RISE_EVENT, thresholdC: 35 })).armed, true);
});

test('only a change to an event itself resets its armed state on the unit', async () => {
  const { account, path, unit } = await createOnlineDevice();
  const takeRevision = async () => (await unit.confirmConfig()).events[0].revision;
  const event = await account.post(`${path}/thermo-events`, RISE_EVENT);
  const eventPath = `${path}/thermo-events/${event.id}`;
  const revision = await takeRevision();

  await account.post(`${path}/timers`, DAILY_TIMER);
  assert.equal(await takeRevision(), revision);
  const unchangedEvent = await account.put(eventPath, event);
  assert.equal(await takeRevision(), revision);
  await account.put(eventPath, { ...unchangedEvent, targetPct: 60 });
  assert.ok((await takeRevision()) > revision);
});

test('an unconfirmed configuration is sent again', async () => {
  const { account, path, unit } = await createOnlineDevice();
  await account.post(`${path}/timers`, DAILY_TIMER);
  const config = await unit.takeMessage('config');
  assert.deepEqual(await advanceUntil(() => unit.messages[0]), config);
});

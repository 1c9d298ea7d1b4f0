import {
  chooseOption,
  EVENING_TIMER,
  expect,
  getAlert,
  getButton,
  getField,
  getPositionTile,
  getText,
  openTab,
  test,
  VENT_EVENT,
} from './fixtures.js';

test('the event form shows the rule, its history and what can undo it', async ({
  page,
  device,
  unit,
}) => {
  unit.setTemperature(25);
  await expect.poll(async () => (await device.get('/readings')).maxC).toBe(25);
  await page.goto(`${device.url}/thermo/new`);
  await getField(page, 'Threshold').fill('24,5');
  await chooseOption(page, 'Extend');
  await expect(getText(page, 'Extends when the temperature rises above 24.5 °C')).toContainText(
    'dropped below 23.5 °C',
  );
  await expect(getText(page, 'Would have fired about once')).toBeVisible();
  await expect(getText(page, 'Nothing moves it back')).toBeVisible();

  await device.post('/thermo-events', {
    direction: 'fall',
    thresholdC: 26,
    hysteresisC: 1,
    action: 'retract',
  });
  await expect(getText(page, 'This overlaps with “Below 26 °C: retract”')).toBeVisible();
  await getField(page, 'Threshold').fill('40');
  await expect(getText(page, 'Would not have fired')).toBeVisible();
  await expect(getText(page, 'This overlaps')).toBeHidden();
  await device.post('/timers', EVENING_TIMER);
  await expect(getText(page, 'The 20:30 timer can undo')).toContainText('dropped below 39 °C');
});

test('an event saved past its threshold offers "Move now"', async ({ page, device }) => {
  await page.goto(`${device.url}/thermo/new`);
  await getField(page, 'Threshold').fill('15');
  await getField(page, 'Target position').fill('20');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('It is already 20 °C');
  expect(await device.get('/commands')).toEqual([]);
  await getButton(page, 'Move now').click();
  await openTab(page, 'Control');
  await expect(getPositionTile(page)).toContainText('20%Stopped');
});

test('an edit and a deletion are pending until the unit reconnects', async ({
  page,
  device,
  unit,
}) => {
  await device.post('/thermo-events', VENT_EVENT);
  await device.post('/timers', EVENING_TIMER);
  await device.waitForSync();
  unit.setWifi(false);

  await page.goto(`${device.url}/timers`);
  await getButton(page, /20:30/).click();
  await getButton(page, 'Delete timer').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No timers yet')).toBeVisible();
  await expect(getText(page, 'Changes are waiting for the unit')).toBeVisible();

  await openTab(page, 'Thermo');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(getText(page, 'Pending sync')).toBeVisible();

  unit.setWifi(true);
  await expect(getText(page, 'Pending sync')).toBeHidden();
  await expect(getText(page, 'Changes are waiting for the unit')).toBeHidden();
});

test('a duplicate timer is refused beside its time', async ({ page, device }) => {
  await device.post('/timers', { ...EVENING_TIMER, days: 1 });
  await page.goto(`${device.url}/timers/new`);
  await getField(page, 'Time').fill('20:30');
  await getButton(page, 'Save').click();
  await expect(getAlert(page, 'A timer already exists at this time')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /20:30 Tuesday.*Next: (today|tomorrow) 20:30/)).toBeVisible();
});

test('a change elsewhere leaves typed text alone, and the stale save reloads', async ({
  page,
  device,
}) => {
  await page.goto(`${device.url}/settings`);
  await expect(getField(page, 'Name')).toHaveValue('Greenhouse vent');
  await device.updateSettings({ name: 'First rename' });
  await expect(getField(page, 'Name')).toHaveValue('First rename');

  await getField(page, 'Name').fill('Typed here');
  await device.updateSettings({ name: 'Second rename' });
  await expect(page.getByRole('heading', { name: 'Second rename' })).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Typed here');

  await getButton(page, 'Save').click();
  await expect(getAlert(page, 'Changed elsewhere; reloaded')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Second rename');
});

test('Settings saves every field, also twice in a row', async ({ page, device }) => {
  await page.goto(`${device.url}/settings`);
  await getField(page, 'Temperature offset').fill('-1,5');
  await getField(page, 'Time zone').fill('são paulo');
  await getButton(page, 'America/Sao_Paulo').click();
  await page.getByRole('switch', { name: 'Invert direction' }).click();
  await getButton(page, 'Save').click();
  await expect(getAlert(page, 'Settings saved')).toBeVisible();

  await getField(page, 'Full-stroke time').fill('45');
  await getField(page, 'Maximum run time').fill('90');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => device.get('/settings'))
    .toMatchObject({
      strokeTimeS: 45,
      maxRunS: 90,
      invert: true,
      tempOffsetC: -1.5,
      timeZone: 'America/Sao_Paulo',
    });
});

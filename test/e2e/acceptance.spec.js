import { createClock } from '@sinonjs/fake-timers';
import {
  chooseOption,
  expect,
  getAlert,
  getButton,
  getField,
  getPositionTile,
  getSlider,
  getText,
  openTab,
  signIn,
  test,
} from './fixtures.js';

async function submitClaim(page, { serial, claimCode }) {
  await getButton(page, 'Add Device').click();
  await getField(page, 'Serial').fill(serial.toLowerCase().match(/../g).join(':'));
  await getField(page, 'Claim code').pressSequentially(claimCode);
  await getField(page, 'Name').fill('Greenhouse vent');
  await getButton(page, 'Add to my account').click();
}

async function expectControlsDisabled(page) {
  for (const name of ['Extend', 'Retract', 'Stop']) {
    await expect(getButton(page, name)).toBeDisabled();
  }
  await expect(getSlider(page)).toBeDisabled();
}

test('a new account shows "No devices yet" and an Add Device button', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByLabel('E-mail').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill(crypto.randomUUID());
  await getButton(page, 'Create account').click();
  await expect(getText(page, 'No devices yet')).toBeVisible();
  await expect(getButton(page, 'Add Device')).toBeEnabled();
});

test('a claimed unit appears in Devices as online', async ({ page, account, unit }) => {
  await page.goto('/');
  await submitClaim(page, unit);
  await expect(getButton(page, /Greenhouse vent Online/)).toBeVisible();
  const [{ id }] = await account.get('/devices');
  expect((await account.get(`/devices/${id}/settings`)).timeZone).toBe('Europe/Berlin');
});

test('a wrong claim code shows "Code incorrect" and adds no unit', async ({
  page,
  account,
  unit,
}) => {
  await page.goto('/');
  await submitClaim(page, {
    ...unit,
    claimCode: unit.claimCode.replace(/\d/, (digit) => 9 - digit),
  });
  await expect(getAlert(page, 'Code incorrect')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Greenhouse vent');
  expect(await account.get('/devices')).toEqual([]);
});

test('the slider at 50 shows extending and acknowledged, and ends at 50%', async ({
  page,
  device,
  unit,
}) => {
  await page.goto(device.url);
  await getSlider(page).click();
  await expect(getPositionTile(page)).toContainText('Extending');
  await expect(page.getByRole('status')).toHaveText(/Move to 50%Acknowledged/);
  await expect(getPositionTile(page)).toContainText('50%Stopped');
  await expect(page.getByRole('status')).toContainText('Acknowledged');
  expect(unit.getStatus().positionPct).toBeCloseTo(50, 0);
});

test('an offline unit disables the controls and shows when it was last seen', async ({
  page,
  device,
  unit,
}) => {
  unit.setWifi(false);
  await page.goto(device.url);
  await expect(getAlert(page, 'Device offline – last seen just now')).toBeVisible();
  await expectControlsDisabled(page);
});

test('a thermostat event fires at 29 °C, and not again until it re-arms', async ({
  page,
  device,
  unit,
}) => {
  await page.goto(`${device.url}/thermo`);
  await getButton(page, 'Add thermostat event').click();
  await getField(page, 'Threshold').fill('28');
  await getField(page, 'Target position').fill('80');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Above 28\s°C: move to 80% Ready · not fired yet/)).toBeVisible();
  await device.waitForSync();

  unit.setTemperature(29);
  await expect(getText(page, 'Ready again below 27 °C · last fired today')).toBeVisible();
  await openTab(page, 'Control');
  for (const tempC of [28.4, 29]) {
    unit.setTemperature(tempC);
    await expect(page.getByRole('group', { name: 'Temperature' })).toContainText(`${tempC} °C`);
  }
  await expect(getPositionTile(page)).toContainText('80%Stopped');
  await expect(page.getByRole('article')).toHaveText([/Move to 80%.*Rose above 28\s°C/]);
});

test.describe(() => {
  const unitClock = createClock();
  test.use({ unitClock });

  test('a timed timer retracts, and returns to 50% after 60 s', async ({
    page,
    device,
    serverClock,
  }) => {
    function advanceTime(durationMs) {
      serverClock.advanceTime(durationMs);
      unitClock.tick(durationMs);
    }

    await page.goto(device.url);
    await getSlider(page).click();
    await expect(page.getByRole('status')).toContainText('Acknowledged');
    advanceTime(2000);
    await expect(getPositionTile(page)).toContainText('50%Stopped');

    await openTab(page, 'Timers');
    await getButton(page, 'Add Timer').click();
    await chooseOption(page, 'Retract');
    await chooseOption(page, 'Timed');
    await getField(page, 'Duration').fill('60');
    await getField(page, 'Time').fill('12:00');
    await getButton(page, 'Save').click();
    await openTab(page, 'Control');
    await device.waitForSync();

    advanceTime(59_000);
    await expect(getPositionTile(page)).toContainText('Position0%Stopped');
    advanceTime(4000);
    await expect(getPositionTile(page)).toContainText('50%Stopped');
    await expect(page.getByRole('article').first()).toHaveText(/Return to 50%.*Timer 12:00 ended/);
  });
});

test('a timed timer with no duration is blocked', async ({ page, device }) => {
  await page.goto(`${device.url}/timers/new`);
  await chooseOption(page, 'Timed');
  await getButton(page, 'Save').click();
  await expect(getAlert(page, 'Enter a duration of 1 to 86400 whole seconds')).toBeVisible();
  expect(await device.get('/timers')).toEqual([]);
});

test('a rename in a second session shows on Control within 5 s', async ({
  page,
  browser,
  account,
  device,
}) => {
  await page.goto(device.url);
  const secondPage = await browser.newPage();
  await signIn(secondPage.context(), account);
  await secondPage.goto(`${device.url}/settings`);
  await getField(secondPage, 'Name').fill('Tomato house');
  await getButton(secondPage, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tomato house' })).toBeVisible({ timeout: 5000 });
  await secondPage.close();
});

test('the °F preference converts the current value and the graph', async ({
  page,
  device,
  unit,
}) => {
  await page.goto(`${device.url}/thermo`);
  await expect(getText(page, 'Min 20 °C')).toBeVisible();
  await openTab(page, 'Account');
  await chooseOption(page, '°F');
  await openTab(page, 'Devices');
  await expect(getText(page, /^68\s°F$/)).toBeVisible();
  unit.setTemperature(25);
  await expect(getText(page, 'Min 68 °F · Max 77 °F')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Temperature graph' })).toContainText('70°');
});

test('opened with no network, the app shows its cache and blocks commands', async ({
  page,
  context,
  device,
}) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(() => localStorage.cache)).toContain(device.id);
  await context.setOffline(true);
  await page.reload();

  await expect(getAlert(page, 'You are offline')).toBeVisible();
  await expect(getButton(page, 'Add Device')).toBeDisabled();
  await getButton(page, /Greenhouse vent/).click();
  await expectControlsDisabled(page);

  await context.setOffline(false);
  await expect(getButton(page, 'Extend')).toBeEnabled();
  await expect(getAlert(page, 'You are offline')).toBeHidden();
  expect(await device.get('/commands')).toEqual([]);
});

test('a removed unit leaves the list and can be claimed again', async ({ page, device, unit }) => {
  await page.goto(`${device.url}/settings`);
  await getField(page, 'Name').fill('An unsaved name');
  await getButton(page, 'Remove device').click();
  await getButton(page, 'Remove').click();
  await expect(getText(page, 'No devices yet')).toBeVisible();
  await submitClaim(page, unit);
  await expect(getButton(page, /Greenhouse vent Online/)).toBeVisible();
});

import { claimUnit } from '../support/account.js';
import {
  expect,
  getButton,
  getField,
  getPositionTile,
  getText,
  openTab,
  test,
} from './fixtures.js';

test('each screen has a URL and a title, and Back and reload work', async ({ page, device }) => {
  await page.goto('/');
  await expect(page).toHaveTitle('Devices · Pushrod');
  await getButton(page, /Greenhouse vent/).click();
  await expect(page).toHaveURL(device.url);
  await openTab(page, 'Thermo');
  await expect(page).toHaveTitle('Thermo · Greenhouse vent · Pushrod');
  await getButton(page, 'Add thermostat event').click();
  await expect(page).toHaveURL(`${device.url}/thermo/new`);
  await getButton(page, 'Close').click();
  await expect(page).toHaveURL(`${device.url}/thermo`);

  await page.goBack();
  await expect(page).toHaveTitle('Control · Greenhouse vent · Pushrod');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Devices' })).toBeVisible();
  await page.goForward();
  await openTab(page, 'Thermo');
  await expect(page).toHaveURL(`${device.url}/thermo`);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Thermo', selected: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('leaving a form with typed text asks first', async ({ page, device }) => {
  await page.goto(`${device.url}/thermo`);
  await getButton(page, 'Add thermostat event').click();
  await getField(page, 'Threshold').fill('31');
  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Threshold')).toHaveValue('31');
  await expect(page).toHaveURL(`${device.url}/thermo/new`);

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL(`${device.url}/thermo`);
});

test('a wide screen keeps the list beside the open device', async ({
  page,
  server,
  account,
  device,
}) => {
  const coopDoor = await claimUnit(account, await server.provisionUnit(), 'Coop door');
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto(`${device.url}/settings`);
  await expect(getButton(page, /Greenhouse vent/)).toHaveAttribute('aria-current', 'true');
  await getField(page, 'Name').fill('An unsaved name');

  await getButton(page, /Coop door/).click();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL(`/device/${coopDoor.id}`);
  await expect(getText(page, 'Device offline – not connected yet')).toBeVisible();
  await expect(getPositionTile(page)).toContainText('–Not known yet');
  await openTab(page, 'Thermo');
  await expect(getText(page, 'No readings yet')).toBeVisible();
  await getButton(page, 'Add Device').click();
  await expect(page).toHaveURL('/add-device');
  await getButton(page, /Coop door/).click();
  await expect(page).toHaveURL(`/device/${coopDoor.id}`);
  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('rotating a tablet keeps typed text', async ({ page, device }) => {
  await page.goto(`${device.url}/thermo/new`);
  await getField(page, 'Threshold').fill('31');
  for (const [width, height] of [
    [1024, 768],
    [768, 1024],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(getButton(page, /Greenhouse vent/)).toBeVisible({ visible: width > height });
    await expect(getField(page, 'Threshold')).toHaveValue('31');
  }
});

test('a phone in landscape has one pane, with Stop in the viewport', async ({ page, device }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto(device.url);
  await expect(getButton(page, 'Stop')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /Greenhouse vent/)).toBeHidden();
});

test('every weekday is a full touch target at 320 pixels', async ({ page, device }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`${device.url}/timers/new`);
  await expect(page.getByRole('checkbox')).toHaveCount(7);
  for (const weekday of await page.getByRole('checkbox').all()) {
    await expect(weekday).toBeInViewport({ ratio: 1 });
    expect((await weekday.boundingBox()).width).toBeGreaterThanOrEqual(44);
  }
});

test('a device that was removed elsewhere leads back to the list', async ({
  page,
  account,
  device,
}) => {
  await page.goto(device.url);
  await expect(getButton(page, 'Stop')).toBeVisible();
  await account.delete(`/devices/${device.id}`);
  await expect(getText(page, 'This device is not on your account')).toBeVisible();
  await page.reload();
  await getButton(page, 'Show devices').click();
  await expect(getText(page, 'No devices yet')).toBeVisible();
});

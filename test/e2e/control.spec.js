import { COMMAND_TIMEOUT_MS } from '@pushrod/domain/limits';
import {
  expect,
  getAlert,
  getButton,
  getPositionTile,
  getSlider,
  getText,
  openTab,
  test,
} from './fixtures.js';

const listKinds = async (device) => (await device.get('/commands')).map(({ kind }) => kind);

test('a command without an acknowledgement ends with a toast', async ({
  page,
  device,
  unit,
  serverClock,
}) => {
  unit.setIgnoringCommands(true);
  await page.goto(device.url);
  await getSlider(page).click();
  await expect(page.getByRole('article')).toContainText('Sent');
  await expect(getSlider(page)).toHaveValue('50');

  serverClock.advanceTime(COMMAND_TIMEOUT_MS);
  await expect(getAlert(page, 'No response from device')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('No response');
  await expect(getSlider(page)).toHaveValue('0');
  await expect(getButton(page, 'Extend')).toBeEnabled();
});

test('Stop works during the spinner, while the other moves wait', async ({
  page,
  device,
  unit,
}) => {
  unit.setIgnoringCommands(true);
  await page.goto(device.url);
  await getButton(page, 'Extend').click();
  await expect(page.getByRole('article')).toContainText('Sent');
  await expect(getButton(page, 'Extend').getByRole('progressbar')).toBeVisible();
  await expect(getButton(page, 'Retract')).toBeDisabled();
  await expect(getSlider(page)).toBeDisabled();

  unit.setIgnoringCommands(false);
  await getButton(page, 'Stop').click();
  await expect(page.getByRole('status')).toHaveText(/StopAcknowledged/);
  await expect(getButton(page, 'Retract')).toBeEnabled();
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('the slider stays under the pointer during a move, and sends on release', async ({
  page,
  device,
}) => {
  await page.goto(device.url);
  await getSlider(page).hover();
  await page.mouse.down();
  await device.post('/commands', { kind: 'position', targetPct: 10 });
  await expect(getPositionTile(page)).toContainText('10%Stopped');
  await expect(getSlider(page)).toHaveValue('50');
  expect(await device.get('/commands')).toHaveLength(1);

  await page.mouse.up();
  await expect(getPositionTile(page)).toContainText('50%Stopped');
  expect(await device.get('/commands')).toHaveLength(2);
});

test('a drag that an outage interrupts sends nothing', async ({ page, device, unit }) => {
  await page.goto(device.url);
  await expect(getSlider(page)).toBeEnabled();
  await getSlider(page).hover();
  await page.mouse.down();
  await expect(getSlider(page)).toHaveValue('50');
  unit.setWifi(false);
  await expect(getSlider(page)).toHaveValue('0');

  unit.setWifi(true);
  await expect(getSlider(page)).toBeEnabled();
  await page.mouse.up();
  await getButton(page, 'Stop').click();
  await expect(page.getByRole('status')).toHaveText(/StopAcknowledged/);
  expect(await listKinds(device)).toEqual(['stop']);
});

test('the keyboard alone opens a device, moves it and stops it', async ({ page, device }) => {
  await page.goto('/');
  await getButton(page, /Greenhouse vent/).press('Enter');
  await getSlider(page).focus();
  for (const key of ['PageUp', 'PageUp', 'ArrowRight']) await page.keyboard.press(key);
  await expect(getPositionTile(page)).toContainText('21%Stopped');
  await expect(getSlider(page)).toBeFocused();

  await page.keyboard.press('End');
  await getButton(page, 'Stop').press('Space');
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(getPositionTile(page)).toContainText('Stopped');
  expect((await device.get('')).positionPct).toBeLessThan(100);
  expect((await listKinds(device)).sort()).toEqual(['position', 'position', 'stop']);

  await page.getByRole('tab', { name: 'Thermo' }).press('Space');
  await page.getByRole('radio', { name: '7 d' }).press('Space');
  await expect(page.getByRole('radio', { name: '7 d' })).toBeChecked();
  await page.getByRole('slider', { name: 'Temperature graph' }).press('ArrowLeft');
  await expect(getText(page, '20 °C · today')).toBeVisible();
});

test('polling shows commands and changes when pushes do not arrive', async ({ page, device }) => {
  await page.routeWebSocket('**/updates', () => {});
  await page.goto(device.url);
  await getSlider(page).click();
  await expect(page.getByRole('status')).toContainText('Acknowledged');
  await device.updateSettings({ name: 'Tomato house' });
  await expect(page.getByRole('heading', { name: 'Tomato house' })).toBeVisible();
  await expect(getPositionTile(page)).toContainText('50%Stopped');
});

test('Activity pages back to the oldest command', async ({ page, device }) => {
  await device.post('/commands', { kind: 'position', targetPct: 1 });
  for (let index = 0; index < 30; index++) await device.post('/commands', { kind: 'stop' });
  await page.goto(device.url);
  await getButton(page, 'See all').click();
  await expect(page.getByRole('article')).toHaveCount(20);
  await getButton(page, 'Show older').click();
  await expect(page.getByRole('article')).toHaveCount(31);
  await expect(page.getByRole('article').last()).toContainText('Move to 1%');
  await expect(getButton(page, 'Show older')).toBeHidden();
});

test('warnings show on Control, on Thermo and on the Devices row', async ({
  page,
  device,
  unit,
}) => {
  await device.updateSettings({ maxRunS: 1 });
  await page.goto(device.url);
  unit.setSensorBroken(true);
  await getButton(page, 'Extend').click();
  await expect(getText(page, 'raise the maximum run time')).toBeVisible();
  await expect(getText(page, 'Check the temperature sensor')).toBeVisible();
  await openTab(page, 'Thermo');
  await expect(getText(page, 'Sensor fault')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getText(page, 'long moves will stop early')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Stopped by the run limit Sensor fault/)).toBeVisible();
});

import { AxeBuilder } from '@axe-core/playwright';
import {
  EVENING_TIMER,
  expect,
  getAlert,
  getButton,
  getText,
  openTab,
  test,
  VENT_EVENT,
} from './fixtures.js';

async function checkScreen(page, visibleText) {
  await expect(getText(page, visibleText).first()).toBeVisible();
  // Legacy mode runs in the page itself, which is faster, and enough for same-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const summaries = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(summaries, `The screen with "${visibleText}"`).toEqual([]);
}

for (const width of [390, 1440]) {
  test.describe(`at ${width} pixels, axe finds no serious violation`, () => {
    test.use({ viewport: { width, height: 900 } });

    test('on the screens of a device', async ({ page, device, unit }) => {
      await device.post('/thermo-events', VENT_EVENT);
      await device.post('/timers', EVENING_TIMER);
      await device.post('/commands', { kind: 'stop' });
      await page.goto(`${device.url}/activity`);
      await checkScreen(page, 'Acknowledged');
      await getButton(page, 'Back').click();
      await checkScreen(page, 'Recent activity');
      await openTab(page, 'Thermo');
      await checkScreen(page, 'Min 20');
      await getButton(page, /Above 28/).click();
      await checkScreen(page, 'Would not have fired');
      await getButton(page, 'Close').click();
      await openTab(page, 'Timers');
      await checkScreen(page, 'Next:');
      await getButton(page, /20:30/).click();
      await checkScreen(page, 'Edit timer');
      await getButton(page, 'Close').click();
      await openTab(page, 'Settings');
      await checkScreen(page, 'Full-stroke time');
      unit.setSensorBroken(true);
      await openTab(page, 'Control');
      await expect(getText(page, 'No reading')).toBeVisible();
      unit.setWifi(false);
      await checkScreen(page, 'Device offline');
      await openTab(page, 'Settings');
      await getButton(page, 'Remove device').click();
      await checkScreen(page, 'it keeps running its events and timers until it next connects');
    });

    test('on the other screens', async ({ page, account, device }) => {
      await page.goto('/');
      await checkScreen(page, (await device.get('')).name);
      await getButton(page, 'Add Device').click();
      await getButton(page, 'Add to my account').click();
      await expect(getAlert(page, 'Enter')).toHaveCount(3);
      await checkScreen(page, 'Claim code');
      await getButton(page, 'Close').click();
      await openTab(page, 'Account');
      await checkScreen(page, account.email);
      await getButton(page, 'Help').click();
      await expect(page.frameLocator('iframe').locator('body')).toContainText('hysteresis');
      await checkScreen(page, 'Help');
      await getButton(page, 'Back').click();
      await getButton(page, 'Delete account').click();
      await checkScreen(page, 'Your password');
      await getButton(page, 'Close').click();
      await getButton(page, 'Sign out').click();
      await checkScreen(page, 'Create an account');
    });
  });
}

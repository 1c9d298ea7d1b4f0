import { chooseOption, expect, getAlert, getButton, getText, test } from './fixtures.js';

const DAY_MS = 86_400_000;
const SIGN_IN_URL = /\/auth\/sign-in/;

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('signing out clears the cache, and a bookmark survives the sign-in', async ({
  page,
  account,
  device,
}) => {
  await page.goto('/account');
  await expect.poll(() => readStorage(page)).toContain(account.email);
  expect(await readStorage(page)).not.toMatch(/token/i);
  await getButton(page, 'Sign out').click();
  await expect(page).toHaveURL(SIGN_IN_URL);
  expect(await readStorage(page)).toBe('{}');

  await page.goto(`${device.url}/timers`);
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'No timers yet')).toBeVisible();
});

test('an expired token is refreshed silently, and a refused refresh signs out', async ({
  page,
  account,
  serverClock,
}) => {
  await page.goto('/account');
  await expect(getText(page, account.email)).toBeVisible();
  serverClock.advanceTime(DAY_MS);
  await chooseOption(page, '°F');
  await expect(page.getByRole('radio', { name: '°F' })).toBeChecked();

  serverClock.advanceTime(91 * DAY_MS);
  await expect(page).toHaveURL(SIGN_IN_URL);
});

test('with no connection and no cache, the app offers Retry and recovers', async ({
  page,
  account,
}) => {
  await page.route('**/auth/refresh', (route) => route.abort());
  await page.clock.install();
  await page.goto('/account');
  await expect(getText(page, 'No connection')).toBeVisible();
  // With the page's timers paused, only the button can cause the next request.
  await page.clock.pauseAt(Date.now() + 1000);
  await Promise.all([page.waitForRequest('**/auth/refresh'), getButton(page, 'Retry').click()]);

  await page.unrouteAll({ behavior: 'wait' });
  await page.clock.resume();
  await expect(getText(page, account.email)).toBeVisible();
});

test('deleting the account needs its password', async ({ page, account }) => {
  await page.goto('/account/delete');
  await page.getByLabel('Your password').fill('not the password');
  await getButton(page, 'Delete my account').click();
  await expect(getAlert(page, 'Password incorrect')).toBeVisible();

  await page.getByLabel('Your password').fill(account.password);
  await getButton(page, 'Delete my account').click();
  await expect(page).toHaveURL(SIGN_IN_URL);
  expect((await account.request('GET', '/me')).status).toBe(401);
});

import {getVisibleText} from './support/app';
import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1100, height: 844}});

test('the control panel of a wide window takes the app offline', async ({
  page,
  openApp,
  brand: _brand,
}) => {
  await openApp('settings');

  await page.getByRole('checkbox', {name: 'Online'}).uncheck();

  await expect(getVisibleText(page, 'You’re offline.')).toBeVisible();
});

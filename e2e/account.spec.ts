import type {Page} from '@playwright/test';
import {createAccount, generateEmail} from './support/api';
import {
  getVisibleText,
  listDeviceEvents,
  openLink,
  restartApp,
} from './support/app';
import {expect, test} from './support/fixtures';
import {runManagementCommand} from './support/management';

test.beforeEach(({api}) => api.createBrand());

const deleteAccount = async (page: Page) => {
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByRole('checkbox').check();
  await page.getByRole('button', {name: 'Delete permanently'}).click();
};

test('keeps the chosen language after a restart', async ({page, openApp}) => {
  await openApp('settings');

  await page.getByRole('radio', {name: 'Deutsch'}).click();
  await expect(
    page.getByRole('heading', {name: 'Einstellungen'}),
  ).toBeVisible();
  await restartApp(page);

  await expect(page.getByRole('tab', {name: 'Woche'})).toBeVisible();
});

test("saves the user's name", async ({page, account, openApp}) => {
  await openApp('settings');

  await page.getByRole('button', {name: 'Add your name'}).click();
  await page.getByRole('textbox', {name: 'Your name'}).fill('Győző Szűcs');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByRole('button', {name: account.email})).toContainText(
    'Győző Szűcs',
  );
});

test('gives a new account 14 trial days', async ({page, openApp}) => {
  await openApp('plan');

  await expect(page.getByRole('heading', {name: '14 days left'})).toBeVisible();
});

test('becomes read-only on a 402, and writable again after an upgrade', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('brand');
  await page.getByRole('textbox', {name: 'Brand name'}).fill('Studio Elf');
  await runManagementCommand('set_plan', account.email, 'expired');
  const createButton = page.getByRole('button', {name: 'Create brand'});

  await createButton.click();
  await expect(getVisibleText(page, 'Your plan has ended.')).toBeVisible();
  await expect(createButton).toBeDisabled();

  await openLink(page, 'plan');
  await expect(
    page.getByRole('heading', {name: 'The plan has ended'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Upgrade'}).click();
  await expect(
    page.getByRole('heading', {name: 'You’re all set'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await createButton.click();
  await expect(page.getByRole('status')).toHaveText('Studio Elf is ready.');
});

test("exports the account's data through a link", async ({
  page,
  account,
  openApp,
}) => {
  await openApp('account');

  await page.getByRole('button', {name: 'Export my data'}).click();

  await expect.poll(() => listDeviceEvents(page, 'openedUrl')).toHaveLength(1);
  const [url] = await listDeviceEvents(page, 'openedUrl');
  expect(await (await fetch(String(url))).text()).toContain(account.email);
});

test('deletes the account and returns to sign-in', async ({
  page,
  api,
  openApp,
}) => {
  await openApp('account');

  await deleteAccount(page);

  await expect(
    page.getByRole('button', {name: 'Send me a code'}),
  ).toBeVisible();
  expect((await api.sendRequest('GET', '/me')).status).toBe(401);
});

test('sends the owner of a shared workspace to Team instead of deleting', async ({
  page,
  api,
  openApp,
}) => {
  const email = generateEmail();
  await api.post('/invitations', {email, role: 'editor'});
  await createAccount({email});
  await openApp('account');

  await deleteAccount(page);
  await page
    .getByRole('alert')
    .getByRole('button', {name: 'Open Team'})
    .click();

  await expect(
    page.getByRole('heading', {name: 'Team', exact: true}),
  ).toBeVisible();
});

import type {Page} from '@playwright/test';
import {generateEmail} from './support/api';
import {launchApp, openLink, restartApp} from './support/app';
import {expect, test} from './support/fixtures';
import {listMail, readSignInCode} from './support/standIns';

const requestCode = async (page: Page, email: string) => {
  await launchApp(page, null);
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('button', {name: 'Send me a code'}).click();
  await expect(
    page.getByRole('heading', {name: 'Check your e-mail'}),
  ).toBeVisible();
};

test('signs in with the e-mailed code, then opens the link that was waiting', async ({
  page,
  account,
  brand: _brand,
}) => {
  await requestCode(page, account.email);
  await openLink(page, 'settings');

  await page
    .getByRole('textbox', {name: 'Code'})
    .fill(await readSignInCode(account.email));

  await expect(page.getByRole('button', {name: account.email})).toBeVisible();
});

test('explains a wrong code', async ({page}) => {
  const email = generateEmail();
  await requestCode(page, email);
  const wrongCode =
    (await readSignInCode(email)) === '000000' ? '111111' : '000000';

  await page.getByRole('textbox', {name: 'Code'}).fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
});

test('sends the code in the language chosen on the sign-in screen', async ({
  page,
}) => {
  const email = generateEmail();
  await launchApp(page, null);

  await page.getByRole('radio', {name: 'Magyar'}).click();
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button', {name: 'Kérem a kódot'}).click();

  await expect
    .poll(() => listMail(email))
    .toMatchObject([{subject: expect.stringContaining('kód')}]);
});

test('signing out revokes the session and survives a restart', async ({
  page,
  api,
  openApp,
  brand: _brand,
}) => {
  await openApp('settings');

  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(
    page.getByRole('button', {name: 'Send me a code'}),
  ).toBeVisible();
  await restartApp(page);

  await expect(
    page.getByRole('button', {name: 'Send me a code'}),
  ).toBeVisible();
  expect((await api.sendRequest('GET', '/me')).status).toBe(401);
});

test('returns to sign-in when the server revokes the session', async ({
  page,
  api,
  openApp,
  brand: _brand,
}) => {
  await openApp('settings');

  await api.post('/auth/sign-out');

  await expect(
    page.getByRole('button', {name: 'Send me a code'}),
  ).toBeVisible();
});

test('renews an expired access token silently', async ({
  page,
  account,
  brand: _brand,
}) => {
  await launchApp(
    page,
    {...account, tokens: {...account.tokens, access: 'expired'}},
    'settings',
  );

  await expect(page.getByRole('button', {name: account.email})).toBeVisible();
});

import type {Page} from '@playwright/test';
import type {BrandList, ChannelList} from '../src/lib/api/generatedApi';
import {NETWORKS} from '../src/types/domain';
import {createAccount, generateEmail} from './support/api';
import {getButton, launchApp} from './support/app';
import {expect, test} from './support/fixtures';
import {readSignInCode} from './support/standIns';

const expectStep = (page: Page, title: string) =>
  expect(page.getByRole('heading', {name: title})).toBeVisible();

const completeBrandStep = async (page: Page, name = 'Nordlicht') => {
  await page.getByRole('textbox', {name: 'Brand name'}).fill(name);
  await getButton(page, 'Continue').click();
  await expectStep(page, 'Where do you post?');
};

test('takes a new user from sign-in to a generated week with nothing connected', async ({
  page,
}) => {
  const email = generateEmail();
  await launchApp(page, null);

  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await getButton(page, 'Send me a code').click();
  await page
    .getByRole('textbox', {name: 'Code'})
    .fill(await readSignInCode(email));
  await page.getByRole('textbox', {name: 'Topics'}).fill('Pricing, hiring');
  await completeBrandStep(page);
  await getButton(page, 'Continue').click();
  await expectStep(page, 'Sound like yourself');
  await getButton(page, 'Skip').click();
  await getButton(page, 'Go to my week').click();
  await getButton(page, 'Generate week').click();

  await expect(page.getByText('Draft', {exact: true}).first()).toBeVisible();
});

test('creates unconnected channels of all seven kinds', async ({
  page,
  api,
  openApp,
}) => {
  await openApp();
  await completeBrandStep(page);

  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.check();
  }
  await getButton(page, 'Continue').click();
  await expectStep(page, 'Sound like yourself');

  const {results} = await api.get<ChannelList>('/channels');
  expect(results).toMatchObject(
    NETWORKS.map(network => ({network, status: 'disconnected'})),
  );
});

test('going back edits the brand instead of creating a second one', async ({
  page,
  api,
  openApp,
}) => {
  await openApp();
  await completeBrandStep(page, 'Nordlich');

  await getButton(page, 'Back').click();
  await getButton(page, 'Time zone: Berlin').click();
  await page.getByLabel('Search').fill('budap');
  await page.getByRole('radio', {name: 'Budapest'}).click();
  await expect(
    page.getByRole('button', {name: 'Time zone: Budapest'}),
  ).toBeVisible();
  await completeBrandStep(page, 'Nordlicht');

  const {results} = await api.get<BrandList>('/brands');
  expect(results).toMatchObject([
    {name: 'Nordlicht', timezone: 'Europe/Budapest', holidayCountry: 'HU'},
  ]);
});

test('lets the user skip the brand once another device has added one', async ({
  page,
  api,
  openApp,
}) => {
  await openApp();

  await api.createBrand();
  await getButton(page, 'Skip').click();

  await expect(page.getByRole('tab', {name: 'Week'})).toBeVisible();
});

test('an invited editor skips onboarding although the workspace has no brand', async ({
  page,
  api,
}) => {
  const email = generateEmail();
  await api.post('/invitations', {email, role: 'editor'});

  await launchApp(page, await createAccount({email}));

  await expect(page.getByRole('tab', {name: 'Week'})).toBeVisible();
});

import type {Page} from '@playwright/test';
import type {BrandList} from '../src/lib/api/generatedApi';
import {confirmPicker} from './support/app';
import {expect, test} from './support/fixtures';

const selectOption = async (
  page: Page,
  fieldLabel: string,
  optionLabel: string,
) => {
  await page.getByRole('button', {name: `${fieldLabel}:`}).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('radio').nth(1)).toBeVisible();
  if (await sheet.getByLabel('Search').isVisible()) {
    await sheet.getByLabel('Search').fill(optionLabel);
  }
  await sheet.getByRole('radio', {name: optionLabel}).click();
  await expect(
    page.getByRole('button', {name: `${fieldLabel}: ${optionLabel}`}),
  ).toBeVisible();
};

test('lists a second brand with its channels after saving', async ({
  page,
  openApp,
  brand: _brand,
}) => {
  await openApp('brands');

  await page.getByRole('button', {name: 'Add brand'}).click();
  await page.getByRole('textbox', {name: 'Brand name'}).fill('Studio Elf');
  await page.getByRole('checkbox', {name: 'Instagram'}).check();
  await page.getByRole('button', {name: 'Create brand'}).click();

  await expect(page.getByRole('button', {name: 'Studio Elf'})).toContainText(
    '2 channels',
  );
});

test('saves every field of a brand', async ({page, api, openApp, brand}) => {
  await openApp(`brand/${brand.id}`);

  await page.getByRole('textbox', {name: 'Brand name'}).fill('Südwind');
  await page.getByRole('textbox', {name: 'Topics'}).fill('Preise, Führung');
  await page.getByRole('radio', {name: 'Deutsch'}).click();
  await page.getByRole('radio', {name: 'Formal (Sie)'}).click();
  await page.getByRole('textbox', {name: 'Audience'}).fill('Gründerinnen');
  await page.getByRole('textbox', {name: 'Website'}).fill('suedwind.example');
  await page.getByRole('radio', {name: 'Berry'}).click();
  await page.getByRole('checkbox', {name: 'Sunday'}).check();
  await page.getByRole('button', {name: 'Change 09:00'}).click();
  await confirmPicker(page, '07:45');
  await selectOption(page, 'Time zone', 'Vienna');
  await selectOption(page, 'Public holidays', 'Austria');
  await selectOption(page, 'Region', 'Salzburg');
  await page.getByRole('switch', {name: 'Client must approve'}).check();
  await page.getByRole('switch', {name: 'Draft next week for me'}).check();
  await selectOption(page, 'Day for new drafts', 'Thursday');
  await page.getByRole('switch', {name: 'Post on travel days'}).check();
  await selectOption(page, 'Follow the location of', 'Nobody');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByRole('status')).toHaveText('Brand saved.');
  expect((await api.get<BrandList>('/brands')).results).toEqual([
    {
      ...brand,
      name: 'Südwind',
      topics: ['Preise', 'Führung'],
      language: 'de',
      formOfAddress: 'formal',
      audience: 'Gründerinnen',
      websiteUrl: 'https://suedwind.example',
      color: '#8A2D52',
      postingDays: [0, 2, 6],
      defaultTimes: ['07:45'],
      timezone: 'Europe/Vienna',
      holidayCountry: 'AT',
      holidayRegion: '5',
      requiresClientApproval: true,
      generatesAutomatically: true,
      generationDay: 3,
      postsOnTravelDays: true,
      followedUserId: null,
    },
  ]);
});

test('asks before going back discards an edit', async ({
  page,
  openApp,
  brand,
}) => {
  await openApp('brands');
  await page.getByRole('button', {name: brand.name}).click();
  await page.getByRole('textbox', {name: 'Audience'}).fill('Founders');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Keep editing'}).click();
  await expect(page.getByRole('textbox', {name: 'Audience'})).toHaveValue(
    'Founders',
  );

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Discard'}).click();
  await expect(page.getByRole('heading', {name: 'Brands'})).toBeVisible();
});

test('marks a paused brand in the list', async ({page, openApp, brand}) => {
  await openApp('brands');
  await page.getByRole('button', {name: brand.name}).click();

  await page.getByRole('button', {name: 'Pause brand'}).click();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByRole('button', {name: brand.name})).toContainText(
    'Paused',
  );
});

test('restores an archived brand with its channel', async ({
  page,
  openApp,
  brand,
  linkedInChannel: _channel,
}) => {
  await openApp('brands');
  await page.getByRole('button', {name: brand.name}).click();
  await page.getByRole('button', {name: 'Archive brand'}).click();
  await page.getByRole('button', {name: 'Archive', exact: true}).click();

  await page.getByRole('button', {name: `Restore: ${brand.name}`}).click();

  await expect(page.getByRole('button', {name: brand.name})).toContainText(
    '1 channel',
  );
});

test('shows a brand that another device adds', async ({
  page,
  api,
  openApp,
  brand,
}) => {
  await openApp('brands');
  await expect(page.getByRole('button', {name: brand.name})).toBeVisible();

  await api.createBrand({name: 'Studio Elf'});

  await expect(page.getByRole('button', {name: 'Studio Elf'})).toBeVisible();
});

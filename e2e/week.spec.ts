import type {Page} from '@playwright/test';
import {restartApp} from './support/app';
import {expect, test} from './support/fixtures';
import {listLlmRequests} from './support/standIns';
import {
  getNextWeekPath,
  getNextWeekStart,
  refuseLlmRequest,
} from './support/weeks';

const getGenerateButton = (page: Page) =>
  page.getByRole('button', {name: 'Generate week'});
const getDraftCards = (page: Page) =>
  page.getByRole('button', {name: /, Draft, /});

test.describe('without a channel', () => {
  test.beforeEach(async ({api, openApp}) => {
    await api.createBrand();
    await openApp();
  });

  test('a new account sees the empty state and Generate week', async ({
    page,
  }) => {
    await expect(
      page.getByText('No posts yet — add an idea or generate your week'),
    ).toBeVisible();
    await expect(getGenerateButton(page)).toBeEnabled();
  });

  test('Generate week asks for a network and then writes its drafts', async ({
    page,
  }) => {
    await getGenerateButton(page).click();
    await page.getByRole('button', {name: 'Facebook page'}).click();

    await expect(getDraftCards(page)).toHaveCount(2);
  });
});

test.describe('with one channel on Monday and Wednesday', () => {
  test.beforeEach(({api, brand}) => api.createChannel(brand.id));

  test('Generate week creates exactly two drafts, on those days', async ({
    page,
    openApp,
  }) => {
    await openApp(getNextWeekPath());

    await getGenerateButton(page).click();

    await expect(page.getByText('2 posts need a look')).toBeVisible();
    await expect(getDraftCards(page)).toHaveText([/09:00/, /09:00/]);
    await expect(page.getByRole('heading', {name: /day, /})).toHaveText([
      /^Monday/,
      /^Wednesday/,
    ]);
  });

  test('the AI receives placeholders instead of the client and the amount', async ({
    page,
    api,
    openApp,
  }) => {
    const marker = 'signed the lighthouse workshop';
    await api.post('/ideas', {text: `Anna Schneider ${marker} for €4,000.`});
    await openApp(getNextWeekPath());

    await getGenerateButton(page).click();
    await expect(getDraftCards(page)).toHaveCount(2);

    const sentText = (await listLlmRequests(marker)).join();
    expect(sentText).toContain(`[CLIENT] ${marker} for [AMOUNT].`);
    expect(sentText).not.toMatch(/Anna|Schneider|4,000/);
  });

  test('Try again fills the slot that failed', async ({page, api, openApp}) => {
    const text = 'We moved the retrospective to the morning.';
    await api.post('/ideas', {text});
    await refuseLlmRequest(text);
    await openApp(getNextWeekPath());
    await getGenerateButton(page).click();
    await expect(page.getByText('1 draft couldn’t be written')).toBeVisible();

    await page.getByRole('button', {name: 'Try again'}).click();

    await expect(getDraftCards(page)).toHaveCount(2);
  });

  test('selected drafts are approved together', async ({page, openApp}) => {
    await openApp(getNextWeekPath());
    await getGenerateButton(page).click();
    await expect(getDraftCards(page)).toHaveCount(2);

    await page.getByRole('button', {name: 'Select', exact: true}).click();
    await page.getByRole('button', {name: 'Select all'}).click();
    await page.getByRole('button', {name: 'Approve', exact: true}).click();

    await expect(page.getByText('Everything is approved')).toBeVisible();
  });

  test('the brand filter survives a restart', async ({page, api, openApp}) => {
    await api.createBrand({name: 'Studio Elf'});
    await openApp();
    await page.getByRole('radio', {name: 'Studio Elf'}).click();

    await restartApp(page);

    await expect(page.getByRole('radio', {name: 'Studio Elf'})).toBeChecked();
  });
});

test('a day in the strip scrolls a long week to that day', async ({
  page,
  api,
  openApp,
}) => {
  const weekStart = getNextWeekStart();
  const brand = await api.createBrand({postingDays: [0, 1, 2, 3, 4, 5, 6]});
  for (const network of [
    'linkedin_profile',
    'fb_page',
    'instagram',
    'tiktok',
  ] as const) {
    await api.createChannel(brand.id, network);
  }
  await api.post('/weeks/generate', {weekStart});
  await openApp(getNextWeekPath());
  await expect(page.getByText('28 posts need a look')).toBeVisible();

  await page.getByRole('radio', {name: /^Sunday/}).click();

  await expect(page.getByRole('heading', {name: /^Sunday/})).toBeInViewport();
});

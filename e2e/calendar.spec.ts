import type {Page} from '@playwright/test';
import type {CalendarPeriod, Post, PostList} from '../src/lib/api/generatedApi';
import {addDays} from '../src/lib/helpers/dates';
import type {Api} from './support/api';
import {getButton, getVisibleText, openLink, setControl} from './support/app';
import {expect, test} from './support/fixtures';
import {getTripStartDate, setHomeInMunich} from './support/locations';
import {connectCalendarByLink} from './support/sources';
import {getNextWeekStart} from './support/weeks';

// A periodic task derives travel days from a synced calendar.
const TRAVEL_TASK_TIMEOUT_MS = 40_000;

const getDraftCards = (page: Page) => getButton(page, /, Draft, /);
const getTravelBadges = (page: Page) =>
  page.getByRole('radio', {name: /Travel day$/});

const chooseCity = async (page: Page, text: string, name: RegExp) => {
  await page.getByLabel('Search for a city').fill(text);
  await getButton(page, name).click();
};

/** Generates the week's two drafts in the app and returns their texts. */
const generateCaptions = async (page: Page, api: Api, weekStart: string) => {
  await openLink(page, `week?weekStart=${weekStart}`);
  await getButton(page, 'Generate week').click();
  await expect(getDraftCards(page)).toHaveCount(2);
  const {results} = await api.get<PostList>(
    `/posts?startDate=${weekStart}&endDate=${addDays(weekStart, 6)}`,
  );
  const posts = await Promise.all(
    results.map(({id}) => api.get<Post>(`/posts/${id}`)),
  );
  return posts.map(post => post.text).join('\n');
};

test('"I\'m not here" removes the travel badge, and the city from the next caption', async ({
  page,
  api,
  openApp,
  linkedInChannel: _channel,
}) => {
  await openApp('location');
  await setControl(page, 'city', 'Vienna');
  await getButton(page, 'Allow location').click();
  await chooseCity(page, 'München', /^Munich Germany/);
  await expect(getVisibleText(page, 'Home city', {exact: true})).toBeVisible();
  await expect(getVisibleText(page, 'Last detected: Vienna')).toBeVisible();
  expect(await generateCaptions(page, api, getNextWeekStart())).toContain(
    'Vienna',
  );

  await openLink(page, 'calendar');
  await expect(getVisibleText(page, 'Travel day · Vienna')).toBeVisible();
  await expect(getTravelBadges(page)).toHaveCount(1);
  await getButton(page, "I'm not here").click();

  await expect(getTravelBadges(page)).toHaveCount(0);
  expect(
    await generateCaptions(page, api, addDays(getNextWeekStart(), 7)),
  ).not.toContain('Vienna');
  await openLink(page, `calendar?date=${getNextWeekStart()}`);
  await expect(getDraftCards(page)).toHaveText([/Still mentions Vienna/]);
});

test('a stop of 6 hours between flights records no stay', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  const date = getTripStartDate();
  await connectCalendarByLink(api, brand.id);
  await openApp('connections');
  await getButton(page, 'Choose city').click();
  await chooseCity(page, 'Muni', /^Munich Germany/);
  await expect(getButton(page, 'Choose city')).toBeHidden();
  await expect(page.getByRole('status')).toContainText('Saved');

  await openLink(page, `calendar?date=${date}`);

  await expect(getVisibleText(page, 'Travel day · Lisbon')).toBeVisible();
  const {travelDays} = await api.get<CalendarPeriod>(
    `/calendar?startDate=${addDays(date, -3)}&endDate=${addDays(date, 5)}`,
  );
  expect(travelDays.map(day => day.location.place?.name)).toEqual([
    'Lisbon',
    'Lisbon',
    'Lisbon',
  ]);
});

test('a calendar that is connected later adds its travel days live', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  await setHomeInMunich(api);
  await openApp(`calendar?date=${getTripStartDate()}`);

  await connectCalendarByLink(api, brand.id);

  await expect(getVisibleText(page, 'Travel day · Lisbon')).toBeVisible({
    timeout: TRAVEL_TASK_TIMEOUT_MS,
  });
});

test.describe('with a draft on next Monday', () => {
  test.beforeEach(async ({api, openApp, linkedInChannel}) => {
    await setHomeInMunich(api);
    const post = await api.post<Post>('/posts', {
      channelId: linkedInChannel.id,
      text: 'We cut the strategy down to one page.',
    });
    await api.put(`/posts/${post.id}/slot`, {localDate: getNextWeekStart()});
    await openApp(`calendar?date=${getNextWeekStart()}`);
  });

  test('a place moves the draft, and Post anyway moves it back', async ({
    page,
  }) => {
    await getButton(page, 'Add a place').click();
    await getButton(page, 'Choose a city').click();
    await chooseCity(page, 'Bécs', /^Vienna Austria/);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('status')).toContainText('1 post moved');

    await page.getByRole('radio', {name: 'Week', exact: true}).click();
    await page.getByRole('radio', {name: /Wednesday.*1 post/}).click();
    await getDraftCards(page).click();
    await getButton(page, 'Post anyway').click();
    await expect(getButton(page, 'Post anyway')).toBeHidden();
    await getButton(page, 'Back').click();

    await expect(
      page.getByRole('radio', {name: /Monday.*1 post, Travel day/}),
    ).toBeVisible();
  });

  test('a blocked day moves the draft until it is unblocked', async ({
    page,
  }) => {
    await getButton(page, 'Block this day').click();
    await page.getByRole('textbox', {name: 'Reason'}).fill('Offsite');
    await page.keyboard.press('Enter');
    await expect(getButton(page, 'Unblock')).toBeVisible();
    await expect(getDraftCards(page)).toHaveCount(0);

    await getButton(page, 'Unblock').click();

    await expect(getDraftCards(page)).toHaveCount(1);
  });
});

test('a swipe across the month grid shows the next month', async ({
  page,
  openApp,
  brand: _brand,
}) => {
  await openApp('calendar?date=2027-03-10');
  await page.getByRole('radio', {name: /Saturday, 13 March/}).hover();

  await page.mouse.down();
  await page.getByRole('radio', {name: /Friday, 12 March/}).hover();
  await page.getByRole('radio', {name: /Tuesday, 9 March/}).hover();
  await page.mouse.up();

  await expect(getVisibleText(page, 'April 2027')).toBeVisible();
});

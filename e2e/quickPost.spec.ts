import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {SentPostList} from '../src/lib/api/generatedApi';
import {moment} from '../src/lib/helpers/moment';
import {
  confirmPicker,
  getButton,
  getVisibleText,
  setControl,
} from './support/app';
import {expect, test} from './support/fixtures';
import {connectChannel, listNetworkPosts} from './support/networks';

const getTextField = (page: Page) =>
  page.getByRole('textbox', {name: 'Post text'});

const sendWithButton = async (page: Page, name: string) => {
  const response = page.waitForResponse(candidate =>
    candidate.url().endsWith('/quick-posts'),
  );
  await getButton(page, name).click();
  const {results}: SentPostList = await (await response).json();
  return results;
};

test('Discard asks, and confirming clears the screen', async ({
  page,
  openApp,
  linkedInChannel: _channel,
}) => {
  await openApp('quick-post');
  await getTextField(page).fill('Doors open in ten minutes.');

  await getButton(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Discard'}).click();

  await expect(getTextField(page)).toBeHidden();
  await getButton(page, 'Quick post').click();
  await expect(getTextField(page)).toHaveValue('');
});

test('Post now publishes the text with its image and alt text', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  const text = `Doors open in ten minutes. ${randomUUID()}`;
  await connectChannel(api, brand.id, 'linkedin_page');
  await openApp('quick-post');
  await setControl(page, 'mediaPicker', 'samplePhoto');
  await getTextField(page).fill(text);
  await getButton(page, 'Add media').click();
  await getButton(page, 'Choose photos or a video').click();
  await getButton(page, 'Image 1').click();
  await page.getByRole('button', {name: 'Alt text'}).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Hills at sunrise');
  await getButton(page, 'Save').click();

  await getButton(page, 'Post now').click();

  await expect(getVisibleText(page, 'Your post is on its way.')).toBeVisible();
  await expect
    .poll(() => listNetworkPosts(text))
    .toMatchObject([{media: [{alt_text: 'Hills at sunrise'}]}]);
});

test('blocks a text that is too long for one channel until it is deselected', async ({
  page,
  api,
  brand,
  openApp,
  linkedInChannel: _channel,
}) => {
  await api.createChannel(brand.id, 'instagram');
  await openApp('quick-post');
  await page.getByRole('checkbox', {name: 'LinkedIn'}).click();
  await page.getByRole('checkbox', {name: 'Instagram'}).click();
  await getTextField(page).fill('a'.repeat(2500));
  await expect(
    getVisibleText(page, '300 characters too long for Instagram'),
  ).toBeVisible();
  await expect(getButton(page, 'Post now')).toBeDisabled();

  await page.getByRole('checkbox', {name: 'Instagram'}).click();

  await expect(getButton(page, 'Post now')).toBeEnabled();
});

test('schedules at the next free slot', async ({
  page,
  openApp,
  linkedInChannel: _channel,
}) => {
  await openApp('quick-post');
  await getTextField(page).fill('Doors open next week.');
  await getButton(page, 'Schedule').click();

  const posts = await sendWithButton(page, 'Schedule post');

  expect(posts).toMatchObject([
    {status: 'approved', timeReason: 'default_time'},
  ]);
  await expect(getTextField(page)).toBeHidden();
});

test('warns before scheduling on a non-posting day', async ({
  page,
  openApp,
  linkedInChannel: _channel,
}) => {
  const sunday = moment
    .tz('10:15', 'HH:mm', 'Europe/Berlin')
    .add(1, 'week')
    .isoWeekday(7);
  await openApp('quick-post');
  await getTextField(page).fill('Doors open on Sunday.');
  await getButton(page, 'Schedule').click();
  await page.getByRole('radio', {name: 'Pick a time'}).click();
  await confirmPicker(page, sunday.format('YYYY-MM-DD HH:mm'));
  await expect(
    getVisibleText(page, 'Nordlicht doesn’t usually post on that day.'),
  ).toBeVisible();

  const [post] = await sendWithButton(page, 'Schedule anyway');

  expect(Date.parse(post.scheduledAt)).toBe(sunday.valueOf());
});

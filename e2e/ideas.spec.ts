import type {Page} from '@playwright/test';
import type {PostList} from '../src/lib/api/generatedApi';
import {addDays, getToday} from '../src/lib/helpers/dates';
import type {Api} from './support/api';
import {getButton, getVisibleText, setControl} from './support/app';
import {STANDIN_URL} from './support/environment';
import {expect, test} from './support/fixtures';

const TEN_WORD_SENTENCES = [
  'A useful price starts with the cost of doing nothing.',
  'Three options turn a yes or no into a choice.',
  'Every discount should be traded for a slightly smaller scope.',
  'Say the price out loud and then wait for them.',
];
const ARTICLE = TEN_WORD_SENTENCES.map(sentence =>
  `${sentence} `.repeat(50),
).join('\n\n');

const saveIdea = async (page: Page, text: string) => {
  await page.getByRole('textbox', {name: 'New idea'}).fill(text);
  await getButton(page, 'Save idea').click();
};

const listUpcomingPosts = async (api: Api) => {
  const today = getToday('Europe/Berlin');
  return (
    await api.get<PostList>(
      `/posts?startDate=${today}&endDate=${addDays(today, 60)}`,
    )
  ).results;
};

test.beforeEach(async ({api, brand, linkedInChannel: _channel, openApp}) => {
  await api.createChannel(brand.id, 'fb_page');
  await openApp('ideas');
});

test('splits a pasted article of 2,000 words into drafts', async ({
  page,
  api,
}) => {
  await saveIdea(page, ARTICLE);
  await expect(getVisibleText(page, '2,000 words')).toBeVisible();

  await getButton(page, 'Split into 4 posts').click();

  await expect(getVisibleText(page, 'No ideas waiting')).toBeVisible();
  const posts = await listUpcomingPosts(api);
  expect(posts.map(post => post.status)).toEqual(Array(4).fill('draft'));
  expect(new Set(posts.map(post => post.localDate)).size).toBe(4);
});

test('drafts a dictated idea for the channel and slot that the user chose', async ({
  page,
}) => {
  await getButton(page, 'Dictate').click();
  await expect(getVisibleText(page, 'Listening…')).toBeVisible();
  await setControl(
    page,
    'spokenText',
    'We now send the agenda as three questions.',
  );
  await getButton(page, 'Save idea').click();
  await expect(getVisibleText(page, 'Voice note')).toBeVisible();

  await getButton(page, 'Change').click();
  await page.getByRole('radio', {name: 'Facebook page'}).click();
  const slot = page.getByRole('radio', {name: '09:00'}).nth(2);
  const slotText = await slot.innerText();
  await slot.click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, `Nordlicht · ${slotText}`)).toBeVisible();
  await getButton(page, 'Accept').click();
  await getButton(page, 'Open').click();

  await expect(page.getByRole('textbox', {name: 'Post text'})).toHaveValue(
    /three questions/,
  );
  await expect(
    page.getByRole('button', {name: 'Nordlicht Facebook page'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: slotText})).toBeVisible();
});

test('reads the article behind a link and offers to split it', async ({
  page,
}) => {
  await saveIdea(page, `${STANDIN_URL}/blog.example/pricing`);

  await expect(
    getVisibleText(page, 'ten years of pricing workshops'),
  ).toBeVisible();
  await expect(getButton(page, 'Split into 4 posts')).toBeVisible();
});

test('asks for the text of a page that cannot be read', async ({page}) => {
  await saveIdea(page, `${STANDIN_URL}/blog.example/paywall`);

  await getButton(page, 'Paste its text').click();
  await page.getByRole('textbox', {name: 'Idea text'}).fill(ARTICLE);
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Split into 4 posts')).toBeVisible();
});

test('undoes the dismissal of an idea', async ({page}) => {
  await saveIdea(page, 'One page is enough.');

  await getButton(page, 'Dismiss idea').click();
  await expect(getVisibleText(page, 'No ideas waiting')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, 'One page is enough.')).toBeVisible();
});

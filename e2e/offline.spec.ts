import type {Page} from '@playwright/test';
import type {IdeaPage, Post, PostList} from '../src/lib/api/generatedApi';
import {addDays} from '../src/lib/helpers/dates';
import type {Api} from './support/api';
import {
  getButton,
  getVisibleText,
  listDeviceEvents,
  openLink,
  restartApp,
  setControl,
} from './support/app';
import {expect, test as baseTest} from './support/fixtures';
import {dropNextResponse, waitForStoredResponse} from './support/offline';

// Longer than the excerpt that the week's list holds.
const TEXT = `We cut the strategy down to one page. ${'The room went quiet. '.repeat(8)}Then the real talk began.`;

const test = baseTest.extend<{post: Post}>({
  /** A draft. The app shows its week, and has stored that. */
  post: async ({page, api, linkedInChannel, openApp}, provide) => {
    const post = await api.post<Post>('/posts', {
      channelId: linkedInChannel.id,
      text: TEXT,
    });
    await openApp(`week?weekStart=${post.localDate}`);
    await expect(getPostCard(page)).toBeVisible();
    await waitForStoredResponse(page, post.id);
    await provide(post);
  },
});

const getPostCard = (page: Page) => getButton(page, /We cut the strategy/);
const getPostField = (page: Page) =>
  page.getByRole('textbox', {name: 'Post text'});
const getIdeaField = (page: Page) =>
  page.getByRole('textbox', {name: 'New idea'});
const getBanner = (page: Page) => getVisibleText(page, 'You’re offline');
const setOnline = (page: Page, isOnline: boolean) =>
  setControl(page, 'isOnline', isOnline);
const readPost = (api: Api, {id}: Post) => api.get<Post>(`/posts/${id}`);

const listIdeaTexts = async (api: Api) =>
  (await api.get<IdeaPage>('/ideas')).results.map(idea => idea.excerpt);

const saveIdea = async (page: Page, text: string) => {
  await getIdeaField(page).fill(text);
  await getButton(page, 'Save idea').click();
  await expect(getIdeaField(page)).toHaveValue('');
};

const addPhoto = async (page: Page) => {
  await setControl(page, 'mediaPicker', 'samplePhoto');
  await getButton(page, 'Add media').click();
  await getButton(page, 'Choose photos or a video').click();
  await expect(getButton(page, 'Cancel upload')).toBeVisible();
};

test('offline, an idea is saved and Generate is disabled; online, it syncs', async ({
  page,
  api,
  linkedInChannel: _channel,
  openApp,
}) => {
  await openApp('week');
  await expect(getButton(page, 'Generate week')).toBeEnabled();

  await setOnline(page, false);
  await expect(getBanner(page)).toBeVisible();
  await expect(getButton(page, 'Generate week')).toBeDisabled();
  await openLink(page, 'ideas');
  await saveIdea(page, 'Written on the plane');
  await expect(getVisibleText(page, 'Idea · Waiting to sync')).toBeVisible();

  await setOnline(page, true);
  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(0);
  expect(await listIdeaTexts(api)).toEqual(['Written on the plane']);
});

test('syncs ideas once and in order through an offline restart and a lost response', async ({
  page,
  api,
  post: _post,
}) => {
  await setOnline(page, false);
  await openLink(page, 'ideas');
  await saveIdea(page, 'First idea');
  await saveIdea(page, 'Second idea');

  await restartApp(page);
  await openLink(page, 'ideas');
  await expect(getVisibleText(page, 'Idea · Waiting to sync')).toHaveCount(2);
  await dropNextResponse(page, '**/api/v1/ideas');
  await setOnline(page, true);

  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(0);
  expect(await listIdeaTexts(api)).toEqual(['Second idea', 'First idea']);
});

test('opens the stored week and a full post while the server is unreachable', async ({
  page,
  post,
}) => {
  await page.route('**/api/v1/**', route => route.abort());
  await page.routeWebSocket('**/api/v1/live', socket => socket.close());

  await restartApp(page);
  await openLink(page, `week?weekStart=${post.localDate}`);
  await expect(getBanner(page)).toBeVisible();
  await getPostCard(page).click();

  await expect(getPostField(page)).toHaveValue(TEXT);
});

test('filters the stored week by brand while offline', async ({
  page,
  api,
  brand,
  post: _post,
}) => {
  await api.createBrand({name: 'Studio Elf'});
  const brandOption = page.getByRole('radio', {name: brand.name});
  await expect(brandOption).toBeVisible();
  await setOnline(page, false);

  await brandOption.click();

  await expect(brandOption).toBeChecked();
  await expect(getPostCard(page)).toBeVisible();
});

test('disables rewriting, approval and review links while offline', async ({
  page,
  post: _post,
}) => {
  const serverActions = getButton(
    page,
    /^(Generate|Shorter|Approve|Submit|Send)/,
  );
  const enabledActions = serverActions.and(
    page.getByRole('button', {disabled: false}),
  );
  await setOnline(page, false);
  await expect(serverActions.first()).toBeVisible();
  await expect(enabledActions).toHaveCount(0);

  await getPostCard(page).click();

  await expect(getButton(page, 'Shorter')).toBeVisible();
  await expect(enabledActions).toHaveCount(0);
});

test('keeps both texts when an offline edit conflicts', async ({
  page,
  api,
  post,
}) => {
  await setOnline(page, false);
  await getPostCard(page).click();
  await getPostField(page).fill('Written offline.');
  await expect(getVisibleText(page, 'Saved on this phone')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Written offline/)).toBeVisible();
  await api.post(`/posts/${post.id}/revisions`, {
    baseRevision: 1,
    text: 'Written elsewhere.',
  });

  await setOnline(page, true);
  await getButton(page, '1 change couldn’t be synced').click();
  await getButton(page, 'Compare texts').click();
  await getButton(page, /Keep both/).click();

  await expect
    .poll(() => readPost(api, post))
    .toMatchObject({text: 'Written offline.\n\nWritten elsewhere.'});
});

test('syncs the text and image of an editor that was killed while offline', async ({
  page,
  api,
  post,
}) => {
  await setOnline(page, false);
  await getPostCard(page).click();
  await addPhoto(page);
  await getPostField(page).fill('Now with a photo.');

  await restartApp(page);
  await setOnline(page, true);

  await expect
    .poll(() => readPost(api, post))
    .toMatchObject({
      revision: 2,
      text: 'Now with a photo.',
      media: [{kind: 'image'}],
    });
  expect(await listDeviceEvents(page, 'deletedMediaFile')).toHaveLength(1);
});

test('turns an offline quick post into an unapproved draft', async ({
  page,
  api,
  post,
}) => {
  await setOnline(page, false);
  await openLink(page, 'quick-post');
  await page.getByRole('textbox').fill('Doors open at six.');
  await addPhoto(page);
  await restartApp(page);
  await openLink(page, 'quick-post');
  await expect(getButton(page, 'Post now')).toBeDisabled();

  await getButton(page, 'Save as draft').click();
  await expect(getButton(page, '1 change is waiting to sync')).toBeVisible();
  await setOnline(page, true);

  const path = `/posts?startDate=${post.localDate}&endDate=${addDays(post.localDate, 14)}`;
  await expect
    .poll(async () => (await api.get<PostList>(path)).results[1])
    .toMatchObject({
      excerpt: 'Doors open at six.',
      status: 'draft',
      thumbnailUrl: expect.any(String),
    });
});

test('keeps the text of the ideas box through a restart', async ({
  page,
  brand: _brand,
  openApp,
}) => {
  await openApp('ideas');
  await getIdeaField(page).fill('Half a thought');

  await restartApp(page);
  await openLink(page, 'ideas');

  await expect(getIdeaField(page)).toHaveValue('Half a thought');
});

test('warns of unsynced changes before signing out', async ({
  page,
  post: _post,
}) => {
  await setOnline(page, false);
  await openLink(page, 'ideas');
  await saveIdea(page, 'Written on the plane');

  await openLink(page, 'settings');
  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText(
    '1 change hasn’t synced yet',
  );
});

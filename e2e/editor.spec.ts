import type {Page} from '@playwright/test';
import type {Channel, IdeaDraftList, Post} from '../src/lib/api/generatedApi';
import type {Api} from './support/api';
import {
  confirmPicker,
  getButton,
  getVisibleText,
  openLink,
  restartApp,
} from './support/app';
import {expect, test} from './support/fixtures';

const TEXT =
  'We cut the strategy down to one page.\n\nThe room went quiet. Then the real talk began, and it lasted all afternoon.';

const getTextField = (page: Page) =>
  page.getByRole('textbox', {name: 'Post text'});

const createPost = (api: Api, channel: Channel, text = TEXT) =>
  api.post<Post>('/posts', {channelId: channel.id, text});

const createDraftFromIdea = async (api: Api) => {
  const idea = await api.post<{id: string}>('/ideas', {text: TEXT});
  const drafts = await api.post<IdeaDraftList>(`/ideas/${idea.id}/accept`, {});
  return api.get<Post>(`/posts/${drafts.results[0].id}`);
};

const readText = async (api: Api, post: Post) =>
  (await api.get<Post>(`/posts/${post.id}`)).text;

test('shortens a draft, and undoes that after a restart', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const post = await createPost(api, linkedInChannel);
  await openApp(`posts/${post.id}`);

  await getButton(page, 'Shorter').click();
  await expect(getTextField(page)).not.toHaveValue(TEXT);
  expect((await getTextField(page).inputValue()).length).toBeLessThan(
    TEXT.length,
  );

  await restartApp(page);
  await openLink(page, `posts/${post.id}`);
  await getButton(page, 'Undo').click();
  await expect(getTextField(page)).toHaveValue(TEXT);
});

test('replaces only the first line of the typed text with the chosen opening', async ({
  page,
  api,
  linkedInChannel: _channel,
  openApp,
}) => {
  const post = await createDraftFromIdea(api);
  await openApp(`posts/${post.id}`);

  await getTextField(page).fill('My first line\n\nMy own body');
  await page.getByRole('radio', {name: post.openingLines[2]}).click();

  await expect(getTextField(page)).toHaveValue(
    `${post.openingLines[2]}\n\nMy own body`,
  );
});

test('removes a draft whose source is not to be used', async ({
  page,
  api,
  linkedInChannel: _channel,
  openApp,
}) => {
  const post = await createDraftFromIdea(api);
  await openApp(`posts/${post.id}`);

  await getButton(page, 'Don’t use this').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Don’t use this'})
    .click();

  await expect(getTextField(page)).toHaveCount(0);
  expect((await api.sendRequest('GET', `/posts/${post.id}`)).status).toBe(404);
});

test('lets the user choose when another device saved first', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const post = await createPost(api, linkedInChannel);
  await openApp(`posts/${post.id}`);
  await page.route(
    '**/revisions',
    async route => {
      await api.post(`/posts/${post.id}/revisions`, {
        baseRevision: 1,
        text: 'From the tablet',
      });
      await route.continue();
    },
    {times: 1},
  );

  await getTextField(page).fill('From the phone');
  await getButton(page, 'Keep both').click();

  await expect
    .poll(() => readText(api, post))
    .toBe('From the phone\n\nFrom the tablet');
});

test('unblocks approval by replacing a placeholder', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const post = await createPost(
    api,
    linkedInChannel,
    '[CLIENT] asked a good question.',
  );
  await openApp(`posts/${post.id}`);

  await getButton(page, 'Replace [CLIENT]').click();
  await getButton(page, 'a client').click();
  await getButton(page, 'Replace').click();

  await expect(getTextField(page)).toHaveValue(
    'A client asked a good question.',
  );
  await expect(getButton(page, 'Approve')).toBeEnabled();
});

test('updates a text card after the opening line has changed', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  const post = await createPost(
    api,
    await api.createChannel(brand.id, 'instagram'),
  );
  await api.post(`/posts/${post.id}/text-card`, {revision: 1});
  await openApp(`posts/${post.id}`);

  await getTextField(page).fill('One hour is enough.');
  await getButton(page, 'Update').click();

  await expect(getButton(page, 'Image 1: One hour is enough.')).toBeVisible();
});

test('duplicates a post to another channel and deletes only the copy', async ({
  page,
  api,
  brand,
  linkedInChannel,
  openApp,
}) => {
  await api.createChannel(brand.id, 'fb_page');
  const post = await createPost(api, linkedInChannel);
  await openApp(`posts/${post.id}`);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Duplicate to another channel').click();
  await page.getByRole('radio', {name: 'Facebook page'}).click();
  await expect(
    page.getByRole('button', {name: 'Nordlicht Facebook page'}),
  ).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete post').click();
  await getButton(page, 'Delete').click();

  await expect(getTextField(page)).toHaveCount(0);
  expect(
    await api.get(
      `/posts?startDate=${post.localDate}&endDate=${post.localDate}`,
    ),
  ).toMatchObject({results: [{id: post.id}]});
});

test.describe('on a device in New York', () => {
  test.use({timezoneId: 'America/New_York'});

  test('keeps a picked time in the zone of the brand', async ({
    page,
    api,
    openApp,
  }) => {
    const date = `${new Date().getFullYear() + 1}-06-08`;
    // `getUTCDay` counts from Sunday and the API from Monday, so this is the day after `date`.
    const postingDays = [new Date(date).getUTCDay()];
    const brand = await api.createBrand({
      timezone: 'Europe/Budapest',
      postingDays,
    });
    const post = await createPost(api, await api.createChannel(brand.id));
    const openPicker = async () => {
      await page.getByRole('button', {name: /\(Budapest\)/}).click();
      await getButton(page, 'Choose date and time').click();
    };
    await openApp(`posts/${post.id}`);
    await expect(getTextField(page)).toBeVisible();

    await openPicker();
    await confirmPicker(page, `${date} 10:15`);
    await getButton(page, 'Post anyway').click();
    for (let index = 0; index < 2; index++) {
      await expect(
        getVisibleText(page, '8 Jun · 10:15 (Budapest)'),
      ).toBeVisible();
      await openPicker();
      await expect(
        page.getByRole('textbox', {name: 'Picker value'}),
      ).toHaveValue(`${date} 10:15`);
      await Promise.all([
        page.waitForResponse('**/time'),
        getButton(page, 'Confirm picker').click(),
      ]);
    }

    expect(await api.get(`/posts/${post.id}`)).toMatchObject({
      scheduledAt: `${date}T08:15:00Z`,
    });
  });
});

test('closes an open sheet when a link opens another screen', async ({
  page,
  api,
  openApp,
  linkedInChannel,
}) => {
  const post = await createPost(api, linkedInChannel);
  await openApp(`posts/${post.id}`);
  await page.getByRole('button', {name: /^Custom/}).click();
  await page.getByRole('dialog').waitFor();

  await openLink(page, 'settings');

  await expect(page.getByRole('dialog')).toBeHidden();
});

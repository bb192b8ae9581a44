import {randomUUID} from 'node:crypto';
import type {Post} from '../src/lib/api/generatedApi';
import type {Api} from './support/api';
import {
  getButton,
  getVisibleText,
  listDeviceEvents,
  openLink,
} from './support/app';
import {giveConsent} from './support/consent';
import {STANDIN_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {runManagementCommand} from './support/management';
import {connectChannel, createDuePost} from './support/networks';

const fetchJson = async <Body>(url: string): Promise<Body> =>
  (await fetch(url)).json();

const publishOnFacebook = async (
  api: Api,
  brandId: string,
  text: string,
): Promise<Post> => {
  const channel = await connectChannel(api, brandId, 'fb_page');
  const path = `/${await createDuePost(api, channel.id, text)}`;
  await expect
    .poll(async () => (await api.get<Post>(path)).status)
    .toBe('published');
  return api.get<Post>(path);
};

/** Does now what a periodic task would do at its next tick. `code` sees `post` and `tasks`. */
const runCollection = (packageName: string, postId: string, code: string) =>
  runManagementCommand(
    'shell',
    '--command',
    `from weekvoice.${packageName} import tasks; post = Post.objects.get(id='${postId}'); ${code}`,
  );

test('shows collected figures and website visits', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  await api.patch(`/brands/${brand.id}`, {
    websiteUrl: 'https://nordlicht.example',
  });
  const post = await publishOnFacebook(
    api,
    brand.id,
    'One page is enough.\n\nhttps://nordlicht.example/workshop?day=1#agenda',
  );
  await openApp('stats');
  await runCollection(
    'stats',
    post.id,
    'tasks.collect_statistics(post.channel)',
  );

  await expect(page.getByRole('radio', {name: /^Reach, \d+$/})).toBeVisible();
  await page.getByRole('img', {name: /^Reach chart/}).click();
  await expect(getVisibleText(page, /^0 by \d+ \w+$/)).toBeVisible();
  await expect(
    getButton(page, /One page is enough\..*% reactions/),
  ).toBeVisible();

  await page.getByRole('radio', {name: 'Site visits, Unavailable'}).click();
  await getButton(page, 'Set up the connection').click();
  await giveConsent(getButton(page, 'Connect Google Analytics for Nordlicht'));
  await page.getByRole('radio', {name: 'nordlicht.example'}).click();
  await expect(getButton(page, /nordlicht\.example/)).toBeVisible();

  await openLink(page, 'stats');
  await page.getByRole('radio', {name: 'Posts', exact: true}).click();
  await expect(
    getButton(page, /One page is enough\..*\d+ Site visits/),
  ).toBeVisible();
});

test('compares the brand with an Instagram competitor', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  await connectChannel(api, brand.id, 'instagram');
  await openApp('stats');
  await page.getByRole('radio', {name: 'Competitors'}).click();
  await getButton(page, 'Add competitor').click();
  const field = page.getByRole('textbox', {
    name: 'Instagram name or profile link',
  });

  await field.fill('@my.personal');
  await getButton(page, 'Add').click();
  await expect(getVisibleText(page, /is a personal account/)).toBeVisible();
  await field.fill('https://www.instagram.com/muster.design/?igsh=abc');
  await getButton(page, 'Add').click();

  await expect(getVisibleText(page, '@studio.elf')).toBeVisible();
  await getButton(page, 'Remove @muster.design').click();
  await expect(getVisibleText(page, '0 of 5 competitors')).toBeVisible();
});

test('answers one comment and dismisses another', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  const post = await publishOnFacebook(api, brand.id, 'One page is enough.');
  await fetch(`${STANDIN_URL}/control/comments`, {
    method: 'POST',
    body: JSON.stringify({
      post_id: post.externalPostId,
      author: 'Példa Iroda',
      text: 'Van erről sablonotok?',
    }),
  });
  await openApp('inbox');
  await runCollection(
    'inbox',
    post.id,
    'tasks.enqueue_suggestions(post.workspace_id, tasks.collect_post_comments(post.channel, post))',
  );
  await expect(page.getByLabel('Inbox, 2 new')).toBeVisible();

  const card = page.getByRole('article').filter({hasText: 'Példa Iroda'});
  const reply = `Igen (hétfőtől) #${randomUUID()}`;
  await expect(card.getByRole('textbox')).toHaveValue(/^Jó kérdés!/);
  await card.getByRole('textbox').fill(reply);
  await card.getByRole('button', {name: 'Send'}).click();
  await expect(card).toHaveCount(0);
  const comments = await fetchJson<{text: string}[]>(
    `${STANDIN_URL}/inspect/comments`,
  );
  expect(comments.filter(({text}) => text === reply)).toHaveLength(1);

  await getButton(page, 'Dismiss').click();
  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByLabel('Inbox, 1 new')).toBeVisible();
});

test('builds, shows and shares a report', async ({page, openApp, brand}) => {
  await openApp('team');
  await getButton(page, /^All reports/).click();
  await getButton(page, 'Create reports now').click();
  await page.getByRole('dialog').getByRole('radio').first().click();

  await getButton(page, new RegExp(`^${brand.name} Created`)).click();
  // "JVBERi0" is "%PDF-" in Base64.
  await expect(page.getByTitle(brand.name)).toHaveAttribute(
    'src',
    /base64,JVBERi0/,
  );
  await getButton(page, 'Share PDF').click();

  expect(await listDeviceEvents(page, 'sharedPdf')).toEqual([
    expect.stringMatching(/^nordlicht-\d{4}-\d\d\.pdf$/),
  ]);
});

test('exports the calendar to Notion twice without duplicates', async ({
  page,
  api,
  openApp,
  linkedInChannel,
}) => {
  const createPost = (text: string) =>
    api.post('/posts', {channelId: linkedInChannel.id, text});
  await createPost('First');
  await openApp('connections');
  await giveConsent(getButton(page, 'Connect the Notion export'));
  await page.getByRole('dialog').getByRole('radio').first().click();
  await expect(getVisibleText(page, '1 post · exported')).toBeVisible();

  await createPost('Second');
  await getButton(page, 'Export now').click();
  await expect(getVisibleText(page, '2 posts · exported')).toBeVisible();
  await getButton(page, 'Open in Notion').click();

  const databaseUrl = (await listDeviceEvents(page, 'openedUrl')).at(-1);
  const rows = await fetchJson<{Post: string}[]>(String(databaseUrl));
  expect(rows.map(row => row.Post)).toEqual(['First', 'Second']);
});

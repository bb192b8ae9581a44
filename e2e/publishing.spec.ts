import {randomUUID} from 'node:crypto';
import type {Post} from '../src/lib/api/generatedApi';
import {
  getButton,
  getVisibleText,
  listDeviceEvents,
  openLink,
} from './support/app';
import {giveConsent} from './support/consent';
import {expect, test} from './support/fixtures';
import {runManagementCommand} from './support/management';
import {
  connectChannel,
  createDuePost,
  listNetworkPosts,
  revokeConsents,
} from './support/networks';
import {listMail} from './support/standIns';

const generateText = () =>
  `One page beats forty slides (${randomUUID().slice(0, 8)}).`;

/** The API takes only whole minutes in the future. */
const moveToPresent = (postId: string) =>
  runManagementCommand(
    'shell',
    '--command',
    `from django.utils.timezone import now; Post.objects.filter(id='${postId}').update(scheduled_at=now())`,
  );

test('publishes an approved post on a newly connected channel', async ({
  page,
  api,
  openApp,
  linkedInChannel,
}) => {
  const text = generateText();
  const post = await api.post<Post>('/posts', {
    channelId: linkedInChannel.id,
    text,
  });
  await openApp('connections');
  await giveConsent(getButton(page, 'Connect: Nordlicht · LinkedIn profile'));
  await expect(getVisibleText(page, 'Mara Lindqvist')).toBeVisible();

  await openLink(page, `posts/${post.id}`);
  await getButton(page, 'Approve').click();
  await expect
    .poll(async () => (await api.get<Post>(`/posts/${post.id}`)).status)
    .toBe('scheduled');
  await moveToPresent(post.id);

  await openLink(page, `posts/${post.id}`);
  const livePage = page.waitForEvent('popup');
  await getButton(page, 'View post').click();
  await expect((await livePage).getByText(text)).toBeVisible();
});

test('publishes after Reconnect and Retry when the token has expired', async ({
  page,
  api,
  account,
  brand,
  openApp,
}) => {
  const [login, text] = [randomUUID(), generateText()];
  const channel = await connectChannel(api, brand.id, 'fb_page', login);
  await revokeConsents(login);
  await openApp(await createDuePost(api, channel.id, text));
  await expect(
    getVisibleText(page, 'Access to Facebook has expired.').first(),
  ).toBeVisible();
  await expect
    .poll(async () => (await listMail(account.email)).map(mail => mail.subject))
    .toContain('Nordlicht: reconnect Facebook');

  await giveConsent(getButton(page, 'Reconnect'), {account: login});
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'View post')).toBeVisible();
  expect(await listNetworkPosts(text)).toHaveLength(1);
});

test('adds two chosen pages, then disconnects one and removes the other', async ({
  page,
  openApp,
  brand: _brand,
}) => {
  await openApp('connections');
  await getButton(page, 'Add channel').click();
  await page.getByRole('radio', {name: 'Facebook page A page'}).click();
  await giveConsent(getButton(page, 'Connect Facebook'));
  await page.getByRole('checkbox', {name: 'Nordlicht'}).click();
  await page.getByRole('checkbox', {name: 'Studio Elf'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Connect'}).click();

  await getButton(page, /^Nordlicht · Facebook page/).click();
  await getButton(page, 'Disconnect').click();
  await expect(
    page.getByRole('heading', {name: 'Disconnect Nordlicht?'}),
  ).toBeVisible();
  await getButton(page, 'Disconnect').click();
  await expect(
    getButton(page, 'Connect: Nordlicht · Facebook page'),
  ).toBeVisible();

  await getButton(page, /^Studio Elf · Facebook page/).click();
  await getButton(page, 'Remove channel').click();
  await expect(
    page.getByRole('heading', {name: 'Remove Studio Elf?'}),
  ).toBeVisible();
  await getButton(page, 'Remove channel').click();
  await expect(getVisibleText(page, 'Studio Elf')).toHaveCount(0);
});

test('shares a due post of a planned channel and marks it as posted', async ({
  page,
  api,
  openApp,
  linkedInChannel,
}) => {
  const text = generateText();
  await openApp(await createDuePost(api, linkedInChannel.id, text));

  await getButton(page, 'Share').click();
  await expect.poll(() => listDeviceEvents(page, 'sharedText')).toEqual([text]);
  await getButton(page, 'Mark as posted').click();

  await expect(getVisibleText(page, 'It’s live')).toBeVisible();
});

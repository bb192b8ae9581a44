import type {Page} from '@playwright/test';
import type {Channel, Me} from '../src/lib/api/generatedApi';
import type {Api} from './support/api';
import {
  getVisibleText,
  launchApp,
  listDeviceEvents,
  restartApp,
  setControl,
} from './support/app';
import {expect, test} from './support/fixtures';
import {createDraft, createMember, getPostStatus} from './support/reviews';

const POST_TEXT = 'One hour. Half the plan.';
const SHARED_TEXT = 'Agendas work better as three questions.';

const submitAsEditor = async (page: Page, api: Api, channel: Channel) => {
  const editor = await createMember(api, 'editor');
  const post = await createDraft(editor.api, channel.id, POST_TEXT);
  await editor.api.post(`/posts/${post.id}/submit`, {revision: 1});
  await expect
    .poll(() => listDeviceEvents(page, 'shownNotification'))
    .toMatchObject([{button: 'Approve'}]);
  return post;
};

test('Approve on a notification approves the post from a cold start', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  await openApp();
  const post = await submitAsEditor(page, api, linkedInChannel);

  await setControl(page, 'isColdStart', true);
  await setControl(page, 'notificationButton', POST_TEXT);
  await restartApp(page);

  await expect(page.getByRole('textbox', {name: 'Post text'})).toHaveValue(
    POST_TEXT,
  );
  await expect.poll(() => getPostStatus(api, post)).toBe('approved');
  expect(await listDeviceEvents(page, 'biometricPrompt')).toHaveLength(1);
});

test('Approve on a notification refuses a post that was edited since', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  await openApp();
  const post = await submitAsEditor(page, api, linkedInChannel);
  await api.post(`/posts/${post.id}/revisions`, {
    baseRevision: 1,
    text: 'Another text.',
  });

  await setControl(page, 'notificationButton', POST_TEXT);

  await expect(
    getVisibleText(page, /edited after the notification/),
  ).toBeVisible();
  expect(await getPostStatus(api, post)).toBe('draft');
});

test('the widget receives a post once it is approved', async ({
  page,
  api,
  linkedInChannel,
  openApp,
}) => {
  const post = await createDraft(
    api,
    linkedInChannel.id,
    `${POST_TEXT}\nThen we talked.`,
  );
  const {workspaces} = await api.get<Me>('/me');
  await openApp();

  await api.post(`/posts/${post.id}/approve`, {revision: 1});

  const url = `weekvoice://posts/${post.id}?workspaceId=${workspaces[0].id}`;
  await expect
    .poll(async () => (await listDeviceEvents(page, 'widgetContent')).at(-1))
    .toMatchObject({posts: [{firstLine: POST_TEXT, url}]});
});

test('text shared while offline reaches the ideas box after a restart', async ({
  page,
  api,
  brand: _brand,
  openApp,
}) => {
  await openApp();
  await setControl(page, 'isOnline', false);
  await setControl(page, 'incomingShare', SHARED_TEXT);
  await expect(page.getByRole('textbox', {name: 'New idea'})).toBeVisible();

  await restartApp(page);
  await setControl(page, 'isOnline', true);

  await expect
    .poll(() => api.get('/ideas'))
    .toMatchObject({results: [{excerpt: SHARED_TEXT, origin: 'share'}]});
});

test('text shared while signed out waits for a session', async ({
  page,
  api,
  account,
}) => {
  await launchApp(page, null);
  await setControl(page, 'incomingShare', SHARED_TEXT);
  await expect(
    page.getByText(/Your idea is saved on this phone/),
  ).toBeVisible();

  await page.evaluate(
    tokens => localStorage.setItem('secure:tokens', JSON.stringify(tokens)),
    account.tokens,
  );
  await restartApp(page);

  await expect
    .poll(() => api.get('/ideas'))
    .toMatchObject({results: [{excerpt: SHARED_TEXT}]});
});

test('choosing a Reminders list imports its reminders', async ({
  page,
  api,
  brand: _brand,
  openApp,
}) => {
  await openApp('phone-settings');
  await setControl(page, 'reminderTitles', 'Pricing;Hiring');

  await page.getByRole('button', {name: 'Reminders list'}).click();
  await page.getByRole('radio', {name: 'Post ideas'}).click();

  await expect(page.getByText('2 reminders added to your ideas')).toBeVisible();
  await expect
    .poll(() => api.get('/ideas'))
    .toMatchObject({results: [{origin: 'reminder'}, {origin: 'reminder'}]});
});

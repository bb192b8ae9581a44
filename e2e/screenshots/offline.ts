import type {Post, PostList} from '../../src/lib/api/generatedApi';
import {addDays, getToday} from '../../src/lib/helpers/dates';
import type {Api} from '../support/api';
import {openLink, setControl} from '../support/app';
import {waitForStoredResponse} from '../support/offline';
import {pressButton} from '../support/screenshotActions';
import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';

const OFFLINE_TEXT = 'Three sketches, one survivor. Here is how we chose.';

const createDraftPath = async (api: Api) => {
  const brand = await api.createBrand();
  const channel = await api.createChannel(brand.id);
  const post = await api.post<Post>('/posts', {
    channelId: channel.id,
    text: 'Three sketches.',
  });
  return `posts/${post.id}`;
};

const editDraftElsewhere = async (api: Api) => {
  const today = getToday('Europe/Berlin');
  const {results} = await api.get<PostList>(
    `/posts?startDate=${today}&endDate=${addDays(today, 14)}`,
  );
  await api.post(`/posts/${results[0].id}/revisions`, {
    baseRevision: 1,
    text: 'Three sketches. One made it.',
  });
};

const fillField = (
  {page, translate}: ScreenshotContext,
  key: string,
  text: string,
) => page.getByRole('textbox', {name: translate(key)}).fill(text);

const disconnectAfter = async (
  {page}: ScreenshotContext,
  endpointName: string,
) => {
  await waitForStoredResponse(page, endpointName);
  await setControl(page, 'isOnline', false);
};

const saveIdea = async (context: ScreenshotContext) => {
  await fillField(
    context,
    'ideas:composer.label',
    'What a delayed train taught me about planning',
  );
  await pressButton(context, 'ideas:composer.save');
};

const editDraftOffline = async (context: ScreenshotContext) => {
  await disconnectAfter(context, 'getPost{');
  await fillField(context, 'editor:text.label', OFFLINE_TEXT);
  await setControl(context.page, 'mediaPicker', 'samplePhoto');
  await pressButton(context, 'media:add.title');
  await pressButton(context, 'media:add.library');
  await context.page
    .getByLabel(context.translate('offline:uploadWaiting'))
    .waitFor();
};

export const screens: Screenshot[] = [
  {
    name: 'offline-week',
    path: 'week',
    prepare: context => disconnectAfter(context, 'getPost{'),
  },
  {
    name: 'offline-ideas',
    path: 'ideas',
    prepare: async context => {
      await disconnectAfter(context, 'listIdeaPages');
      await saveIdea(context);
    },
  },
  {
    name: 'offline-quick-post',
    account: 'new',
    path: createDraftPath,
    prepare: async context => {
      await disconnectAfter(context, 'getPost{');
      await pressButton(context, 'actions.back');
      await openLink(context.page, 'quick-post');
      await fillField(context, 'media:quickPost.textLabel', OFFLINE_TEXT);
    },
  },
  {
    name: 'offline-editor',
    account: 'new',
    path: createDraftPath,
    prepare: editDraftOffline,
  },
  {
    name: 'offline-conflict',
    account: 'new',
    path: createDraftPath,
    prepare: async context => {
      await editDraftOffline(context);
      await pressButton(context, 'actions.back');
      await editDraftElsewhere(context.api);
      await setControl(context.page, 'isOnline', true);
      await pressButton(context, 'offline:rejectedCount', {count: 1});
    },
  },
];

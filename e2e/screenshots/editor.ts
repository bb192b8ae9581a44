import type {Post, PostList} from '../../src/lib/api/generatedApi';
import {addDays, getToday} from '../../src/lib/helpers/dates';
import type {Api} from '../support/api';
import {setControl} from '../support/app';
import {pressButton} from '../support/screenshotActions';
import type {Screenshot} from '../support/screenshotTypes';

const findDraftPath = async (api: Api) => {
  const today = getToday('Europe/Berlin');
  const {results} = await api.get<PostList>(
    `/posts?startDate=${today}&endDate=${addDays(today, 14)}`,
  );
  const drafts = results.filter(post => post.status === 'draft');
  return `posts/${(drafts.find(post => post.network.startsWith('linkedin')) ?? drafts[0]).id}`;
};

const createBlockedDraftPath = async (api: Api) => {
  const brand = await api.createBrand();
  const channel = await api.createChannel(brand.id, 'instagram');
  const post = await api.post<Post>('/posts', {
    channelId: channel.id,
    text: 'Three sketches, one survivor.\n\n[CLIENT] chose the one that we almost threw away.',
  });
  return `posts/${post.id}`;
};

export const screens: Screenshot[] = [
  {name: 'editor', path: findDraftPath},
  {
    name: 'editor-time',
    path: findDraftPath,
    prepare: async ({page, translate}) => {
      await page
        .getByRole('textbox', {name: translate('editor:text.label')})
        .waitFor();
      await page.getByRole('button', {name: /· \d\d:\d\d/}).click();
    },
  },
  {
    name: 'editor-preview',
    path: findDraftPath,
    prepare: async context => {
      await pressButton(context, 'actions.more');
      await pressButton(context, 'editor:preview.title');
      await context.page
        .getByRole('heading', {name: context.translate('editor:preview.title')})
        .waitFor();
    },
  },
  {name: 'editor-blocked', account: 'new', path: createBlockedDraftPath},
  {
    name: 'editor-instruction',
    path: findDraftPath,
    prepare: context => pressButton(context, 'editor:rewrite.custom'),
  },
  {
    name: 'editor-conflict',
    account: 'new',
    path: createBlockedDraftPath,
    prepare: async ({page, api, translate}) => {
      await page.route(
        '**/revisions',
        async route => {
          const path = route
            .request()
            .url()
            .replace(/^.*\/api\/v1/, '');
          await api.post(path, {
            baseRevision: 1,
            text: 'Three sketches. One made it.',
          });
          await route.continue();
        },
        {times: 1},
      );
      await page
        .getByRole('textbox', {name: translate('editor:text.label')})
        .fill('Three sketches, one survivor. Here is how we chose.');
      await page.getByText(translate('editor:conflict.title')).waitFor();
    },
  },
  {name: 'ideas', path: 'ideas'},
  {
    name: 'ideas-change',
    path: 'ideas',
    prepare: context => pressButton(context, 'actions.change'),
  },
  {
    name: 'ideas-dictation',
    path: 'ideas',
    prepare: async context => {
      await pressButton(context, 'ideas:dictation.start');
      await context.page
        .getByText(context.translate('ideas:dictation.listening'))
        .waitFor();
      await setControl(
        context.page,
        'spokenText',
        'The best question today came from the quietest person',
      );
    },
  },
];

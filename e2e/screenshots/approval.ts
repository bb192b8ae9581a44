import type {Post} from '../../src/lib/api/generatedApi';
import {openLink, restartApp} from '../support/app';
import {SERVER_URL} from '../support/environment';
import {
  createDraft,
  createReviewLink,
  REVIEW_WEEK_START,
} from '../support/reviews';
import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';
import {getNextWeekStart} from '../support/weeks';

const POST_TEXTS = {
  en: [
    'Three sketches, one survivor.\n\nHere is how we chose.',
    'A logo has to work on a paper cup first.\n\nSo that is where we test ours, before anybody sees a slide.',
  ],
  de: [
    'Drei Skizzen, eine bleibt.\n\nSo haben wir entschieden.',
    'Ein Logo muss zuerst auf dem Pappbecher wirken.\n\nDeshalb testen wir es dort, bevor jemand eine Folie sieht.',
  ],
  hu: [
    'Három vázlat, egy győztes.\n\nÍgy választottunk.',
    'Egy logónak először a papírpoháron kell működnie.\n\nEzért ott próbáljuk ki, mielőtt bárki diát látna.',
  ],
};

/** Returns a link with one waiting and one approved post, and the approved post. */
const createClientReview = async ({
  api,
  locale,
}: ScreenshotContext): Promise<{url: string; post: Post}> => {
  await api.patch('/me', {name: 'Mara Lindqvist'});
  await api.patch('/workspace', {
    name: 'Example Agency',
    whiteLabelColor: '#8A2D52',
  });
  const brand = await api.createBrand({name: 'Studio Elf', language: locale});
  const instagram = await api.createChannel(brand.id, 'instagram');
  const linkedIn = await api.createChannel(brand.id, 'linkedin_page');
  const imagePost = await createDraft(api, instagram.id, POST_TEXTS[locale][0]);
  const post = await createDraft(api, linkedIn.id, POST_TEXTS[locale][1], 2);
  await api.post(`/posts/${imagePost.id}/text-card`, {revision: 1});
  const url = await createReviewLink(api, [{...imagePost, revision: 2}, post]);
  await api.post(`/reviews/${url.split('/').at(-1)}/approve`, {
    postId: post.id,
    revision: 1,
    text: 'Bravo!',
    author: 'Elif Kaya',
  });
  return {url, post};
};

const openClientPage = async (context: ScreenshotContext) =>
  context.page.goto((await createClientReview(context)).url);

export const screens: Screenshot[] = [
  {name: 'review-flow', path: `review/${getNextWeekStart()}`},
  {
    name: 'review-flow-refusals',
    account: 'new',
    path: async api => {
      const brand = await api.createBrand();
      const linkedIn = await api.createChannel(brand.id);
      const instagram = await api.createChannel(brand.id, 'instagram');
      await createDraft(api, linkedIn.id, POST_TEXTS.en[1]);
      await createDraft(api, instagram.id, POST_TEXTS.en[0], 1);
      await createDraft(
        api,
        linkedIn.id,
        'What [CLIENT] taught us about pricing.',
        2,
      );
      return `review/${REVIEW_WEEK_START}`;
    },
    prepare: async ({page, translate}) => {
      const name = translate('approval:flow.all.approve');
      await page.getByRole('button', {name}).click();
      await page.getByRole('dialog').getByRole('button', {name}).click();
      await page
        .getByRole('button', {name: translate('actions.done'), exact: true})
        .waitFor();
    },
  },
  {
    name: 'review-history',
    account: 'new',
    prepare: async context => {
      const {page, translate} = context;
      const {post} = await createClientReview(context);
      await restartApp(page);
      await openLink(page, `posts/${post.id}`);
      await page.getByText('Bravo!', {exact: true}).waitFor();
      await page
        .getByRole('button', {name: translate('approval:thread.send')})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'review-actions',
    account: 'new',
    path: async api => {
      const channel = await api.createChannel((await api.createBrand()).id);
      const post = await createDraft(
        api,
        channel.id,
        'What [CLIENT] taught us about pricing.',
      );
      await api.post(`/posts/${post.id}/submit`, {revision: 1});
      return `posts/${post.id}`;
    },
  },
  {name: 'review-links', path: 'review-links'},
  {name: 'team', path: 'team'},
  {
    name: 'team-invite',
    path: 'team',
    prepare: ({page, translate}) =>
      page.getByRole('button', {name: translate('team:invite.open')}).click(),
  },
  {
    name: 'team-member',
    path: 'team',
    prepare: ({page}) => page.getByRole('button', {name: 'Réka Szabó'}).click(),
  },
  {name: 'workspaces', path: 'workspaces'},
  {name: 'branding', path: 'branding'},
  {name: 'client-page', account: 'new', prepare: openClientPage},
  {
    name: 'client-page-invalid',
    account: 'signedOut',
    prepare: ({page}) => page.goto(`${SERVER_URL}/review/unknown`),
  },
  {
    name: 'client-page-desktop',
    account: 'new',
    viewport: {width: 1280, height: 1100},
    prepare: openClientPage,
  },
];

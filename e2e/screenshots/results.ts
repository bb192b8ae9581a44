import type {Api} from '../support/api';
import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';

const PDF_RENDER_MS = 3000;

const chooseOption =
  (key: string) =>
  ({page, translate}: ScreenshotContext) =>
    page
      .getByRole('radio', {name: translate(key)})
      .first()
      .click();

const scrollToText =
  (key: string) =>
  ({page, translate}: ScreenshotContext) =>
    page.getByText(translate(key)).scrollIntoViewIfNeeded();

const openWithoutResults = (path: string) => async (api: Api) => {
  await api.createChannel((await api.createBrand()).id);
  return path;
};

export const screens: Screenshot[] = [
  {name: 'stats', path: 'stats'},
  {
    name: 'stats-followers',
    path: 'stats',
    prepare: chooseOption('stats:metrics.followers'),
  },
  {
    name: 'stats-rankings',
    path: 'stats',
    prepare: scrollToText('stats:rankings.learning'),
  },
  {
    name: 'stats-posts',
    path: 'stats',
    prepare: chooseOption('stats:sections.posts'),
  },
  {
    name: 'stats-competitors',
    path: 'stats',
    prepare: chooseOption('stats:sections.competitors'),
  },
  {name: 'stats-empty', account: 'new', path: openWithoutResults('stats')},
  {name: 'inbox', path: 'inbox'},
  {name: 'inbox-empty', account: 'new', path: openWithoutResults('inbox')},
  {name: 'reports', path: 'reports'},
  {
    name: 'report',
    path: 'reports',
    prepare: async ({page, translate}) => {
      await page
        .getByRole('button', {name: /^Nordlicht/})
        .first()
        .click();
      await page
        .getByRole('button', {name: translate('reports:share')})
        .waitFor();
      // Chromium's PDF viewer sends no event when it has drawn a page.
      await page.waitForTimeout(PDF_RENDER_MS);
    },
  },
  {
    name: 'integrations',
    path: 'connections',
    prepare: scrollToText('reports:notion.footnote'),
  },
];

import type {Network} from '../../src/types/domain';
import {setControl} from '../support/app';
import {connectChannel} from '../support/networks';
import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';

const TEXTS = {
  en: 'Doors open in ten minutes.\nForty chairs, one flip chart, no slides.',
  de: 'In zehn Minuten geht es los.\nVierzig Stühle, ein Flipchart, keine Folien.',
  hu: 'Tíz perc múlva kezdünk.\nNegyven szék, egy tábla, semmi dia.',
};

const pressButton = ({page, translate}: ScreenshotContext, key: string) =>
  page
    .getByRole('button', {name: translate(`media:${key}`, {position: 1})})
    .click();

const writePost = async (
  {page, locale, translate}: ScreenshotContext,
  ...serviceNames: string[]
) => {
  for (const name of serviceNames) {
    await page.getByRole('checkbox', {name}).first().click();
  }
  const textField = page.getByRole('textbox', {
    name: translate('media:quickPost.textLabel'),
  });
  await textField.fill(TEXTS[locale]);
  await textField.blur();
};

const writePostWithCard = async (context: ScreenshotContext) => {
  await writePost(context, 'LinkedIn', 'Instagram');
  await pressButton(context, 'add.makeTextCard');
};

const writePostWithPhoto = async (context: ScreenshotContext) => {
  await writePostWithCard(context);
  await setControl(context.page, 'mediaPicker', 'samplePhoto');
  await pressButton(context, 'add.title');
  await pressButton(context, 'add.library');
};

const buildOptionsScreenshot = (
  network: Network,
  lastTextKey: string,
): Screenshot => ({
  name: `quick-post-${network}`,
  account: 'new',
  path: async api => {
    const brand = await api.createBrand();
    await connectChannel(api, brand.id, network);
    return 'quick-post';
  },
  prepare: ({page, translate}) =>
    page
      .getByText(translate(`media:${lastTextKey}`))
      .last()
      .scrollIntoViewIfNeeded(),
});

const buildSheetScreenshot = (
  name: string,
  writeContent: typeof writePostWithCard,
  buttonKey: string,
): Screenshot => ({
  name,
  path: 'quick-post',
  prepare: async context => {
    await writeContent(context);
    await pressButton(context, buttonKey);
  },
});

export const screens: Screenshot[] = [
  {name: 'quick-post', path: 'quick-post', prepare: writePostWithCard},
  buildSheetScreenshot(
    'quick-post-schedule',
    writePostWithCard,
    'quickPost.schedule',
  ),
  buildOptionsScreenshot('tiktok', 'tiktok.musicPolicy'),
  buildOptionsScreenshot('youtube', 'youtube.tagsHint'),
  buildSheetScreenshot('media-add', writePostWithCard, 'add.title'),
  buildSheetScreenshot('media-item', writePostWithPhoto, 'item.name.image'),
  buildSheetScreenshot('media-crop', writePostWithPhoto, 'framing.title'),
  {name: 'canva-designs', path: 'canva-designs'},
];

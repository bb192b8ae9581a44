import type {Api} from '../support/api';
import {generateDraftFromIdea} from '../support/masking';
import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';

const pressButton = ({page, translate}: ScreenshotContext, key: string) =>
  page.getByRole('button', {name: translate(key)}).click();

const createSentTextPath = async (api: Api): Promise<string> => {
  const postId = await generateDraftFromIdea(
    api,
    'Jonas Albrecht from Hartmann Logistik GmbH took the €4,000 workshop after we cut the proposal to one page.',
  );
  return `posts/${postId}/sent-text`;
};

export const screens: Screenshot[] = [
  {name: 'privacy', path: 'privacy'},
  {
    name: 'privacy-add-word',
    path: 'privacy',
    prepare: context => pressButton(context, 'masking:addTerm.title'),
  },
  {
    name: 'privacy-preview',
    path: 'privacy',
    prepare: async context => {
      const {page, translate} = context;
      await pressButton(context, 'masking:preview.title');
      await page
        .getByRole('dialog')
        .getByRole('textbox')
        .fill(translate('masking:preview.placeholder'));
      await pressButton(context, 'masking:preview.submit');
      await page.getByRole('dialog').getByText('[AMOUNT]').waitFor();
    },
  },
  {name: 'sent-text', account: 'new', path: createSentTextPath},
  {name: 'voice', path: 'voice'},
  {
    name: 'voice-samples',
    path: 'voice',
    prepare: ({page, translate}) =>
      page
        .getByRole('button', {name: translate('voice:samples.remove')})
        .first()
        .scrollIntoViewIfNeeded(),
  },
  {
    name: 'voice-import',
    path: 'voice',
    prepare: context => pressButton(context, 'voice:import.title'),
  },
  {
    name: 'voice-empty',
    account: 'new',
    path: async api => {
      await api.createBrand();
      return 'voice';
    },
  },
];

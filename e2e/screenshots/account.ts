import {LANGUAGE_NAMES} from '../../src/lib/helpers/languages';
import {generateEmail} from '../support/api';
import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';

const selectLanguage = ({page, locale}: ScreenshotContext) =>
  page.getByRole('radio', {name: LANGUAGE_NAMES[locale]}).click();

export const screens: Screenshot[] = [
  {name: 'sign-in', account: 'signedOut', prepare: selectLanguage},
  {
    name: 'sign-in-code',
    account: 'signedOut',
    prepare: async context => {
      const {page, translate} = context;
      await selectLanguage(context);
      await page.getByRole('textbox').fill(generateEmail());
      await page
        .getByRole('button', {name: translate('account:signIn.sendCode')})
        .click();
      await page
        .getByRole('textbox', {name: translate('account:signIn.code')})
        .fill('482');
    },
  },
  {name: 'settings', path: 'settings'},
];

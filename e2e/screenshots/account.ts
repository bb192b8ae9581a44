import type {BrandList, Me} from '../../src/lib/api/generatedApi';
import {LANGUAGE_NAMES} from '../../src/lib/helpers/languages';
import {generateEmail, type Api} from '../support/api';
import {runManagementCommand} from '../support/management';
import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';

const selectLanguage = ({page, locale}: ScreenshotContext) =>
  page.getByRole('radio', {name: LANGUAGE_NAMES[locale]}).click();

const advanceOnboarding = async (
  {page, translate}: ScreenshotContext,
  stepNames: string[],
) => {
  await page
    .getByRole('textbox', {name: translate('brands:fields.name')})
    .fill('Nordlicht');
  for (const stepName of stepNames) {
    await page
      .getByRole('button', {name: translate('actions.continue'), exact: true})
      .click();
    await page
      .getByRole('heading', {
        name: translate(`brands:onboarding.${stepName}Title`),
      })
      .waitFor();
  }
};

const expirePlan = async (api: Api) => {
  await api.createChannel((await api.createBrand()).id);
  await runManagementCommand(
    'set_plan',
    (await api.get<Me>('/me')).email,
    'expired',
  );
};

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
  {name: 'onboarding-brand', account: 'new'},
  {
    name: 'onboarding-channels',
    account: 'new',
    prepare: context => advanceOnboarding(context, ['channels']),
  },
  {
    name: 'onboarding-voice',
    account: 'new',
    prepare: context => advanceOnboarding(context, ['channels', 'voice']),
  },
  {
    name: 'onboarding-connections',
    account: 'new',
    prepare: context =>
      advanceOnboarding(context, ['channels', 'voice', 'connections']),
  },
  {
    name: 'read-only',
    account: 'new',
    path: api => expirePlan(api).then(() => 'week'),
  },
  {
    name: 'plan-expired',
    account: 'new',
    path: api => expirePlan(api).then(() => 'plan'),
  },
  {name: 'settings', path: 'settings'},
  {name: 'brands', path: 'brands'},
  {name: 'brand-new', path: 'brand'},
  {
    name: 'brand-form',
    path: async api =>
      `brand/${(await api.get<BrandList>('/brands')).results[1].id}`,
  },
  {name: 'plan', path: 'plan'},
  {name: 'account', path: 'account'},
  {
    name: 'account-deletion',
    path: 'account',
    prepare: ({page, translate}) =>
      page
        .getByRole('button', {name: translate('account:deletion.action')})
        .click(),
  },
];

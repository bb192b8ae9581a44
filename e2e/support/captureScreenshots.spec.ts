import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Page, Request} from '@playwright/test';
import {createInstance} from 'i18next';
import {LANGUAGES, type Language} from '../../src/types/domain';
import {createAccount, type Account} from './api';
import {launchApp, openLink} from './app';
import {expect, test} from './fixtures';
import type {Screenshot, ScreenshotContext} from './screenshotTypes';

const DEMO_EMAIL = 'demo@weekvoice.example';
const DEFINITION_DIRECTORY = path.resolve('e2e/screenshots');
const IDLE_DURATION_MS = 300;
const PHONE_VIEWPORT = {
  width: Number(process.env.WIDTH ?? 390),
  height: Number(process.env.HEIGHT ?? 844),
};

/** Applies the comma-separated filter in the environment variable `name`. An entry is a prefix. */
const isSelected = (name: string, value: string): boolean =>
  (process.env[name] ?? '').split(',').some(prefix => value.startsWith(prefix));

const screens = readdirSync(DEFINITION_DIRECTORY)
  .flatMap(
    (fileName): Screenshot[] =>
      require(path.join(DEFINITION_DIRECTORY, fileName)).screens,
  )
  .filter(screen => isSelected('SCREENS', screen.name));
const locales = LANGUAGES.filter(locale => isSelected('LOCALES', locale));
const themes = (['light', 'dark'] as const).filter(theme =>
  isSelected('THEMES', theme),
);

const loadTranslator = (
  locale: Language,
): Promise<ScreenshotContext['translate']> => {
  const directory = `src/locales/${locale}`;
  const namespaces = readdirSync(directory).map(fileName => [
    path.parse(fileName).name,
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  ]);
  return createInstance().init({
    lng: locale,
    defaultNS: 'common',
    resources: {[locale]: Object.fromEntries(namespaces)},
    interpolation: {escapeValue: false},
  });
};

/** Returns a function that waits until `page` has had no request in flight for IDLE_DURATION_MS. */
const trackRequests = (page: Page): (() => Promise<void>) => {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = 0;
  const finishRequest = (request: Request) => {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  };
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);
  page.on('load', () => pendingRequests.clear());

  return async () => {
    lastActivityTime = Date.now();
    const isIdle = () =>
      pendingRequests.size === 0 &&
      Date.now() - lastActivityTime > IDLE_DURATION_MS;
    await expect.poll(isIdle, {intervals: [50]}).toBe(true);
  };
};

test.use({
  deviceScaleFactor: Number(process.env.SCALE ?? 2),
});

let demoAccount: Account;

test.beforeAll(async () => {
  demoAccount = await createAccount({email: DEMO_EMAIL});
});

test.afterAll(() => demoAccount.api.patch('/me', {locale: 'en'}));

for (const locale of locales) {
  for (const theme of themes) {
    test(`captures every screen in ${locale}, ${theme}`, async ({page}) => {
      const translate = await loadTranslator(locale);
      const waitUntilIdle = trackRequests(page);
      await page.emulateMedia({colorScheme: theme});
      await demoAccount.api.patch('/me', {locale});
      let isDemoAppOpen = false;

      for (const {
        name,
        account: accountKind = 'demo',
        path: screenPath,
        viewport = PHONE_VIEWPORT,
        prepare,
      } of screens) {
        await test.step(name, async () => {
          await page.setViewportSize(viewport);
          const account =
            accountKind === 'new' ? await createAccount({locale}) : demoAccount;
          const link =
            typeof screenPath === 'function'
              ? await screenPath(account.api)
              : screenPath;
          if (isDemoAppOpen && accountKind === 'demo') {
            await openLink(page, 'week');
          } else {
            await launchApp(page, accountKind === 'signedOut' ? null : account);
          }
          if (link) {
            await openLink(page, link);
          }
          await prepare?.({page, api: account.api, locale, translate});
          await waitUntilIdle();
          await page.screenshot({
            path: `build/screenshots/${name}.${locale}.${theme}.png`,
          });
          isDemoAppOpen = accountKind === 'demo' && !prepare;
        });
      }
    });
  }
}

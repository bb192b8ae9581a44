import {expect, type Locator, type Page} from '@playwright/test';
import type {ControlValue} from '../../dev/fakes/DeviceControls';
import type {Account} from './api';

export const setControl = (
  page: Page,
  name: string,
  value: ControlValue,
): Promise<void> =>
  page.evaluate(
    control => window.deviceControls.setValue(control.name, control.value),
    {name, value},
  );

/** Returns what the fakes recorded under `name`, such as `openedUrl` or `copiedText`. */
export const listDeviceEvents = (
  page: Page,
  name: string,
): Promise<unknown[]> =>
  page.evaluate(eventName => window.deviceControls.listEvents(eventName), name);

/** Opens a screen by its path in src/navigation/deepLinks.ts. */
export const openLink = (page: Page, path: string): Promise<void> =>
  setControl(page, 'incomingUrl', `weekvoice://${path}`);

const waitForLaunch = async (page: Page): Promise<void> => {
  await page.locator('#root > *').waitFor();
  await expect(page.getByTestId('launch-screen')).toHaveCount(0);
};

/** Starts a newly installed app, signed in as `account` unless it is null. */
export const launchApp = async (
  page: Page,
  account: Account | null,
  path?: string,
): Promise<void> => {
  await page.goto('/preview/blank');
  await page.evaluate(tokens => {
    localStorage.clear();
    sessionStorage.clear();
    if (tokens) {
      localStorage.setItem('secure:tokens', JSON.stringify(tokens));
    }
  }, account?.tokens);
  await page.goto('/preview');
  await waitForLaunch(page);
  if (path) {
    await openLink(page, path);
  }
};

/** Restarts the app with its stored data and control values. */
export const restartApp = async (page: Page): Promise<void> => {
  await page.reload();
  await waitForLaunch(page);
};

/** Confirms the open picker with `YYYY-MM-DD HH:mm`, `YYYY-MM-DD` or `HH:mm`. */
export const confirmPicker = async (
  page: Page,
  value: string,
): Promise<void> => {
  await page.getByRole('textbox', {name: 'Picker value'}).fill(value);
  await page.getByRole('button', {name: 'Confirm picker'}).click();
};

export const getButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', {name, exact: true});

/** Unlike `getByText`, skips the hidden screens that the navigators keep mounted. */
export const getVisibleText = (
  page: Page,
  text: string | RegExp,
  options?: {exact: boolean},
): Locator => page.getByText(text, options).filter({visible: true});

import {test as baseTest, expect} from '@playwright/test';
import type {Brand, Channel} from '../../src/lib/api/generatedApi';
import {createAccount, type Account, type Api} from './api';
import {launchApp} from './app';
import {collectPageErrors} from './pageChecks';

interface Fixtures {
  /** A new account with an empty workspace. */
  account: Account;
  api: Api;
  /** "Nordlicht": English, Europe/Berlin, Monday and Wednesday. */
  brand: Brand;
  /** A LinkedIn profile of `brand`, not connected. */
  linkedInChannel: Channel;
  /** Launches `page` signed in as `account`. Without a brand, it opens on Onboarding. */
  openApp: (path?: string) => Promise<void>;
  pageErrors: string[];
}

export const test = baseTest.extend<Fixtures>({
  account: async ({}, provide) => provide(await createAccount()),
  api: ({account}, provide) => provide(account.api),
  brand: async ({api}, provide) => provide(await api.createBrand()),
  linkedInChannel: async ({api, brand}, provide) =>
    provide(await api.createChannel(brand.id)),
  openApp: ({page, account}, provide) =>
    provide(path => launchApp(page, account, path)),
  pageErrors: [
    async ({context}, provide) => {
      const errors = await collectPageErrors(context);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};

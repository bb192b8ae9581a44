import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {getButton, getVisibleText, openLink} from './support/app';
import {giveConsent} from './support/consent';
import {STANDIN_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {
  connectCalendarByLink,
  connectRevokedCalendar,
  generateCalendarUrl,
  generateFeedUrl,
} from './support/sources';
import {listLlmRequests} from './support/standIns';
import {getNextWeekPath} from './support/weeks';

const SOURCE_TITLES =
  /Leadership programme|Strategy workshop with|Pricing review/;
const SENSITIVE_VALUES = /Brightwater|Falkenrath|Keller|Reinholt|48,000|12,500/;

const chooseProvider = async (page: Page, name: RegExp) => {
  await getButton(page, 'Add a source').click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
};

test('a calendar, a won deal and news become drafts without names or amounts', async ({
  page,
  api,
  openApp,
}) => {
  const brand = await api.createBrand({postingDays: [0, 1, 2, 3, 4]});
  await api.createChannel(brand.id);
  await openApp('connections');

  await chooseProvider(page, /Google Calendar/);
  await giveConsent(getButton(page, 'Continue in browser'));
  await chooseProvider(page, /HubSpot/);
  await giveConsent(getButton(page, 'Continue in browser'));
  await chooseProvider(page, /News feed/);
  await page.getByRole('textbox').fill(generateFeedUrl());
  await getButton(page, 'Connect').click();
  await expect(
    getButton(page, /3 events|1 closed deal|2 articles/),
  ).toHaveCount(3);
  await openLink(page, getNextWeekPath());
  await getButton(page, 'Generate week').click();

  await expect(
    getVisibleText(page, /^From a won deal: Leadership programme/),
  ).toBeVisible();
  await expect(
    getVisibleText(page, /^From your calendar: Strategy workshop/),
  ).toBeVisible();
  await expect(getVisibleText(page, /^From the news: Survey/)).toBeVisible();
  const requests = (await listLlmRequests()).filter(text =>
    SOURCE_TITLES.test(text),
  );
  expect(requests.join()).toContain('Leadership programme for [CLIENT');
  expect(requests.join()).not.toMatch(SENSITIVE_VALUES);
});

test('a denied consent is explained', async ({page, api, openApp}) => {
  await api.createBrand();
  await openApp('connections');

  await getButton(page, /^Notes/).click();
  await giveConsent(getButton(page, 'Continue in browser'), {decision: 'Deny'});

  await expect(page.getByRole('alert')).toContainText('Access wasn’t allowed');
});

test('a wrong password can be corrected in the same form', async ({
  page,
  api,
  openApp,
}) => {
  await api.createBrand();
  await openApp('connections');
  await chooseProvider(page, /CalDAV/);
  await page
    .getByLabel('Server address')
    .fill(`${STANDIN_URL}/caldav.example/`);
  await page.getByLabel('Username').fill(randomUUID());

  await page.getByLabel('App password').fill('wrong');
  await getButton(page, 'Connect').click();
  await expect(page.getByText(/weren’t accepted/)).toBeVisible();
  await page.getByLabel('App password').fill('app-password');
  await getButton(page, 'Connect').click();

  await expect(getButton(page, /CalDAV calendar.*3 events/)).toBeVisible();
});

test('disconnecting removes the source', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  await connectCalendarByLink(api, brand.id);
  await openApp('connections');
  await getButton(page, /^Work/).click();

  await getButton(page, 'Disconnect').click();
  await page
    .getByRole('dialog')
    .filter({hasText: 'Disconnect this source?'})
    .getByRole('button', {name: 'Disconnect'})
    .click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, /^Calendar.*Connect$/)).toBeVisible();
});

test('Sync now finds a revoked link, and Reconnect replaces it', async ({
  page,
  api,
  brand,
  openApp,
}) => {
  await connectRevokedCalendar(api, brand.id);
  await openApp('connections');
  await getButton(page, /^Work/).click();

  await getButton(page, 'Sync now').click();
  await expect(page.getByRole('alert')).toContainText('Copy a new one');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Reconnect'})
    .click();
  await page.getByRole('textbox').fill(generateCalendarUrl());
  await getButton(page, 'Connect').click();

  await expect(getButton(page, /^Work.*3 events.*Connected$/)).toBeVisible();
});

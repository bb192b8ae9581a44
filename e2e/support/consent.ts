import {randomUUID} from 'node:crypto';
import type {Locator} from '@playwright/test';

interface ConsentOptions {
  /** The stand-ins keep their state by account. The default is a new one. */
  account?: string;
  decision?: 'Allow' | 'Deny';
}

/** Presses `button` and answers the consent page that it opens. */
export const giveConsent = async (
  button: Locator,
  {account = randomUUID(), decision = 'Allow'}: ConsentOptions = {},
): Promise<void> => {
  const [consentPage] = await Promise.all([
    button.page().waitForEvent('popup'),
    button.click(),
  ]);
  await consentPage.getByRole('textbox', {name: 'Account'}).fill(account);
  await Promise.all([
    consentPage.waitForEvent('close'),
    consentPage
      .getByRole('button', {name: decision})
      .click({noWaitAfter: true}),
  ]);
};

/** Allows every scope without a browser, and returns the result id. */
export const fetchConsentResult = async (
  authorizationUrl: string,
  account: string = randomUUID(),
): Promise<string> => {
  const form = new URLSearchParams({account, decision: 'allow'});
  const scopes = new URL(authorizationUrl).searchParams.get('scope');
  scopes?.split(/[ ,]/).forEach(scope => form.append('scope', scope));
  const response = await fetch(authorizationUrl, {method: 'POST', body: form});
  return new URL(response.url).searchParams.get('result')!;
};

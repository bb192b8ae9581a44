import type {CoreDevice} from '../../types/device/core';
import {createApiError} from '../api/apiError';

const RETURN_URL_PATTERN = /^weekvoice:\/\/oauth\/?(?:\?result=([\w-]+))?/;
/** The app can reach the foreground shortly before it receives the link that opened it. */
export const RETURN_LINK_TIMEOUT_MS = 1500;

export const EXPIRED_CONSENT_ERROR = createApiError('authorization_expired');

const receivedUrls = new Set<string>();

/** True for a return link that no request waited for, as after the system ended the app. */
export const isUnexpectedReturnUrl = (url: string): boolean =>
  RETURN_URL_PATTERN.test(url) && !receivedUrls.has(url);

/** Opens a consent page. Resolves to the result id, or to null if the user returns without one. */
export const requestConsent = (
  {links, lifecycle}: Pick<CoreDevice, 'links' | 'lifecycle'>,
  authorizationUrl: string,
): Promise<string | null> => {
  const cleanups: (() => void)[] = [];
  return new Promise<string | null>((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const handleUrl = (url: string) => {
      const match = RETURN_URL_PATTERN.exec(url);
      if (match === null) {
        return;
      }
      receivedUrls.add(url);
      if (match[1]) {
        resolve(match[1]);
      } else {
        reject(EXPIRED_CONSENT_ERROR);
      }
    };
    const handleLifecycle = (isForeground: boolean) => {
      clearTimeout(timer);
      if (isForeground) {
        timer = setTimeout(() => resolve(null), RETURN_LINK_TIMEOUT_MS);
      }
    };
    cleanups.push(
      links.subscribe(handleUrl),
      lifecycle.subscribe(handleLifecycle),
      () => clearTimeout(timer),
    );
    links.openUrl(authorizationUrl).catch(reject);
  }).finally(() => cleanups.forEach(cleanup => cleanup()));
};

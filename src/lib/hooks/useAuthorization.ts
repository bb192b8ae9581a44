import {useCallback} from 'react';
import type {AuthorizationUrl} from '../api/generatedApi';
import {requestConsent} from '../services/browserConsent';
import {useDevice} from './useDevice';

type Authorize = (
  startAuthorization: () => Promise<AuthorizationUrl>,
) => Promise<string | null>;

/** Runs an OAuth consent in the system browser. The result id is null if the user cancelled. */
export const useAuthorization = (): Authorize => {
  const device = useDevice();
  return useCallback(
    async startAuthorization => {
      const {authorizationUrl} = await startAuthorization();
      return requestConsent(device, authorizationUrl);
    },
    [device],
  );
};

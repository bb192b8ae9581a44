import {isApiError} from '../../lib/api/apiError';
import type {Source, SourceCredentialRequest} from '../../lib/api/generatedApi';
import type {FormProviderName} from './sourceProviders';

type FailureReason = NonNullable<Source['failureReason']>;

export interface SourceFormValues {
  url: string;
  host: string;
  port: string;
  username: string;
  password: string;
  brandIds: string[];
}

export const IMAP_TLS_PORT = 993;

export const buildCredentialRequest = (
  provider: FormProviderName,
  {url, host, port, username, password}: SourceFormValues,
): SourceCredentialRequest => {
  switch (provider) {
    case 'caldav':
      return {url, username, password};
    case 'imap':
      return {host, port: Number(port), username, password};
    default:
      return {url};
  }
};

/** Returns why the server could not read the source, if that is what `error` reports. */
export const findFailureReason = (error: unknown): FailureReason | null => {
  if (!isApiError(error)) {
    return null;
  }
  if (error.fields.some(({field}) => field === 'url' || field === 'host')) {
    return 'invalid_url';
  }
  return error.code === 'source_unreadable'
    ? (error.details.reason as FailureReason)
    : null;
};

export const getFieldAtFault = (
  provider: FormProviderName,
  reason: FailureReason,
): 'url' | 'host' | 'password' => {
  const hasPassword = provider === 'caldav' || provider === 'imap';
  if (hasPassword && reason === 'credential_expired') {
    return 'password';
  }
  return provider === 'imap' ? 'host' : 'url';
};

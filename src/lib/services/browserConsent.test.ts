import {createEmitter} from '../helpers/emitter';
import {
  isUnexpectedReturnUrl,
  requestConsent,
  RETURN_LINK_TIMEOUT_MS,
} from './browserConsent';

const startConsent = (openUrl = async () => {}) => {
  const urls = createEmitter<string>();
  const foregroundStates = createEmitter<boolean>();
  const links = {
    openUrl,
    openAppSettings: async () => {},
    getInitialUrl: async () => null,
    subscribe: urls.subscribe,
  };
  const lifecycle = {
    isForeground: () => true,
    subscribe: foregroundStates.subscribe,
  };
  const result = requestConsent({links, lifecycle}, 'https://example.com');
  return {result, urls, foregroundStates};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves to the result id and ignores other links', async () => {
  const {result, urls} = startConsent();

  urls.emit('weekvoice://week');
  urls.emit('weekvoice://oauth?result=abc-1#_=_');

  await expect(result).resolves.toBe('abc-1');
});

it('resolves to null when the user returns without a link', async () => {
  const {result, foregroundStates} = startConsent();

  foregroundStates.emit(true);
  jest.advanceTimersByTime(RETURN_LINK_TIMEOUT_MS);

  await expect(result).resolves.toBeNull();
});

it('keeps waiting while the app is in the background', async () => {
  const {result, urls, foregroundStates} = startConsent();

  foregroundStates.emit(true);
  foregroundStates.emit(false);
  jest.advanceTimersByTime(10 * RETURN_LINK_TIMEOUT_MS);
  urls.emit('weekvoice://oauth?result=abc');

  await expect(result).resolves.toBe('abc');
});

it('rejects a link without a result as expired', async () => {
  const {result, urls} = startConsent();

  urls.emit('weekvoice://oauth');

  await expect(result).rejects.toMatchObject({code: 'authorization_expired'});
});

it('rejects when the browser cannot be opened', async () => {
  const {result} = startConsent(() => Promise.reject(new Error('no browser')));

  await expect(result).rejects.toThrow('no browser');
});

it('reports only a link that no request received as unexpected', () => {
  startConsent().urls.emit('weekvoice://oauth?result=received');

  expect(isUnexpectedReturnUrl('weekvoice://oauth?result=received')).toBe(
    false,
  );
  expect(isUnexpectedReturnUrl('weekvoice://oauth?result=late')).toBe(true);
});

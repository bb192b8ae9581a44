import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState, Linking, Share} from 'react-native';
import {createNativeCore} from './core';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
}));
jest.mock('axios', () => ({getAdapter: jest.fn()}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-modal-datetime-picker', () => ({}));

const {connectivity, lifecycle, links, sharing} = createNativeCore(
  'https://api.example',
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [handleChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  handleChange({isConnected} as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([
  ['active', [true]],
  ['background', [false]],
  ['inactive', []],
] as const)(
  'reports the app state %s as isForeground=%j',
  (state, expected) => {
    const listener = jest.fn();
    lifecycle.subscribe(listener);
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock
      .lastCall!;

    handleChange(state);

    expect(listener.mock.calls.flat()).toEqual(expected);
  },
);

it('reports the URL of an incoming link', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  handleLink({url: 'weekvoice://ideas'});

  expect(listener).toHaveBeenCalledWith('weekvoice://ideas');
});

it('rejects when no app opens a URL', async () => {
  const error = new Error('Unable to open URL');
  jest.mocked(Linking.openURL).mockRejectedValue(error);

  await expect(links.openUrl('https://example.com')).rejects.toBe(error);
});

it.each([Share.sharedAction, Share.dismissedAction])(
  'resolves when the share sheet ends with %s',
  async action => {
    jest.spyOn(Share, 'share').mockResolvedValue({action});

    await expect(sharing.shareText('A post')).resolves.toBeUndefined();
  },
);

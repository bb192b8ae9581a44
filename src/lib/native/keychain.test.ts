import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type UserCredentials,
} from 'react-native-keychain';
import {keychainStorage} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const SERVICE = 'app.weekvoice.tokens';

it('stores a value that a background fetch can read while the phone is locked', async () => {
  await keychainStorage.setItem('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
    service: SERVICE,
    accessible: 'afterFirstUnlock',
  });
});

it('reads a stored value', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({password: 'secret'} as UserCredentials);

  expect(await keychainStorage.getItem('tokens')).toBe('secret');
});

it('reads a missing value as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychainStorage.getItem('tokens')).toBeNull();
});

it('rejects when the system denies access', async () => {
  const error = new Error('User interaction is not allowed.');
  jest.mocked(getGenericPassword).mockRejectedValue(error);

  await expect(keychainStorage.getItem('tokens')).rejects.toBe(error);
});

it("removes only the key's own service", async () => {
  await keychainStorage.removeItem('tokens');

  expect(resetGenericPassword).toHaveBeenCalledWith({service: SERVICE});
});

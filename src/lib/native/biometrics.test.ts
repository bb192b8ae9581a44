import ReactNativeBiometrics from 'react-native-biometrics';
import {biometrics} from './biometrics';

const isSensorAvailable = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'isSensorAvailable',
);
const simplePrompt = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'simplePrompt',
);
const LABELS = {prompt: 'Approve', cancel: 'Cancel', usePasscode: 'Passcode'};

beforeEach(() => {
  isSensorAvailable.mockResolvedValue({available: true});
});

it('reports a confirmation', async () => {
  simplePrompt.mockResolvedValue({success: true});

  expect(await biometrics.confirmIdentity(LABELS)).toBe('confirmed');
});

it('reports a cancellation', async () => {
  simplePrompt.mockResolvedValue({success: false, error: 'User cancellation'});

  expect(await biometrics.confirmIdentity(LABELS)).toBe('cancelled');
});

it('reports a lockout as a failure', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.confirmIdentity(LABELS)).toBe('failed');
});

it('reports a phone without a screen lock', async () => {
  isSensorAvailable.mockResolvedValue({available: false});

  expect(await biometrics.confirmIdentity(LABELS)).toBe('unavailable');
});

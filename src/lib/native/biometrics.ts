import ReactNativeBiometrics from 'react-native-biometrics';
import type {Biometrics} from '../../types/device/phone';

const authenticator = new ReactNativeBiometrics({allowDeviceCredentials: true});

export const biometrics: Biometrics = {
  confirmIdentity: async ({prompt, cancel, usePasscode}) => {
    try {
      const {available} = await authenticator.isSensorAvailable();
      if (!available) {
        return 'unavailable';
      }
      const {success} = await authenticator.simplePrompt({
        promptMessage: prompt,
        cancelButtonText: cancel,
        fallbackPromptMessage: usePasscode,
      });
      return success ? 'confirmed' : 'cancelled';
    } catch {
      // The library rejects on a lockout and on every other system error.
      return 'failed';
    }
  },
};

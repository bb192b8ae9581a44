import type {DeviceRequest} from '../api/generatedApi';
import {LIMITS} from '../api/generatedLimits';
import type {PhoneContext} from './phoneContext';

const TOKEN_KEY = 'installationToken.v1';
const MAX_DEVICE_NAME_LENGTH = LIMITS.DeviceRequest.deviceName.maxLength;

/** Resolves to whether the server's PushGateway accepted this installation. */
export const registerDevice = async ({
  device,
  apiClient,
}: PhoneContext): Promise<boolean> => {
  // There is no push vendor to issue a token, so each installation generates its own.
  const token =
    (await device.storage.getItem(TOKEN_KEY)) ?? device.generateId();
  await device.storage.setItem(TOKEN_KEY, token);
  const nameCharacters = [...(await device.info.getDeviceName())];
  const body: DeviceRequest = {
    token,
    deviceName: nameCharacters.slice(0, MAX_DEVICE_NAME_LENGTH).join(''),
  };
  const {error} = await apiClient.sendRequest({
    url: '/devices',
    method: 'POST',
    body,
  });
  return error === undefined;
};

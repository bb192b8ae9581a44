import {AxiosError} from 'axios';
import type {Transport} from '../../src/types/device/core';
import type {Control} from './DeviceControls';

/** Wraps `transport`, so that requests fail while `isOnline` is false. */
export const createInterruptibleTransport = (
  transport: Transport,
  isOnline: Control<boolean>,
): Transport => ({
  httpAdapter: async config => {
    if (!isOnline.getValue()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return transport.httpAdapter(config);
  },
  openSocket: transport.openSocket,
});

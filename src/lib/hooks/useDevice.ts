import type {Device} from '../../types/device/device';
import {useRuntime} from './useRuntime';

export const useDevice = (): Device => useRuntime().device;

import type {Device} from '../../types/device/device';
import {createNativeCore} from './core';
import {createNativeDictation} from './dictation';
import {createNativeDocuments} from './documents';
import {createNativeLocation} from './location';
import {createNativeMedia} from './media';
import {createNativePhone} from './phone';
import {createNativePostSharing} from './postSharing';
import {createNativeReports} from './reports';

export const createNativeDevice = (apiUrl: string): Device => ({
  ...createNativeCore(apiUrl),
  ...createNativeDictation(),
  ...createNativeDocuments(),
  ...createNativeLocation(),
  ...createNativeMedia(),
  ...createNativePhone(),
  ...createNativePostSharing(),
  ...createNativeReports(),
});

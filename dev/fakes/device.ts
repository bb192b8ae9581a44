import type {Device} from '../../src/types/device/device';
import type {DeviceControls} from './DeviceControls';
import {createFakeCore, type FakeEnvironment} from './core';
import {createFakeDictation} from './dictation';
import {createFakeDocuments} from './documents';
import {createFakeLocation} from './location';
import {createFakeMedia} from './media';
import {createFakePhone} from './phone';
import {createFakePostSharing} from './postSharing';
import {createFakeReports} from './reports';

export const createFakeDevice = (
  controls: DeviceControls,
  environment: FakeEnvironment,
): Device => ({
  ...createFakeCore(controls, environment),
  ...createFakeDictation(controls),
  ...createFakeDocuments(controls),
  ...createFakeLocation(controls),
  ...createFakeMedia(controls),
  ...createFakePhone(controls, environment.storage),
  ...createFakePostSharing(controls),
  ...createFakeReports(controls),
});

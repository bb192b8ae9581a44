import type {PostSharingDevice} from '../../src/types/device/postSharing';
import type {DeviceControls} from './DeviceControls';

export const createFakePostSharing = (
  controls: DeviceControls,
): PostSharingDevice => ({
  shareMedia: async (media, text) =>
    controls.recordEvent('sharedMedia', {
      text,
      mediaIds: media.map(({id}) => id),
    }),
});

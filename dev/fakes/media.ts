import {v4 as generateUuid} from 'uuid';
import type {
  LocalMediaFile,
  MediaDevice,
  MediaPickRequest,
  MediaPickResult,
} from '../../src/types/device/media';
import type {DeviceControls} from './DeviceControls';

// Hills and a sun at 9:16, which is too tall for Instagram.
const SAMPLE_PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAFoAAACgAgMAAADxz5PuAAAADFBMVEX2yXj/9NYSjIYKUGRUl+FYAAABT0lEQVR42u2UMU7EMBBFX8aL5MJFCujd0/gIOQIN9+AIuQSXAImSOpehgmKpAS2FHa/HcZEKIfBI8Xqf7P/H42SgR48ePf5FXN2miSg8TNy0+CVctPiUnooPAOOWH/JQ6ZxD8TGL7Vs/ncdd63+Qm/LPqwd43q1zBDjt8p0BPvOwcvFZ4lhyawFY0pO5j79v8KHyv+d6iSd4Kn0FfDzZo8rHgm3l6TcHMUmeZKDWS9pTc5sHzf22UmaVrwykOHOtk5RtzX3jikyW1wZSrPNaJ+ue76Co5Gpgwjqf8+YZcC7xIg0PBJN4kbYFlmggZRYCBkKczkV2Mw4cgKhTekIqpaiq2PwGia6igWgwPKjreLkDvg6b1yCstaz4tJao6ld5l+axx+BqPubLkoY8LI0+Fg2kIQ+u0a+igbTkYZGWPITh1Pys339bH+u8887/Hv8GW20qHBp75ZsAAAAASUVORK5CYII=';

const createSamplePhoto = (): LocalMediaFile => ({
  id: generateUuid(),
  kind: 'image',
  storageKey: SAMPLE_PHOTO_URI,
  byteCount: SAMPLE_PHOTO_URI.length,
});

const convertBrowserFile = (file: File): LocalMediaFile => ({
  id: generateUuid(),
  kind: file.type.startsWith('video/') ? 'video' : 'image',
  storageKey: URL.createObjectURL(file),
  byteCount: file.size,
});

const openFileDialog = ({
  kind,
  maxCount,
}: MediaPickRequest): Promise<MediaPickResult> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = kind ? `${kind}/*` : 'image/*,video/*';
    input.multiple = maxCount > 1;
    input.onchange = () =>
      resolve({
        status: 'picked',
        files: Array.from(input.files ?? [], convertBrowserFile).slice(
          0,
          maxCount,
        ),
      });
    input.oncancel = () => resolve({status: 'cancelled'});
    input.click();
  });

/** A file's `storageKey` is a URI that the browser can load. */
export const createFakeMedia = (controls: DeviceControls): MediaDevice => {
  const picker = controls.addSelect('mediaPicker', 'Photo picker', [
    'fileDialog',
    'samplePhoto',
    'cancelled',
    'denied',
    'failed',
  ]);
  return {
    mediaFiles: {
      pickFiles: async request => {
        const outcome = picker.getValue();
        if (outcome === 'fileDialog') {
          return openFileDialog(request);
        }
        return outcome === 'samplePhoto'
          ? {status: 'picked', files: [createSamplePhoto()]}
          : {status: outcome};
      },
      getUri: file => file.storageKey,
      createFormPart: async file => (await fetch(file.storageKey)).blob(),
      deleteFile: async file =>
        controls.recordEvent('deletedMediaFile', file.id),
    },
  };
};

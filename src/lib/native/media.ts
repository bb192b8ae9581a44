import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  copyFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import {v4 as generateUuid} from 'uuid';
import type {
  LocalMediaFile,
  MediaDevice,
  MediaPickRequest,
  MediaPickResult,
} from '../../types/device/media';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;
// The server keeps no more than this.
const MAX_IMAGE_SIDE = 2160;
const JPEG_QUALITY = 92;
const OPAQUE_IMAGE_TYPE = /^image\/(jpe?g|hei[cf])$/;
const PICKER_MEDIA_TYPES = {image: 'photo', video: 'video'} as const;

type PickedAsset = Asset & {uri: string};

const getPath = (storageKey: string) => `${MEDIA_DIRECTORY}/${storageKey}`;
const getUri = (file: LocalMediaFile) => `file://${getPath(file.storageKey)}`;

const downsizeImage = async ({
  uri,
  type = '',
  width = 0,
  height = 0,
  fileSize = 0,
}: PickedAsset) => {
  if (Math.max(width, height) <= MAX_IMAGE_SIDE) {
    return {uri, size: fileSize};
  }
  // JPEG would turn transparent pixels black.
  const format = OPAQUE_IMAGE_TYPE.test(type) ? 'JPEG' : 'PNG';
  return ImageResizer.createResizedImage(
    uri,
    MAX_IMAGE_SIDE,
    MAX_IMAGE_SIDE,
    format,
    JPEG_QUALITY,
  );
};

/** The picker leaves its files in a cache that the system may clear before the upload succeeds. */
const storeAsset = async (asset: PickedAsset): Promise<LocalMediaFile> => {
  const kind = asset.type?.startsWith('video/') ? 'video' : 'image';
  const {uri, size} =
    kind === 'image'
      ? await downsizeImage(asset)
      : {uri: asset.uri, size: asset.fileSize ?? 0};
  const id = generateUuid();
  const storageKey = id + (uri.match(/\.\w+$/)?.[0] ?? '');
  await mkdir(MEDIA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
  if (uri.startsWith('content://')) {
    await copyFile(uri, getPath(storageKey));
  } else {
    await moveFile(decodeURIComponent(uri), getPath(storageKey));
  }
  return {id, kind, storageKey, byteCount: size};
};

/** The picker checks no permission on iOS, and shows a black preview after a denial. Android needs none. */
const isCameraBlocked = async (): Promise<boolean> =>
  Platform.OS === 'ios' &&
  (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked';

const pickFiles = async ({
  source,
  kind,
  maxCount,
}: MediaPickRequest): Promise<MediaPickResult> => {
  if (source === 'camera' && (await isCameraBlocked())) {
    return {status: 'denied'};
  }
  const mediaType = kind ? PICKER_MEDIA_TYPES[kind] : 'mixed';
  const response =
    source === 'camera'
      ? await launchCamera({mediaType, videoQuality: 'high'})
      : await launchImageLibrary({mediaType, selectionLimit: maxCount});
  if (response.didCancel) {
    return {status: 'cancelled'};
  }
  if (response.errorCode) {
    return {status: response.errorCode === 'permission' ? 'denied' : 'failed'};
  }
  const assets =
    response.assets?.filter(
      (asset): asset is PickedAsset => asset.uri !== undefined,
    ) ?? [];
  const files: LocalMediaFile[] = [];
  try {
    // One at a time: a decoded 48-megapixel photo takes about 200 MB.
    for (const asset of assets) {
      files.push(await storeAsset(asset));
    }
  } catch {
    await Promise.all(files.map(deleteFile));
    return {status: 'failed'};
  }
  return {status: 'picked', files};
};

const deleteFile = async ({storageKey}: LocalMediaFile): Promise<void> => {
  if (await exists(getPath(storageKey))) {
    await unlink(getPath(storageKey));
  }
};

export const createNativeMedia = (): MediaDevice => ({
  mediaFiles: {
    pickFiles,
    getUri,
    // React Native's FormData takes this descriptor in place of a Blob, and reads the file natively.
    createFormPart: async file =>
      ({
        uri: getUri(file),
        name: file.storageKey,
        type: 'application/octet-stream',
      }) as unknown as Blob,
    deleteFile,
  },
});

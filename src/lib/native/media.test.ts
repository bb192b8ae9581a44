import ImageResizer from '@bam.tech/react-native-image-resizer';
import {copyFile, exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {createNativeMedia} from './media';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('uuid', () => ({v4: () => 'file-1'}));

const PHOTO = {
  uri: 'file:///cache/photo.jpg',
  type: 'image/jpeg',
  width: 1200,
  height: 900,
  fileSize: 500,
};
const {mediaFiles} = createNativeMedia();

const pickAssets = (...assets: Asset[]) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({assets});
  return mediaFiles.pickFiles({source: 'library', maxCount: 5});
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(ImageResizer.createResizedImage).mockResolvedValue({
    uri: 'file:///cache/small.jpg',
    path: '/cache/small.jpg',
    name: 'small.jpg',
    size: 100,
    width: 2160,
    height: 1620,
  });
});

it('moves a picked photo into app storage', async () => {
  const result = await pickAssets(PHOTO);

  expect(result).toEqual({
    status: 'picked',
    files: [
      {id: 'file-1', kind: 'image', storageKey: 'file-1.jpg', byteCount: 500},
    ],
  });
  expect(moveFile).toHaveBeenCalledWith(
    PHOTO.uri,
    '/documents/media/file-1.jpg',
  );
});

it.each([
  ['image/heic', 'JPEG'],
  ['image/png', 'PNG'],
])('downsizes a large %s to %s', async (type, expectedFormat) => {
  await pickAssets({...PHOTO, type, width: 4032, height: 3024});

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    PHOTO.uri,
    2160,
    2160,
    expectedFormat,
    92,
  );
  expect(moveFile).toHaveBeenCalledWith(
    'file:///cache/small.jpg',
    '/documents/media/file-1.jpg',
  );
});

it('copies a video from an Android content provider', async () => {
  const result = await pickAssets({
    uri: 'content://media/7',
    type: 'video/mp4',
    width: 3840,
    fileSize: 900,
  });

  expect(result).toMatchObject({files: [{kind: 'video', byteCount: 900}]});
  expect(copyFile).toHaveBeenCalledWith(
    'content://media/7',
    '/documents/media/file-1',
  );
});

it.each([
  ['cancelled', {didCancel: true}],
  ['denied', {errorCode: 'permission'}],
  ['failed', {errorCode: 'camera_unavailable'}],
] as const)(
  'reports a camera request as %s',
  async (expectedStatus, response) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await mediaFiles.pickFiles({source: 'camera', maxCount: 1})).toEqual(
      {status: expectedStatus},
    );
  },
);

it('deletes the stored files when a later one cannot be stored', async () => {
  jest.mocked(exists).mockResolvedValue(true);
  jest
    .mocked(moveFile)
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('ENOSPC'));

  expect(await pickAssets(PHOTO, PHOTO)).toEqual({status: 'failed'});
  expect(unlink).toHaveBeenCalledWith('/documents/media/file-1.jpg');
});

it.each([
  ['granted', 'picked'],
  ['blocked', 'denied'],
] as const)(
  'with the camera permission %s on iOS, reports %s',
  async (permission, expectedStatus) => {
    jest.mocked(request).mockResolvedValue(permission);
    jest.mocked(launchCamera).mockResolvedValue({assets: [PHOTO]});

    const {status} = await mediaFiles.pickFiles({
      source: 'camera',
      maxCount: 1,
    });

    expect(status).toBe(expectedStatus);
  },
);

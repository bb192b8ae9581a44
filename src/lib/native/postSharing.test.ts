import {downloadFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {buildMedia} from '../../../dev/testing/mediaBuilders';
import {createNativePostSharing} from './postSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const shareImage = (statusCode = 200) => {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({jobId: 1, statusCode, bytesWritten: 1}),
  });
  return createNativePostSharing().shareMedia(
    [buildMedia({id: 'image-1', kind: 'image'})],
    'A post',
  );
};

beforeEach(() => jest.resetAllMocks());

it('shares the downloaded file with the text', async () => {
  await shareImage();

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      message: 'A post',
      urls: ['file:///cache/image-1.jpg'],
      type: 'image/jpeg',
    }),
  );
});

it('rejects when the server refuses the download', async () => {
  await expect(shareImage(403)).rejects.toThrow('status=403');
});

it('resolves when the user cancels', async () => {
  jest.mocked(Share.open).mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, message: ''};
  });

  await expect(shareImage()).resolves.toBeUndefined();
});

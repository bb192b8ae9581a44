import {CachesDirectoryPath, downloadFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {PostSharingDevice} from '../../types/device/postSharing';
import type {Media} from '../api/generatedApi';

const FILE_TYPES = {
  image: {extension: 'jpg', mimeType: 'image/jpeg'},
  video: {extension: 'mp4', mimeType: 'video/mp4'},
};

/** The file stays in the cache, because the receiving app reads it after the sheet has closed. */
const downloadMedia = async ({id, kind, url}: Media): Promise<string> => {
  const path = `${CachesDirectoryPath}/${id}.${FILE_TYPES[kind].extension}`;
  const {statusCode} = await downloadFile({fromUrl: url, toFile: path}).promise;
  if (statusCode !== 200) {
    throw new Error(`download of mediaId=${id} returned status=${statusCode}`);
  }
  return `file://${path}`;
};

export const createNativePostSharing = (): PostSharingDevice => ({
  shareMedia: async (media, text) => {
    await Share.open({
      message: text,
      urls: await Promise.all(media.map(downloadMedia)),
      type: FILE_TYPES[media[0].kind].mimeType,
      failOnCancel: false,
    });
  },
});

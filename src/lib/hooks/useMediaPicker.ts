import {useTranslation} from 'react-i18next';
import type {LocalMediaFile, MediaPickRequest} from '../../types/device/media';
import {useDevice} from './useDevice';
import {useToast} from './useToast';

/** Returns a function that opens the picker. It explains a denial or failure, and yields no files. */
export const useMediaPicker = (): ((
  request: MediaPickRequest,
) => Promise<LocalMediaFile[]>) => {
  const {t} = useTranslation(['media', 'common']);
  const {mediaFiles, links} = useDevice();
  const {showToast} = useToast();

  return async request => {
    const result = await mediaFiles.pickFiles(request);
    if (result.status === 'denied') {
      const action = {
        label: t('common:actions.openSettings'),
        onPress: links.openAppSettings,
      };
      showToast(t(`picker.denied.${request.source}`), {isError: true, action});
    } else if (result.status === 'failed') {
      showToast(t('picker.failed'), {isError: true});
    }
    return result.status === 'picked' ? result.files : [];
  };
};

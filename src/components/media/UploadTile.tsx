import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faVideo} from '@fortawesome/free-solid-svg-icons/faVideo';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, View} from 'react-native';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useDevice} from '../../lib/hooks/useDevice';
import type {MediaUpload} from '../../lib/hooks/useMediaUploads';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';

interface UploadTileProps {
  upload: MediaUpload;
  onCancel: () => void;
}

const UploadTile: React.FC<UploadTileProps> = ({
  upload: {file, progress, error},
  onCancel,
}) => {
  const {t} = useTranslation(['media', 'offline']);
  const {mediaFiles} = useDevice();
  const isOnline = useIsOnline();
  return (
    <View className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-control bg-surface-muted">
      {file.kind === 'image' ? (
        <Image
          source={{uri: mediaFiles.getUri(file)}}
          resizeMethod="resize"
          className="h-full w-full opacity-40"
        />
      ) : (
        <Icon icon={faVideo} size={18} color="textMuted" />
      )}
      <View className="absolute bottom-2 left-2 right-2">
        {error ? <Icon icon={faTriangleExclamation} color="danger" /> : null}
        {!error && isOnline && (
          <ProgressBar progress={progress} label={t('upload.progress')} />
        )}
        {!error && !isOnline && (
          <View accessible role="img" aria-label={t('offline:uploadWaiting')}>
            <Icon icon={faCloudArrowUp} />
          </View>
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('upload.cancel')}
        onPress={onCancel}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-60">
        <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-surface">
          <Icon icon={faXmark} size={11} />
        </View>
      </Pressable>
    </View>
  );
};

export default UploadTile;

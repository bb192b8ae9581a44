import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import MediaPreview from '../../components/media/MediaPreview';
import IconButton from '../../components/ui/IconButton';
import type {Media} from '../../lib/api/generatedApi';
import {joinClasses} from '../../lib/helpers/classNames';
import {useDevice} from '../../lib/hooks/useDevice';
import {useToast} from '../../lib/hooks/useToast';

const MAX_HEIGHT = 340;

interface ReviewMediaProps {
  media: Media;
  isFullWidth: boolean;
}

/** A video shows its first frame and plays in the system browser. */
const ReviewMedia: React.FC<ReviewMediaProps> = ({media, isFullWidth}) => {
  const {t} = useTranslation('approval');
  const {links} = useDevice();
  const {showError} = useToast();

  return (
    <View
      className={joinClasses(
        'items-center justify-center p-1',
        isFullWidth ? 'w-full' : 'w-1/2',
      )}>
      <MediaPreview item={media} maxHeight={MAX_HEIGHT} />
      {media.kind === 'video' && (
        <IconButton
          icon={faPlay}
          variant="primary"
          label={t('flow.playVideo')}
          onPress={() => links.openUrl(media.url).catch(showError)}
          className="absolute"
        />
      )}
    </View>
  );
};

export default ReviewMedia;

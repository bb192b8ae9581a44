import React from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import NetworkIcon from '../../components/channels/NetworkIcon';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import type {Post} from '../../lib/api/generatedApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {splitAtFold} from './fold';

interface FoldPreviewProps {
  post: Post;
}

const FoldPreview: React.FC<FoldPreviewProps> = ({post}) => {
  const {t} = useTranslation('editor');
  const network = useChannelLabels().getServiceName(post.network);
  const {visibleText, hiddenText} = splitAtFold(post.text, post.foldLength);
  const firstMedia = post.media.at(0);

  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-2.5">
          <NetworkIcon network={post.network} />
          <AppText variant="bodyStrong" className="flex-1">
            {post.brandName}
          </AppText>
        </View>
        <AppText>{visibleText}</AppText>
        {hiddenText !== '' && (
          <>
            <View className="flex-row items-center gap-2">
              <AppText
                variant="captionStrong"
                color="primary"
                className="shrink">
                {t('preview.fold', {network})}
              </AppText>
              <View className="h-px flex-1 bg-primary" />
            </View>
            <AppText color="textMuted">{hiddenText}</AppText>
          </>
        )}
        {firstMedia && (
          <Image
            source={{
              uri:
                firstMedia.kind === 'image'
                  ? firstMedia.url
                  : firstMedia.thumbnailUrl,
            }}
            alt={firstMedia.altText}
            className="w-full rounded-control bg-surface-muted"
            style={{aspectRatio: firstMedia.width / firstMedia.height}}
          />
        )}
      </Card>
      <AppText variant="caption" color="textMuted">
        {hiddenText === ''
          ? t('preview.fits', {network})
          : t('preview.approximate')}
      </AppText>
    </>
  );
};

export default FoldPreview;

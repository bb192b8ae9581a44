import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useAttachTextCardMutation,
  type PostSummary,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import Button from '../ui/Button';
import Footnote from '../ui/Footnote';

interface TextCardOfferProps {
  post: PostSummary;
}

const TextCardOffer: React.FC<TextCardOfferProps> = ({
  post: {id, revision},
}) => {
  const {t} = useTranslation('week');
  const {showError} = useToast();
  const canWrite = useCanWrite();
  const [attachTextCard, {isLoading}] = useAttachTextCardMutation();

  const handlePress = () =>
    attachTextCard({postId: id, postTextCardRequest: {revision}})
      .unwrap()
      .catch(showError);

  return (
    <View className="flex-row items-center gap-3 border-t border-border px-3.5">
      <View className="flex-1">
        <Footnote icon={faImage} color="warning">
          {t('card.missingMedia.image')}
        </Footnote>
      </View>
      <Button
        variant="link"
        isCompact
        label={t('card.addTextCard')}
        isDisabled={!canWrite}
        isLoading={isLoading}
        onPress={handlePress}
      />
    </View>
  );
};

export default TextCardOffer;

import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {
  useAttachTextCardMutation,
  type PostSummary,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import Button from '../ui/Button';
import OfferRow from './OfferRow';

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
    <OfferRow
      icon={faImage}
      message={t('card.missingMedia.image')}
      borderClass="border-border">
      <Button
        variant="link"
        isCompact
        label={t('card.addTextCard')}
        isDisabled={!canWrite}
        isLoading={isLoading}
        onPress={handlePress}
      />
    </OfferRow>
  );
};

export default TextCardOffer;

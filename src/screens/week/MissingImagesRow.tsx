import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import OfferRow from '../../components/posts/OfferRow';
import Button from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import {
  useAttachTextCardMutation,
  type PostSummary,
} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';

interface MissingImagesRowProps {
  /** The posts that need an image. */
  posts: readonly PostSummary[];
}

/** Gives all `posts` their text cards. A single post has the same offer on its own card. */
const MissingImagesRow: React.FC<MissingImagesRowProps> = ({posts}) => {
  const {t} = useTranslation('week');
  const {showToast, showError} = useToast();
  const canWrite = useCanWrite();
  const [attachTextCard] = useAttachTextCardMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isAttaching, setIsAttaching] = useState(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(() =>
    setIsConfirming(false),
  );
  const count = posts.length;

  // One request at a time, because the server renders an image for each.
  const attachTextCards = async () => {
    const errors: unknown[] = [];
    setIsAttaching(true);
    for (const {id, revision} of posts) {
      await attachTextCard({postId: id, postTextCardRequest: {revision}})
        .unwrap()
        .catch(error => errors.push(error));
    }
    setIsAttaching(false);
    if (errors.length > 0) {
      showError(errors[0]);
    } else {
      showToast(t('textCards.done', {count}));
    }
  };

  if (count < 2) {
    return null;
  }
  return (
    <OfferRow
      icon={faImage}
      message={t('textCards.missing', {count})}
      borderClass="border-surface">
      <Button
        variant="link"
        isCompact
        label={t('textCards.offer')}
        isDisabled={!canWrite}
        isLoading={isAttaching}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('textCards.title', {count})}
        message={t('textCards.message')}
        confirmLabel={t('textCards.confirm')}
        onConfirm={() => closeAndRun(attachTextCards)}
        onCancel={() => setIsConfirming(false)}
        onHidden={handleHidden}
      />
    </OfferRow>
  );
};

export default MissingImagesRow;

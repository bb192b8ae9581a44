import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import React from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import {useDevice} from '../../lib/hooks/useDevice';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {enqueueItem} from '../../lib/services/offline/enqueueItem';
import type {QuickPostDraft} from './useQuickPostDraft';

interface SaveDraftButtonProps {
  draft: QuickPostDraft;
  isDisabled: boolean;
  onSaved: () => void;
}

/** Queues one draft per selected channel. Each needs an approval before it is published. */
const SaveDraftButton: React.FC<SaveDraftButtonProps> = ({
  draft: {idempotencyKey, content, media, files},
  isDisabled,
  onSaved,
}) => {
  const {t} = useTranslation('offline');
  const dispatch = useAppDispatch();
  const {generateId} = useDevice();
  const {showToast, showError} = useToast();

  const handlePress = async () => {
    try {
      await dispatch(
        enqueueItem({
          kind: 'newDrafts',
          id: idempotencyKey,
          text: content.text,
          media,
          files,
          targets: content.targets.map(target => ({
            ...target,
            id: generateId(),
          })),
        }),
      );
      showToast(t('draftSaved'));
      onSaved();
    } catch (error) {
      showError(error);
    }
  };

  return (
    <Button
      label={t('saveDraft')}
      icon={faCloudArrowUp}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
};

export default SaveDraftButton;

import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ACTION_ICONS} from '../../components/approval/actionIcons';
import {canAddTextCard} from '../../components/approval/arrangeActions';
import {usePostReview} from '../../components/approval/usePostReview';
import Button, {type ButtonProps} from '../../components/ui/Button';
import type {ReviewQueueItem} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';

interface ReviewFooterProps {
  post: ReviewQueueItem;
  action: 'approve' | 'submit';
  isDisabled: boolean;
  onComplete: () => void;
  onSkip: () => void;
}

/** The primary button is the decision, or else the remedy for what blocks it. */
const ReviewFooter: React.FC<ReviewFooterProps> = ({
  post,
  action,
  isDisabled,
  onComplete,
  onSkip,
}) => {
  const {t} = useTranslation('approval');
  const navigation = useAppNavigation();
  const {pendingOperation, approvePost, submitPost, addTextCard} =
    usePostReview();

  const handleDecide = async () => {
    if (await (action === 'approve' ? approvePost(post) : submitPost(post))) {
      onComplete();
    }
  };

  const getPrimaryButton = (): ButtonProps => {
    if (canAddTextCard(post)) {
      return {
        label: t('actions.add_text_card'),
        icon: ACTION_ICONS.add_text_card,
        onPress: () => addTextCard(post),
      };
    }
    if (post.blockers.length > 0) {
      return {
        label: t('flow.fix'),
        icon: faPen,
        onPress: () => navigation.navigate('PostEditor', {postId: post.id}),
      };
    }
    return {
      label: t(`actions.${action}`),
      icon: ACTION_ICONS[action],
      onPress: handleDecide,
    };
  };

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        label={t('flow.skip')}
        onPress={onSkip}
        className="grow"
      />
      <Button
        {...getPrimaryButton()}
        isDisabled={isDisabled}
        isLoading={pendingOperation !== null}
        className="min-w-[60%] shrink"
      />
    </View>
  );
};

export default ReviewFooter;

import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faListCheck} from '@fortawesome/free-solid-svg-icons/faListCheck';
import React from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import UnconnectedChannelsNotice from './UnconnectedChannelsNotice';

interface ReviewSummaryProps {
  skippedCount: number;
  onReviewSkipped: () => void;
  onClose: () => void;
}

const ReviewSummary: React.FC<ReviewSummaryProps> = ({
  skippedCount,
  onReviewSkipped,
  onClose,
}) => {
  const {t} = useTranslation('approval');
  const closeAction = {label: t('flow.backToWeek'), onPress: onClose};

  return skippedCount === 0 ? (
    <>
      <EmptyState
        icon={faCheck}
        tone="success"
        title={t('flow.doneTitle')}
        message={t('flow.doneMessage')}
        action={closeAction}
      />
      <UnconnectedChannelsNotice />
    </>
  ) : (
    <EmptyState
      icon={faListCheck}
      title={t('flow.skippedTitle', {count: skippedCount})}
      message={t('flow.skippedMessage')}
      action={closeAction}
      secondaryAction={{
        label: t('flow.reviewSkipped'),
        onPress: onReviewSkipped,
      }}
    />
  );
};

export default ReviewSummary;

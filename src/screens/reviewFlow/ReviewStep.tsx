import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ACTION_ICONS} from '../../components/approval/actionIcons';
import ChangeRequestNotice from '../../components/approval/ChangeRequestNotice';
import ChangeRequestSheet from '../../components/approval/ChangeRequestSheet';
import ReviewThread from '../../components/approval/ReviewThread';
import {usePostReview} from '../../components/approval/usePostReview';
import TravelFootnotes from '../../components/location/TravelFootnotes';
import BlockerList from '../../components/posts/BlockerList';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Footnote from '../../components/ui/Footnote';
import ProgressBar from '../../components/ui/ProgressBar';
import type {ReviewQueueItem} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import ReviewCard from './ReviewCard';

interface ReviewStepProps {
  post: ReviewQueueItem;
  position: number;
  totalCount: number;
  onChangesRequested: () => void;
}

const ReviewStep: React.FC<ReviewStepProps> = ({
  post,
  position,
  totalCount,
  onChangesRequested,
}) => {
  const {t} = useTranslation(['approval', 'common']);
  const navigation = useAppNavigation();
  const canWrite = useCanWrite();
  const {requestChanges} = usePostReview();
  const [isRequestingChanges, setIsRequestingChanges] = useState(false);
  const progressLabel = t('flow.progress', {position, total: totalCount});
  const isSubmitted =
    post.status === 'in_review' || post.status === 'approved_1';

  const handleSendChangeRequest = async (comment: string) => {
    const isSaved = await requestChanges(post, comment);
    if (isSaved) {
      onChangesRequested();
    }
    return isSaved;
  };

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar
            progress={(position - 1) / totalCount}
            label={progressLabel}
            trackColor="border"
          />
        </View>
        <AppText variant="label" color="textMuted" aria-live="polite">
          {progressLabel}
        </AppText>
      </View>
      <ChangeRequestNotice post={post} />
      <BlockerList blockers={post.blockers} network={post.network} />
      <ReviewCard post={post} />
      <TravelFootnotes postId={post.id} timeZone={post.timezone} />
      {post.isLate && <Footnote icon={faClock}>{t('flow.late')}</Footnote>}
      {post.isWithClient && (
        <Footnote icon={ACTION_ICONS.send_review_link}>
          {t('flow.withClient')}
        </Footnote>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="pill"
          icon={faPen}
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('PostEditor', {postId: post.id})}
        />
        {isSubmitted && (
          <Button
            variant="pill"
            icon={ACTION_ICONS.request_changes}
            label={t('actions.request_changes')}
            isDisabled={!canWrite}
            onPress={() => setIsRequestingChanges(true)}
          />
        )}
      </View>
      {post.status !== 'draft' && (
        <ReviewThread post={post} hasComposer={false} />
      )}
      <ChangeRequestSheet
        isVisible={isRequestingChanges}
        onSend={handleSendChangeRequest}
        onClose={() => setIsRequestingChanges(false)}
      />
    </View>
  );
};

export default ReviewStep;

import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useGetPublicationQuery,
  type Post,
  type Publication,
} from '../../lib/api/generatedApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {
  useCanWrite,
  useFallbackPollingInterval,
} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';
import AccountChoiceSheet from './AccountChoiceSheet';
import PublicationNotice from './PublicationNotice';
import {useChannelConnection} from './useChannelConnection';
import {usePublicationActions} from './usePublicationActions';

type Action = Publication['actions'][number];

const POLLING_INTERVAL_MS = 15_000;
const APPROVED_STATUSES: readonly Post['status'][] = [
  'approved',
  'scheduled',
  'published',
  'failed',
];
const POSSIBLY_LIVE_PHASES: readonly Publication['phase'][] = [
  'outcome_unknown',
  'due_by_hand',
];

interface PublishStatusProps {
  post: Post;
  /** Saves pending edits and returns the current post, or null to stop the action. */
  onBeforeAction: () => Promise<Post | null>;
  onReschedule: () => void;
}

/** What became of an approved post, with the remedies. Empty while there is nothing to say. */
const PublishStatus: React.FC<PublishStatusProps> = ({
  post,
  onBeforeAction,
  onReschedule,
}) => {
  const {t} = useTranslation('publishing');
  const {showError} = useToast();
  const canWrite = useCanWrite();
  const service = useChannelLabels().getServiceName(post.network);
  const {retryPost, markPosted, sharePost} = usePublicationActions();
  const {connectChannel, choiceSheetProps} = useChannelConnection();
  const [pendingAction, setPendingAction] = useState<Action | null>(null);
  const [isConfirmingRetry, setIsConfirmingRetry] = useState(false);
  const pollingInterval = useFallbackPollingInterval(POLLING_INTERVAL_MS);
  const {currentData: publication} = useGetPublicationQuery(
    {postId: post.id},
    {skip: !APPROVED_STATUSES.includes(post.status), pollingInterval},
  );

  if (!publication) {
    return null;
  }

  const runAction = async (
    action: Action,
    performAction: (currentPost: Post) => Promise<unknown>,
  ) => {
    setPendingAction(action);
    const currentPost = await onBeforeAction();
    if (currentPost) {
      await performAction(currentPost).catch(showError);
    }
    setPendingAction(null);
  };

  const connectPostChannel = ({channelId, brandId, network}: Post) =>
    connectChannel({channelId, brandId, network});

  const handleConfirmedRetry = () => {
    setIsConfirmingRetry(false);
    return runAction('retry', currentPost => retryPost(currentPost, true));
  };

  const handlers: Record<Action, () => void> = {
    connect: () => runAction('connect', connectPostChannel),
    reconnect: () => runAction('reconnect', connectPostChannel),
    retry: () =>
      POSSIBLY_LIVE_PHASES.includes(publication.phase)
        ? setIsConfirmingRetry(true)
        : runAction('retry', retryPost),
    reschedule: onReschedule,
    share: () => runAction('share', sharePost),
    mark_posted: () => runAction('mark_posted', markPosted),
  };

  return (
    <>
      <PublicationNotice post={post} publication={publication}>
        {publication.actions.length > 0 && (
          <View className="mb-1 flex-row flex-wrap gap-2">
            {publication.actions.map((action, index) => (
              <Button
                key={action}
                label={t(`actions.${action}`)}
                variant={index === 0 ? 'primary' : 'secondary'}
                isCompact
                isDisabled={!canWrite && action !== 'share'}
                isLoading={pendingAction === action}
                onPress={handlers[action]}
                className="shrink grow"
              />
            ))}
          </View>
        )}
      </PublicationNotice>
      <ConfirmDialog
        isVisible={isConfirmingRetry}
        title={t('retryCheck.title')}
        message={t('retryCheck.message', {service})}
        confirmLabel={t('retryCheck.confirm')}
        onConfirm={handleConfirmedRetry}
        onCancel={() => setIsConfirmingRetry(false)}
      />
      <AccountChoiceSheet {...choiceSheetProps} />
    </>
  );
};

export default PublishStatus;

import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useListMembersQuery, type Post} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import Footnote from '../ui/Footnote';
import {ACTION_ICONS} from './actionIcons';
import ActionRow, {type RowAction} from './ActionRow';
import {arrangeActions, type BarAction} from './arrangeActions';
import BatchReportSheet from './BatchReportSheet';
import ChangeRequestSheet from './ChangeRequestSheet';
import {useBatchReview} from './useBatchReview';
import {usePostReview} from './usePostReview';

interface ApprovalBarProps {
  post: Post;
  /** Saves pending edits and resolves to the saved post, or to null if saving failed. */
  onBeforeAction: () => Promise<Post | null>;
}

const ApprovalBar: React.FC<ApprovalBarProps> = ({post, onBeforeAction}) => {
  const {t} = useTranslation('approval');
  const canWrite = useCanWrite();
  const review = usePostReview();
  const batch = useBatchReview();
  const {data: members} = useListMembersQuery();
  const [isRequestingChanges, setIsRequestingChanges] = useState(false);
  const memberRoles = members?.results.map(member => member.role) ?? [];
  const {primaryAction, otherActions} = arrangeActions(post, memberRoles);
  const pendingAction = review.pendingOperation ?? batch.pendingAction;
  const blockerCount = post.blockers.length;

  const runOnSavedPost = async <Result,>(
    runAction: (savedPost: Post) => Promise<Result>,
  ) => {
    const savedPost = await onBeforeAction();
    return savedPost !== null && runAction(savedPost);
  };

  const handlers: Record<BarAction, () => void> = {
    approve: () => runOnSavedPost(review.approvePost),
    submit: () => runOnSavedPost(review.submitPost),
    withdraw: () => runOnSavedPost(review.withdrawPost),
    add_text_card: () => runOnSavedPost(review.addTextCard),
    request_changes: () => setIsRequestingChanges(true),
    send_review_link: () =>
      runOnSavedPost(savedPost =>
        batch.runAction('send_review_link', [
          {...savedPost, excerpt: savedPost.text},
        ]),
      ),
  };

  const buildRowAction = (action: BarAction): RowAction => {
    const isBlocked =
      blockerCount > 0 &&
      (action === 'approve' || action === 'send_review_link');
    const isLoading = pendingAction === action;
    return {
      label: t(`actions.${action}`),
      icon: ACTION_ICONS[action],
      isLoading,
      isDisabled:
        !canWrite || isBlocked || (pendingAction !== null && !isLoading),
      onPress: handlers[action],
    };
  };

  return (
    <>
      {blockerCount > 0 && (
        <Footnote icon={faTriangleExclamation} color="warning">
          {t('blocked', {count: blockerCount})}
        </Footnote>
      )}
      <ActionRow
        primaryAction={primaryAction && buildRowAction(primaryAction)}
        otherActions={otherActions.map(buildRowAction)}
      />
      <ChangeRequestSheet
        isVisible={isRequestingChanges}
        onSend={comment =>
          runOnSavedPost(savedPost => review.requestChanges(savedPost, comment))
        }
        onClose={() => setIsRequestingChanges(false)}
      />
      {batch.report && (
        <BatchReportSheet report={batch.report} onClosed={batch.closeReport} />
      )}
    </>
  );
};

export default ApprovalBar;

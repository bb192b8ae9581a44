import React from 'react';
import {useTranslation} from 'react-i18next';
import type {PostSummary} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import {ACTION_ICONS} from './actionIcons';
import ActionRow, {type RowAction} from './ActionRow';
import BatchReportSheet from './BatchReportSheet';
import {useBatchReview, type BatchAction} from './useBatchReview';

type Status = PostSummary['status'];

// An action skips the selected posts that are past its step, instead of reporting each as refused.
const SUBMITTABLE_STATUSES: Status[] = ['draft', 'changes_requested'];
const APPROVABLE_STATUSES: Status[] = [
  ...SUBMITTABLE_STATUSES,
  'in_review',
  'approved_1',
];
const STATUSES_BY_ACTION: Record<BatchAction, Status[]> = {
  submit: SUBMITTABLE_STATUSES,
  approve: APPROVABLE_STATUSES,
  send_review_link: [...APPROVABLE_STATUSES, 'approved', 'scheduled'],
};

interface BulkActionBarProps {
  posts: readonly PostSummary[];
  onDone: () => void;
}

const BulkActionBar: React.FC<BulkActionBarProps> = ({posts, onDone}) => {
  const {t} = useTranslation('approval');
  const {canApprove} = useWorkspace();
  const canWrite = useCanWrite();
  const {pendingAction, report, runAction, closeReport} = useBatchReview(() =>
    onDone(),
  );

  const buildRowAction = (action: BatchAction): RowAction => {
    const eligiblePosts = posts.filter(post =>
      STATUSES_BY_ACTION[action].includes(post.status),
    );
    const isLoading = pendingAction === action;
    return {
      label: t(`actions.${action}`),
      icon: ACTION_ICONS[action],
      isLoading,
      isDisabled:
        !canWrite ||
        eligiblePosts.length === 0 ||
        (pendingAction !== null && !isLoading),
      onPress: () => runAction(action, eligiblePosts),
    };
  };

  return (
    <>
      <ActionRow
        primaryAction={buildRowAction(canApprove ? 'approve' : 'submit')}
        otherActions={
          canApprove
            ? [buildRowAction('send_review_link'), buildRowAction('submit')]
            : []
        }
      />
      {report && <BatchReportSheet report={report} onClosed={closeReport} />}
    </>
  );
};

export default BulkActionBar;

import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import React from 'react';
import {useTranslation} from 'react-i18next';
import type {QueueItem} from '../../lib/store/offlineRecords';
import Footnote from '../ui/Footnote';

interface QueueItemStatusProps {
  item: QueueItem;
  workspaceName?: string;
}

const QueueItemStatus: React.FC<QueueItemStatusProps> = ({
  item: {kind, error},
  workspaceName,
}) => {
  const {t} = useTranslation('offline');
  const details = [
    t(`kinds.${kind}`),
    workspaceName,
    t(error ? 'statuses.rejected' : 'statuses.waiting'),
  ];
  return (
    <Footnote
      icon={error ? faTriangleExclamation : faCloudArrowUp}
      color={error ? 'danger' : 'textMuted'}>
      {details.filter(Boolean).join(' · ')}
    </Footnote>
  );
};

export default QueueItemStatus;

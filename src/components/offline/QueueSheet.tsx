import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {buildDeepLink} from '../../lib/helpers/notificationTargets';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useAppDispatch, useAppSelector} from '../../lib/hooks/useStore';
import type {QueueItem} from '../../lib/store/offlineRecords';
import {selectQueueItems} from '../../lib/store/offlineSlice';
import {linkReceived} from '../../lib/store/sessionSlice';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import EmptyState from '../ui/EmptyState';
import QueueItemCard from './QueueItemCard';

interface QueueSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Lists the account's unsynced items, of every workspace. */
const QueueSheet: React.FC<QueueSheetProps> = ({isVisible, onClose}) => {
  const {t} = useTranslation('offline');
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectQueueItems);
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);

  const handleOpenPost = ({id, workspaceId}: QueueItem) =>
    closeAndRun(() =>
      dispatch(linkReceived(buildDeepLink(`posts/${id}`, workspaceId))),
    );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('queue.title')}
      isScrollable={false}
      onClose={onClose}
      onHidden={handleHidden}>
      <FlatList
        data={items}
        renderItem={({item}) => (
          <QueueItemCard item={item} onOpenPost={handleOpenPost} />
        )}
        ListHeaderComponent={
          items.length > 0 ? (
            <AppText variant="note" color="textMuted">
              {t('queue.message')}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon={faCheck} tone="success" title={t('queue.empty')} />
        }
        contentContainerClassName="gap-2.5 px-4 pb-4"
      />
    </BottomSheet>
  );
};

export default QueueSheet;

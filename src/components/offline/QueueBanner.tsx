import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useDebouncedValue} from '../../lib/hooks/useDebouncedValue';
import {useAppSelector} from '../../lib/hooks/useStore';
import {selectQueueItems} from '../../lib/store/offlineSlice';
import {TONES} from '../../styles/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import QueueSheet from './QueueSheet';

// Online, an item is usually sent sooner than this, and the banner would only shift the screen.
const SLOW_SYNC_DELAY_MS = 4000;

/** Counts the rejected or waiting items, and opens their list. */
const QueueBanner: React.FC = () => {
  const {t} = useTranslation('offline');
  const canWrite = useCanWrite();
  const items = useAppSelector(selectQueueItems);
  const isSyncSlow = useDebouncedValue(items.length > 0, SLOW_SYNC_DELAY_MS);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const rejectedCount = items.filter(item => item.error).length;
  const hasRejections = rejectedCount > 0;
  const isWaiting = items.length > 0 && (!canWrite || isSyncSlow);
  const {color, backgroundClass} = TONES[hasRejections ? 'danger' : 'neutral'];

  return (
    <>
      {(hasRejections || isWaiting) && (
        <Pressable
          role="button"
          aria-live="polite"
          onPress={() => setIsSheetVisible(true)}
          className={joinClasses(
            'mx-4 mb-2 min-h-11 flex-row items-center gap-2.5 rounded-card px-3.5 py-2 active:opacity-70',
            backgroundClass,
          )}>
          <Icon
            icon={hasRejections ? faTriangleExclamation : faCloudArrowUp}
            color={color}
          />
          <AppText variant="note" className="flex-1">
            {hasRejections
              ? t('rejectedCount', {count: rejectedCount})
              : t('waitingCount', {count: items.length})}
          </AppText>
          <Icon icon={faChevronRight} size={12} color="textMuted" />
        </Pressable>
      )}
      <QueueSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default QueueBanner;

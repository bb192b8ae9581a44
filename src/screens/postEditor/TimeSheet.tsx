import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FreeSlotPicker from '../../components/posts/FreeSlotPicker';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import Notice from '../../components/ui/Notice';
import {isApiError} from '../../lib/api/apiError';
import {
  useMovePostToSlotMutation,
  useSetPostTimeMutation,
  type Post,
  type PostTimeRequest,
} from '../../lib/api/generatedApi';
import {convertToLocalDateTime} from '../../lib/helpers/dates';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useDateTimePicker} from '../../lib/hooks/useDateTimePicker';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {PostActions} from './usePostActions';

interface TimeWarning {
  kind: 'holiday' | 'travel' | 'blocked' | 'non_posting_day';
  label: string;
  request: PostTimeRequest;
}

interface TimeSheetProps {
  isVisible: boolean;
  post: Post;
  actions: PostActions;
  onClose: () => void;
}

const TimeSheet: React.FC<TimeSheetProps> = ({
  isVisible,
  post,
  actions,
  onClose,
}) => {
  const {t} = useTranslation('editor');
  const {formatDate} = useFormatters();
  const {showError} = useToast();
  const {canApprove} = useWorkspace();
  const {pickDateTime} = useDateTimePicker();
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);
  const [movePostToSlot] = useMovePostToSlotMutation();
  const [setPostTime] = useSetPostTimeMutation();
  const [warning, setWarning] = useState<TimeWarning | null>(null);
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  const moveToSlot = (localDate: string) =>
    actions.changePost(({id}) =>
      movePostToSlot({postId: id, postSlotRequest: {localDate}}),
    );

  const moveToTime = (request: PostTimeRequest) =>
    actions.changePost(
      ({id}) => setPostTime({postId: id, postTimeRequest: request}),
      error => {
        if (isApiError(error) && error.code === 'time_needs_confirmation') {
          setWarning({...error.details, request} as TimeWarning);
          setIsWarningVisible(true);
        } else {
          showError(error);
        }
      },
    );

  const pickTime = async () => {
    const now = new Date();
    const instant = await pickDateTime({
      value:
        new Date(post.scheduledAt) > now ? post.scheduledAt : now.toISOString(),
      minimumValue: now.toISOString(),
      timeZone: post.timezone,
    });
    if (instant) {
      const [localDate, localTime] = convertToLocalDateTime(
        instant,
        post.timezone,
      ).split('T');
      moveToTime({localDate, localTime});
    }
  };

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={t('time.title')}
        onClose={onClose}
        onHidden={handleHidden}
        footer={
          <Button
            variant="secondary"
            icon={faCalendarDays}
            label={t('time.pick')}
            onPress={() => closeAndRun(pickTime)}
          />
        }>
        {!canApprove && post.status !== 'draft' && (
          <Notice message={t('time.needsNewApproval')} />
        )}
        <FreeSlotPicker
          channelId={post.channelId}
          timeZone={post.timezone}
          onSelect={slot => closeAndRun(() => moveToSlot(slot.localDate))}
        />
      </BottomSheet>
      {warning && (
        <ConfirmDialog
          isVisible={isWarningVisible}
          title={t('time.warningTitle')}
          message={t(`time.warnings.${warning.kind}`, {
            date: formatDate(warning.request.localDate, 'weekdayLong'),
            label: warning.label,
          })}
          confirmLabel={t('time.confirm')}
          onConfirm={() => {
            setIsWarningVisible(false);
            moveToTime({...warning.request, isConfirmed: true});
          }}
          onCancel={() => setIsWarningVisible(false)}
        />
      )}
    </>
  );
};

export default TimeSheet;

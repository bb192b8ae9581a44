import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/ui/AppText';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import Checkbox from '../../components/ui/Checkbox';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import Notice from '../../components/ui/Notice';
import {isApiError} from '../../lib/api/apiError';
import {useDeleteAccountMutation} from '../../lib/api/generatedApi';
import {buildDeepLink} from '../../lib/helpers/notificationTargets';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {clearSession} from '../../lib/services/session';
import {recordsCleared} from '../../lib/store/offlineSlice';
import {linkReceived} from '../../lib/store/sessionSlice';

const DeleteAccountSection: React.FC = () => {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const {workspaces} = useCurrentUser();
  const getErrorMessage = useErrorMessage();
  const {showToast} = useToast();
  const [deleteAccount, {isLoading, error, reset}] = useDeleteAccountMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(() =>
    setIsOpen(false),
  );
  const sharedWorkspace = workspaces.find(
    ({name, role}) =>
      role === 'owner' &&
      isApiError(error) &&
      name === error.details.workspaceName,
  );

  const handleOpen = () => {
    reset();
    setIsAcknowledged(false);
    setIsOpen(true);
  };

  const handleDelete = async () => {
    const result = await deleteAccount();
    if (!result.error) {
      showToast(t('deletion.done'));
      dispatch(recordsCleared());
      dispatch(clearSession());
    }
  };

  const openTeam = (workspaceId: string) =>
    closeAndRun(() =>
      dispatch(linkReceived(buildDeepLink('team', workspaceId))),
    );

  return (
    <ListSection>
      <ListRow
        icon={faTrash}
        title={t('deletion.action')}
        trailing={null}
        isDestructive
        isDisabled={!isOnline}
        onPress={handleOpen}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('deletion.title')}
        onClose={() => setIsOpen(false)}
        onHidden={handleHidden}
        footer={
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            isDisabled={!isAcknowledged}
            isLoading={isLoading}
            onPress={handleDelete}
          />
        }>
        <AppText>{t('deletion.message')}</AppText>
        <AppText color="textMuted">{t('deletion.remains')}</AppText>
        <Checkbox
          label={t('deletion.acknowledge')}
          isChecked={isAcknowledged}
          onChange={setIsAcknowledged}
        />
        {error && (
          <Notice
            tone="danger"
            message={getErrorMessage(error)}
            action={
              sharedWorkspace && {
                label: t('deletion.openTeam'),
                onPress: () => openTeam(sharedWorkspace.id),
              }
            }
          />
        )}
      </BottomSheet>
    </ListSection>
  );
};

export default DeleteAccountSection;

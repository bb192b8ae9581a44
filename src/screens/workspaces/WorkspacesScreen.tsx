import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ReceivedInvitations from '../../components/approval/ReceivedInvitations';
import StackScreen from '../../components/layout/StackScreen';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import RadioOption from '../../components/ui/RadioOption';
import {
  useLazyGetMeQuery,
  useRemoveMemberMutation,
} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useCanWrite, useIsOnline} from '../../lib/hooks/useConnectivity';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useToast} from '../../lib/hooks/useToast';
import {useSwitchWorkspace, useWorkspace} from '../../lib/hooks/useWorkspace';
import RenameSheet from './RenameSheet';

const WorkspacesScreen: React.FC = () => {
  const {t} = useTranslation(['team', 'common']);
  const user = useCurrentUser();
  const {workspace, role, canManage} = useWorkspace();
  const switchWorkspace = useSwitchWorkspace();
  const canWrite = useCanWrite();
  const isOnline = useIsOnline();
  const {showError} = useToast();
  const [fetchUser] = useLazyGetMeQuery();
  const [removeMember] = useRemoveMemberMutation();
  const [openModal, setOpenModal] = useState<'rename' | 'leave' | null>(null);
  const closeModal = () => setOpenModal(null);
  const {closeAndRun, handleHidden} = useActionAfterClose(closeModal);

  return (
    <StackScreen title={t('workspaces.title')} onRefresh={() => fetchUser()}>
      <ReceivedInvitations />
      <View
        role="radiogroup"
        aria-label={t('workspaces.title')}
        className="gap-2">
        {user.workspaces.map(option => (
          <RadioOption
            key={option.id}
            label={option.name}
            description={t(`common:roles.${option.role}`)}
            isSelected={option.id === workspace.id}
            isDisabled={!isOnline && option.id !== workspace.id}
            onPress={() => switchWorkspace(option.id)}
          />
        ))}
      </View>
      <ListSection
        title={t('workspaces.current')}
        footnote={role === 'owner' ? t('workspaces.ownerNote') : undefined}>
        {canManage && (
          <ListRow
            icon={faPen}
            title={t('workspaces.rename')}
            isDisabled={!canWrite}
            onPress={() => setOpenModal('rename')}
          />
        )}
        {role !== 'owner' && (
          <ListRow
            icon={faRightFromBracket}
            title={t('leave.action')}
            isDestructive
            isDisabled={!isOnline}
            onPress={() => setOpenModal('leave')}
          />
        )}
      </ListSection>
      <RenameSheet
        isVisible={openModal === 'rename'}
        currentName={workspace.name}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={openModal === 'leave'}
        title={t('leave.title', {workspace: workspace.name})}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        isDestructive
        onConfirm={() =>
          closeAndRun(() =>
            removeMember({userId: user.id}).unwrap().catch(showError),
          )
        }
        onCancel={closeModal}
        onHidden={handleHidden}
      />
    </StackScreen>
  );
};

export default WorkspacesScreen;

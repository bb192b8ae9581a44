import {faCrown} from '@fortawesome/free-solid-svg-icons/faCrown';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import BottomSheet from '../../components/ui/BottomSheet';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
  useTransferOwnershipMutation,
  type Member,
} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useCanWrite, useIsOnline} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import RolePicker, {type AssignableRole} from './RolePicker';

interface MemberSheetProps {
  member: Member;
  isVisible: boolean;
  onClose: () => void;
}

const MemberSheet: React.FC<MemberSheetProps> = ({
  member,
  isVisible,
  onClose,
}) => {
  const {t} = useTranslation(['team', 'common']);
  const {showToast, showError} = useToast();
  const isOwner = useWorkspace().role === 'owner';
  const canWrite = useCanWrite();
  const isOnline = useIsOnline();
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);
  const [changeRole] = useChangeMemberRoleMutation();
  const [removeMember, {isLoading: isRemoving}] = useRemoveMemberMutation();
  const [transferOwnership, {isLoading: isTransferring}] =
    useTransferOwnershipMutation();
  const [openDialog, setOpenDialog] = useState<'remove' | 'transfer' | null>(
    null,
  );
  const {userId, name} = member;

  const reportOutcome = async (
    request: Promise<unknown>,
    successMessage: string,
  ) => {
    try {
      await request;
      setOpenDialog(null);
      onClose();
      showToast(successMessage);
    } catch (error) {
      showError(error);
    }
  };

  const handleChangeRole = (role: AssignableRole) =>
    reportOutcome(
      changeRole({userId, memberRoleRequest: {role}}).unwrap(),
      t('members.roleChanged', {name, role: t(`common:roles.${role}`)}),
    );

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={name}
        onClose={onClose}
        onHidden={handleHidden}>
        <RolePicker
          value={member.role}
          hint={member.role === 'editor' ? undefined : t('members.editorHint')}
          isDisabled={!canWrite}
          onChange={handleChangeRole}
        />
        <ListSection>
          {isOwner && (
            <ListRow
              icon={faCrown}
              title={t('transfer.action')}
              isDisabled={!isOnline}
              onPress={() => closeAndRun(() => setOpenDialog('transfer'))}
            />
          )}
          <ListRow
            icon={faUserMinus}
            title={t('remove.action')}
            isDestructive
            isDisabled={!isOnline}
            onPress={() => closeAndRun(() => setOpenDialog('remove'))}
          />
        </ListSection>
      </BottomSheet>
      <ConfirmDialog
        isVisible={openDialog === 'remove'}
        title={t('remove.title', {name})}
        message={t('remove.message')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        isLoading={isRemoving}
        onConfirm={() =>
          reportOutcome(
            removeMember({userId}).unwrap(),
            t('remove.done', {name}),
          )
        }
        onCancel={() => setOpenDialog(null)}
      />
      <ConfirmDialog
        isVisible={openDialog === 'transfer'}
        title={t('transfer.title', {name})}
        message={t('transfer.message')}
        confirmLabel={t('transfer.confirm')}
        isDestructive
        isLoading={isTransferring}
        onConfirm={() =>
          reportOutcome(
            transferOwnership({ownershipTransferRequest: {userId}}).unwrap(),
            t('transfer.done', {name}),
          )
        }
        onCancel={() => setOpenDialog(null)}
      />
    </>
  );
};

export default MemberSheet;

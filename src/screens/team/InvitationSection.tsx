import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionSheet, {type SheetAction} from '../../components/ui/ActionSheet';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {
  useCancelInvitationMutation,
  useInviteMemberMutation,
  useListInvitationsQuery,
  type Invitation,
} from '../../lib/api/generatedApi';
import {useCanWrite, useIsOnline} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';

const InvitationSection: React.FC = () => {
  const {t} = useTranslation(['team', 'common']);
  const {showToast, showError} = useToast();
  const canWrite = useCanWrite();
  const isOnline = useIsOnline();
  const invitations = useListInvitationsQuery().data?.results ?? [];
  const [inviteMember] = useInviteMemberMutation();
  const [cancelInvitation] = useCancelInvitationMutation();
  const [selectedInvitation, setSelectedInvitation] =
    useState<Invitation | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const buildActions = ({id, email, role}: Invitation): SheetAction[] => [
    {
      label: t('invitations.resend'),
      icon: faPaperPlane,
      isDisabled: !canWrite,
      onPress: () =>
        inviteMember({newInvitationRequest: {email, role}})
          .unwrap()
          .then(() => showToast(t('invite.sent', {email})), showError),
    },
    {
      label: t('invitations.cancel'),
      icon: faXmark,
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: () =>
        cancelInvitation({invitationId: id})
          .unwrap()
          .then(() => showToast(t('invitations.cancelled')), showError),
    },
  ];

  const renderInvitation = (invitation: Invitation) => {
    const isExpired = Date.parse(invitation.expiresAt) <= Date.now();
    return (
      <ListRow
        key={invitation.id}
        icon={faEnvelope}
        title={invitation.email}
        subtitle={t(isExpired ? 'invitations.expired' : 'invitations.pending', {
          role: t(`common:roles.${invitation.role}`),
        })}
        subtitleColor={isExpired ? 'warning' : 'textMuted'}
        onPress={() => {
          setSelectedInvitation(invitation);
          setIsMenuVisible(true);
        }}
      />
    );
  };

  if (invitations.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('invitations.title')}>
      {invitations.map(renderInvitation)}
      {selectedInvitation && (
        <ActionSheet
          isVisible={isMenuVisible}
          title={selectedInvitation.email}
          actions={buildActions(selectedInvitation)}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </ListSection>
  );
};

export default InvitationSection;

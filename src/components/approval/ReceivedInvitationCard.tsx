import {faEnvelopeOpenText} from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  api,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  type ReceivedInvitation,
} from '../../lib/api/generatedApi';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {useSwitchWorkspace} from '../../lib/hooks/useWorkspace';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

interface ReceivedInvitationCardProps {
  invitation: ReceivedInvitation;
}

const ReceivedInvitationCard: React.FC<ReceivedInvitationCardProps> = ({
  invitation,
}) => {
  const {t} = useTranslation(['team', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const {showError} = useToast();
  const switchWorkspace = useSwitchWorkspace();
  const [acceptInvitation, {isLoading: isAccepting}] =
    useAcceptInvitationMutation();
  const [declineInvitation, {isLoading: isDeclining}] =
    useDeclineInvitationMutation();

  const handleJoin = async () => {
    try {
      await acceptInvitation({invitationId: invitation.id}).unwrap();
      // A workspace can be selected only once the user's list has it.
      await dispatch(
        api.endpoints.getMe.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      ).unwrap();
      switchWorkspace(invitation.workspaceId);
    } catch (error) {
      showError(error);
    }
  };

  return (
    <Notice
      tone="primary"
      icon={faEnvelopeOpenText}
      title={t('received.title', {workspace: invitation.workspaceName})}
      message={t('received.message', {
        name: invitation.inviterName,
        role: t(`common:roles.${invitation.role}`),
      })}>
      <View className="flex-row gap-2 pb-1">
        <Button
          variant="secondary"
          isCompact
          label={t('received.decline')}
          isDisabled={!isOnline || isAccepting}
          isLoading={isDeclining}
          onPress={() =>
            declineInvitation({invitationId: invitation.id})
              .unwrap()
              .catch(showError)
          }
          className="flex-1"
        />
        <Button
          isCompact
          label={t('received.join')}
          isDisabled={!isOnline || isDeclining}
          isLoading={isAccepting}
          onPress={handleJoin}
          className="flex-1"
        />
      </View>
    </Notice>
  );
};

export default ReceivedInvitationCard;

import React from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import FormTextField from '../../components/ui/FormTextField';
import {
  useInviteMemberMutation,
  type NewInvitationRequest,
} from '../../lib/api/generatedApi';
import {isEmailAddress} from '../../lib/helpers/email';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useToast} from '../../lib/hooks/useToast';
import RolePicker from './RolePicker';

interface InviteSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

const InviteSheet: React.FC<InviteSheetProps> = ({isVisible, onClose}) => {
  const {t} = useTranslation('team');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const [inviteMember] = useInviteMemberMutation();
  const {control, handleSubmit, reset, setError, formState} =
    useForm<NewInvitationRequest>({defaultValues: {email: '', role: 'editor'}});

  const handleInvite = handleSubmit(async newInvitationRequest => {
    try {
      const {email} = await inviteMember({newInvitationRequest}).unwrap();
      reset();
      onClose();
      showToast(t('invite.sent', {email}));
    } catch (error) {
      setError('email', {message: getErrorMessage(error)});
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('invite.open')}
      onClose={onClose}
      footer={
        <Button
          label={t('invite.send')}
          isLoading={formState.isSubmitting}
          onPress={handleInvite}
        />
      }>
      <FormTextField
        control={control}
        name="email"
        rules={{
          validate: email => isEmailAddress(email) || t('invite.invalidEmail'),
        }}
        label={t('invite.email')}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="role"
        render={({field}) => (
          <RolePicker value={field.value} onChange={field.onChange} />
        )}
      />
    </BottomSheet>
  );
};

export default InviteSheet;

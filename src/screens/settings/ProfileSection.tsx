import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import React, {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Avatar from '../../components/ui/Avatar';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import FormTextField from '../../components/ui/FormTextField';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {useUpdateMeMutation} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';

const ProfileSection: React.FC = () => {
  const {t} = useTranslation(['account', 'common']);
  const {name, email} = useCurrentUser();
  const getErrorMessage = useErrorMessage();
  const [updateUser, {isLoading}] = useUpdateMeMutation();
  const [isEditing, setIsEditing] = useState(false);
  const {control, handleSubmit, setError} = useForm({values: {name}});

  const submitForm = handleSubmit(async patchedProfileRequest => {
    try {
      await updateUser({patchedProfileRequest}).unwrap();
      setIsEditing(false);
    } catch (error) {
      setError('name', {message: getErrorMessage(error)});
    }
  });

  return (
    <ListSection>
      <ListRow
        leading={<Avatar name={name || email} />}
        title={name || t('profile.addName')}
        subtitle={email}
        trailing={<Icon icon={faPen} size={13} color="textMuted" />}
        onPress={() => setIsEditing(true)}
      />
      <BottomSheet
        isVisible={isEditing}
        title={t('profile.name')}
        onClose={() => setIsEditing(false)}
        footer={
          <Button
            label={t('common:actions.save')}
            isLoading={isLoading}
            onPress={submitForm}
          />
        }>
        <FormTextField
          control={control}
          name="name"
          label={t('profile.name')}
          isLabelHidden
          hint={t('profile.nameHint')}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          maxLength={LIMITS.PatchedProfileRequest.name.maxLength}
          onSubmitEditing={() => submitForm()}
        />
      </BottomSheet>
    </ListSection>
  );
};

export default ProfileSection;

import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/ui/Button';
import Field from '../../components/ui/Field';
import IconButton from '../../components/ui/IconButton';
import {useRemoveLogoMutation} from '../../lib/api/generatedApi';
import {useUploadLogoFormMutation} from '../../lib/api/logoApi';
import {useDevice} from '../../lib/hooks/useDevice';
import {useMediaPicker} from '../../lib/hooks/useMediaPicker';
import {useToast} from '../../lib/hooks/useToast';

interface LogoFieldProps {
  hasLogo: boolean;
  isDisabled: boolean;
}

/** Saves at once, apart from the form's Save. */
const LogoField: React.FC<LogoFieldProps> = ({hasLogo, isDisabled}) => {
  const {t} = useTranslation('team');
  const {mediaFiles} = useDevice();
  const {showError} = useToast();
  const pickFiles = useMediaPicker();
  const [uploadLogo, {isLoading: isUploading}] = useUploadLogoFormMutation();
  const [removeLogo, {isLoading: isRemoving}] = useRemoveLogoMutation();

  const handleChoose = async () => {
    const [file] = await pickFiles({
      source: 'library',
      kind: 'image',
      maxCount: 1,
    });
    if (!file) {
      return;
    }
    try {
      const body = new FormData();
      body.append('file', await mediaFiles.createFormPart(file));
      await uploadLogo(body).unwrap();
    } catch (error) {
      showError(error);
    } finally {
      await mediaFiles.deleteFile(file);
    }
  };

  return (
    <Field label={t('branding.logo')} hint={t('branding.logoHint')}>
      <View className="flex-row items-center gap-2">
        <Button
          variant="secondary"
          icon={faImage}
          label={t(hasLogo ? 'branding.replaceLogo' : 'branding.chooseLogo')}
          isDisabled={isDisabled}
          isLoading={isUploading}
          onPress={handleChoose}
          className="flex-1"
        />
        {hasLogo && (
          <IconButton
            icon={faTrashCan}
            variant="danger"
            label={t('branding.removeLogo')}
            isDisabled={isDisabled || isRemoving}
            onPress={() => removeLogo().unwrap().catch(showError)}
          />
        )}
      </View>
    </Field>
  );
};

export default LogoField;

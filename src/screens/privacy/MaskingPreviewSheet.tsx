import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import MaskedText from '../../components/masking/MaskedText';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Field from '../../components/ui/Field';
import TextField from '../../components/ui/TextField';
import {usePreviewMaskingMutation} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';

interface MaskingPreviewSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

const MaskingPreviewSheet: React.FC<MaskingPreviewSheetProps> = ({
  isVisible,
  onClose,
}) => {
  const {t} = useTranslation('masking');
  const {locale} = useCurrentUser();
  const getErrorMessage = useErrorMessage();
  const [previewMasking, {data, error, isLoading, reset}] =
    usePreviewMaskingMutation();
  const [text, setText] = useState('');

  const handleChange = (newText: string) => {
    setText(newText);
    reset();
  };

  const handleCheck = () => {
    Keyboard.dismiss();
    previewMasking({maskingPreviewInputRequest: {text, language: locale}});
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('preview.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('preview.submit')}
          isDisabled={!text.trim()}
          isLoading={isLoading}
          onPress={handleCheck}
        />
      }>
      <TextField
        label={t('preview.label')}
        hint={t('preview.hint')}
        placeholder={t('preview.placeholder')}
        error={error ? getErrorMessage(error) : undefined}
        value={text}
        onChangeText={handleChange}
        maxLength={LIMITS.MaskingPreviewInputRequest.text.maxLength}
        inputClassName="max-h-44"
        multiline
        autoFocus
      />
      {data && (
        <Field label={t('preview.result')}>
          <Card aria-live="polite">
            <MaskedText text={data.text} />
          </Card>
        </Field>
      )}
    </BottomSheet>
  );
};

export default MaskingPreviewSheet;

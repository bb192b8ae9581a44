import React from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import FormTextField from '../../components/ui/FormTextField';
import {hasErrorCode} from '../../lib/api/apiError';
import {useRequestCodeMutation} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {isEmailAddress} from '../../lib/helpers/email';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useLanguage} from '../../lib/hooks/useLanguage';

interface EmailFormProps {
  defaultEmail: string;
  hasIntroduction: boolean;
  onCodeSent: (email: string) => void;
}

const EmailForm: React.FC<EmailFormProps> = ({
  defaultEmail,
  hasIntroduction,
  onCodeSent,
}) => {
  const {t} = useTranslation('account');
  const locale = useLanguage();
  const getErrorMessage = useErrorMessage();
  const [requestCode, {isLoading}] = useRequestCodeMutation();
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {email: defaultEmail},
  });

  const submitForm = handleSubmit(async values => {
    const email = values.email.trim();
    try {
      await requestCode({signInCodeRequest: {email, locale}}).unwrap();
      onCodeSent(email);
    } catch (error) {
      setError('email', {
        message: hasErrorCode(error, 'invalid_input')
          ? t('signIn.invalidEmail')
          : getErrorMessage(error),
      });
    }
  });

  return (
    <View className="gap-4">
      <AppText role="heading" variant="display">
        {t('signIn.title')}
      </AppText>
      {hasIntroduction && (
        <AppText color="textMuted" className="mb-4">
          {t('signIn.introduction')}
        </AppText>
      )}
      <FormTextField
        control={control}
        name="email"
        rules={{
          validate: email => isEmailAddress(email) || t('signIn.invalidEmail'),
        }}
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={LIMITS.SignInCodeRequest.email.maxLength}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('signIn.sendCode')}
        isLoading={isLoading}
        onPress={submitForm}
      />
      <AppText variant="note" color="textMuted" className="text-center">
        {t('signIn.trialNote')}
      </AppText>
    </View>
  );
};

export default EmailForm;

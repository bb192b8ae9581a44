import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import TextField from '../../components/ui/TextField';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '../../lib/api/generatedApi';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useLanguage} from '../../lib/hooks/useLanguage';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {startSession} from '../../lib/services/session';
import {useCountdown} from './useCountdown';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

const CodeForm: React.FC<CodeFormProps> = ({email, onChangeEmail}) => {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const locale = useLanguage();
  const getErrorMessage = useErrorMessage();
  const {showToast} = useToast();
  const [verifyCode, {isLoading: isVerifying}] = useVerifyCodeMutation();
  const [requestCode, {isLoading: isResending}] = useRequestCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const {remainingSeconds: secondsUntilResend, restartCountdown} =
    useCountdown(RESEND_DELAY_SECONDS);

  const submitCode = (completeCode: string) =>
    verifyCode({verificationRequest: {email, locale, code: completeCode}})
      .unwrap()
      .then(tokens => dispatch(startSession(tokens)))
      .catch(setError);

  const handleChangeText = (text: string) => {
    // A pasted code can contain spaces, so the input has no maxLength.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) {
      return;
    }
    setCode(digits);
    setError(null);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  };

  const handleResend = () =>
    requestCode({signInCodeRequest: {email, locale}})
      .unwrap()
      .then(() => {
        setCode('');
        setError(null);
        restartCountdown();
        showToast(t('signIn.codeResent'));
      })
      .catch(setError);

  return (
    <View className="gap-4">
      <AppText role="heading" variant="display">
        {t('signIn.codeTitle')}
      </AppText>
      <AppText color="textMuted">{t('signIn.codeSent', {email})}</AppText>
      <TextField
        label={t('signIn.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={error ? getErrorMessage(error) : undefined}
        onChangeText={handleChangeText}
        inputClassName="!font-sans-bold !text-[22px] tracking-[10px]"
      />
      <Button
        label={t('signIn.submit')}
        isLoading={isVerifying}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Button
          variant="link"
          isCompact
          label={t('signIn.changeEmail')}
          onPress={onChangeEmail}
        />
        <Button
          variant="link"
          isCompact
          label={
            secondsUntilResend > 0
              ? t('signIn.resendLater', {seconds: secondsUntilResend})
              : t('signIn.resend')
          }
          isDisabled={secondsUntilResend > 0}
          isLoading={isResending}
          onPress={handleResend}
        />
      </View>
    </View>
  );
};

export default CodeForm;

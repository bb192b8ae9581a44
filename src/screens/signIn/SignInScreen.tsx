import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ScreenFrame from '../../components/layout/ScreenFrame';
import WaitingIdeasNotice from '../../components/phone/WaitingIdeasNotice';
import Button from '../../components/ui/Button';
import Logo from '../../components/ui/Logo';
import SegmentedControl from '../../components/ui/SegmentedControl';
import {LANGUAGE_OPTIONS} from '../../lib/helpers/languages';
import {useAndroidBack} from '../../lib/hooks/useAndroidBack';
import {useKeyboardHeight} from '../../lib/hooks/useKeyboardHeight';
import {useLanguage} from '../../lib/hooks/useLanguage';
import {useOpenLegalPage} from '../../lib/hooks/useOpenLegalPage';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {languageSelected} from '../../lib/store/preferencesSlice';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

const SignInScreen: React.FC = () => {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const openLegalPage = useOpenLegalPage();
  // The introduction gives way to the keyboard, so that a small phone still shows the button.
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showEmailForm = () => setIsCodeSent(false);
  useAndroidBack(isCodeSent, showEmailForm);

  const handleCodeSent = (recipient: string) => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  return (
    <ScreenFrame>
      <View className="grow gap-6 px-2 pt-4">
        {!isKeyboardVisible && (
          <View className="items-start pt-10">
            <Logo />
          </View>
        )}
        {!isKeyboardVisible && <WaitingIdeasNotice />}
        <View className="grow">
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={showEmailForm} />
          ) : (
            <EmailForm
              defaultEmail={email}
              hasIntroduction={!isKeyboardVisible}
              onCodeSent={handleCodeSent}
            />
          )}
        </View>
        <View className="-mb-4 flex-row flex-wrap justify-center gap-x-6">
          <Button
            variant="link"
            isCompact
            label={t('legal.privacy')}
            onPress={() => openLegalPage('privacy')}
          />
          <Button
            variant="link"
            isCompact
            label={t('legal.terms')}
            onPress={() => openLegalPage('terms')}
          />
        </View>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={value => dispatch(languageSelected(value))}
        />
      </View>
    </ScreenFrame>
  );
};

export default SignInScreen;

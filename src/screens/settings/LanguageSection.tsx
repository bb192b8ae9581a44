import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import SectionHeader from '../../components/ui/SectionHeader';
import SegmentedControl from '../../components/ui/SegmentedControl';
import {useUpdateMeMutation} from '../../lib/api/generatedApi';
import {LANGUAGE_OPTIONS} from '../../lib/helpers/languages';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useLanguage} from '../../lib/hooks/useLanguage';
import {useToast} from '../../lib/hooks/useToast';

const LanguageSection: React.FC = () => {
  const {t} = useTranslation('account');
  const language = useLanguage();
  const isOnline = useIsOnline();
  const {showError} = useToast();
  const [updateUser, {isLoading}] = useUpdateMeMutation();

  return (
    <View className="gap-2">
      <SectionHeader title={t('settings.language')} />
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        isDisabled={!isOnline || isLoading}
        onChange={locale =>
          updateUser({patchedProfileRequest: {locale}})
            .unwrap()
            .catch(showError)
        }
      />
      <AppText variant="caption" color="textMuted">
        {t('settings.languageHint')}
      </AppText>
    </View>
  );
};

export default LanguageSection;

import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import QueueBanner from '../offline/QueueBanner';
import StorageErrorBanner from '../offline/StorageErrorBanner';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import OfflineBanner from './OfflineBanner';
import ReadOnlyBanner from './ReadOnlyBanner';
import ScreenFrame, {type ScreenContentProps} from './ScreenFrame';
import TrialBanner from './TrialBanner';

interface TabScreenProps extends ScreenContentProps {
  title: string;
  /** A line of text, or a control such as PeriodPager. */
  subtitle?: React.ReactNode;
}

const TabScreen: React.FC<TabScreenProps> = ({
  title,
  subtitle,
  ...contentProps
}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  const header = (
    <>
      <View className="flex-row items-start gap-2 px-4 pb-2.5 pt-3">
        <View className="min-h-[52px] flex-1 justify-center">
          <AppText
            role="heading"
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant="note" color="textMuted">
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        <IconButton
          icon={faPen}
          variant="outlined"
          label={t('navigation.quickPost')}
          onPress={() => navigation.navigate('QuickPost')}
          className="mt-1"
        />
        <IconButton
          icon={faGear}
          variant="outlined"
          label={t('navigation.settings')}
          onPress={() => navigation.navigate('Settings')}
          className="mt-1"
        />
      </View>
      <OfflineBanner />
      <StorageErrorBanner />
      <QueueBanner />
      <ReadOnlyBanner />
      <TrialBanner />
    </>
  );

  return <ScreenFrame header={header} isAboveTabBar {...contentProps} />;
};

export default TabScreen;

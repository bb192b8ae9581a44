import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import OfflineBanner from './OfflineBanner';
import ReadOnlyBanner from './ReadOnlyBanner';
import ScreenFrame, {type ScreenContentProps} from './ScreenFrame';

interface StackScreenProps extends ScreenContentProps {
  title: string;
  /** Replaces the back button. */
  headerLeft?: React.ReactNode;
  headerRight?: React.ReactNode;
  hasReadOnlyBanner?: boolean;
}

const StackScreen: React.FC<StackScreenProps> = ({
  title,
  headerLeft,
  headerRight,
  hasReadOnlyBanner = true,
  ...contentProps
}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  const header = (
    <>
      <View className="min-h-14 flex-row items-center gap-1 px-1">
        <View className="min-w-11 grow flex-row items-center">
          {headerLeft ? (
            <View className="pl-3">{headerLeft}</View>
          ) : (
            <IconButton
              icon={faChevronLeft}
              label={t('actions.back')}
              onPress={navigation.goBack}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          className="shrink text-center">
          {title}
        </AppText>
        <View className="grow flex-row items-center justify-end">
          <View className="min-w-11 flex-row items-center justify-end">
            {headerRight}
          </View>
        </View>
      </View>
      <OfflineBanner />
      {hasReadOnlyBanner && <ReadOnlyBanner />}
    </>
  );

  return <ScreenFrame header={header} {...contentProps} />;
};

export default StackScreen;

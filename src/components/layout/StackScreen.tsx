import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import StorageErrorBanner from '../offline/StorageErrorBanner';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import OfflineBanner from './OfflineBanner';
import ReadOnlyBanner from './ReadOnlyBanner';
import ScreenFrame, {type ScreenContentProps} from './ScreenFrame';

// Two icon buttons. Mirroring a wider side, as at a large font scale, leaves the title no room.
const MAX_MIRRORED_WIDTH = 88;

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
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);
  // Sides of equal width keep the title centred.
  const sideStyle = {
    minWidth: Math.min(Math.max(leftWidth, rightWidth), MAX_MIRRORED_WIDTH),
  };

  const header = (
    <>
      <View className="min-h-14 flex-row items-center gap-1 px-1">
        <View className="items-start" style={sideStyle}>
          <View
            className={headerLeft ? 'pl-3' : 'pl-0'}
            onLayout={event => setLeftWidth(event.nativeEvent.layout.width)}>
            {headerLeft || (
              <IconButton
                icon={faChevronLeft}
                label={t('actions.back')}
                onPress={navigation.goBack}
              />
            )}
          </View>
        </View>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          className="flex-1 text-center">
          {title}
        </AppText>
        <View className="items-end" style={sideStyle}>
          <View
            className="min-w-11 flex-row items-center justify-end"
            onLayout={event => setRightWidth(event.nativeEvent.layout.width)}>
            {headerRight}
          </View>
        </View>
      </View>
      <OfflineBanner />
      <StorageErrorBanner />
      {hasReadOnlyBanner && <ReadOnlyBanner />}
    </>
  );

  return <ScreenFrame header={header} {...contentProps} />;
};

export default StackScreen;

import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {joinClasses} from '../../lib/helpers/classNames';
import {useOverlayActions} from '../../lib/hooks/useOverlayActions';
import AppModal, {type AppModalProps} from './AppModal';
import AppText from './AppText';
import IconButton from './IconButton';

const TOP_GAP = 32;

interface BottomSheetProps extends Omit<AppModalProps, 'position'> {
  title: string;
  /** Stays below the content and above the keyboard. */
  footer?: React.ReactNode;
  /** Pass false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  isFullHeight?: boolean;
}

const BottomSheet: React.FC<BottomSheetProps> = ({
  title,
  footer,
  isScrollable = true,
  isFullHeight = false,
  children,
  ...modalProps
}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {hideToast} = useOverlayActions();

  // An earlier toast would cover the sheet's controls.
  useEffect(() => {
    if (modalProps.isVisible) {
      hideToast();
    }
  }, [modalProps.isVisible, hideToast]);

  return (
    <AppModal position="bottom" {...modalProps}>
      <View
        className={joinClasses(
          'shrink rounded-t-3xl bg-background',
          isFullHeight && 'flex-1',
        )}
        style={{marginTop: insets.top + TOP_GAP, paddingBottom: insets.bottom}}>
        <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5 pt-2.5">
          <AppText role="heading" variant="heading" className="flex-1">
            {title}
          </AppText>
          <IconButton
            icon={faXmark}
            variant="muted"
            label={t('actions.close')}
            onPress={modalProps.onClose}
          />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pb-4">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View className="gap-2 px-4 pb-4 pt-1">{footer}</View> : null}
      </View>
    </AppModal>
  );
};

export default BottomSheet;

import {NavigationContext} from '@react-navigation/native';
import React, {useContext, useEffect} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import OverlayHost from '../overlays/OverlayHost';

const ANIMATION_DURATION_MS = 220;

export interface AppModalProps {
  isVisible: boolean;
  position: 'bottom' | 'center';
  onClose: () => void;
  /** Called after the closing animation. iOS cannot present another modal before then. */
  onHidden?: () => void;
  children: React.ReactNode;
}

/** The only importer of react-native-modal. */
const AppModal: React.FC<AppModalProps> = ({
  isVisible,
  position,
  onClose,
  onHidden,
  children,
}) => {
  const navigation = useContext(NavigationContext);
  // A notification or link can open another screen, which the modal would otherwise cover.
  useEffect(
    () =>
      isVisible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isVisible, navigation, onClose],
  );

  // The library treats a duration of 0 as unset.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const handleHidden = () => onHidden?.();
  // `onModalHide` precedes the native dismissal, during which iOS presents no picker or other modal.
  const hiddenProps =
    Platform.OS === 'ios'
      ? {onDismiss: handleHidden}
      : {onModalHide: handleHidden};
  return (
    <Modal
      isVisible={isVisible}
      statusBarTranslucent
      animationIn={position === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={position === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.5}
      // Screen readers stop at the library's own backdrop, which has no label.
      customBackdrop={
        <Pressable
          accessible={false}
          focusable={false}
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-black"
        />
      }
      onBackButtonPress={onClose}
      {...hiddenProps}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        onAccessibilityEscape={onClose}
        style={styles[position]}>
        {children}
      </KeyboardAvoidingView>
      <OverlayHost />
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: {margin: 0},
  bottom: {flex: 1, justifyContent: 'flex-end'},
  center: {flex: 1, justifyContent: 'center'},
});

export default AppModal;

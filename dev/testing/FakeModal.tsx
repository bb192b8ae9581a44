import React, {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {View, type ModalProps} from 'react-native';

const PresenterContext = createContext({isPresenting: false});

/**
 * React Native's Modal with the rules of iOS: it reports its dismissal, and the app and each open
 * modal can present only one other modal at a time.
 */
const FakeModal: React.FC<ModalProps> = ({
  visible = true,
  onDismiss,
  children,
}) => {
  const parentPresenter = useContext(PresenterContext);
  const [presenter] = useState({isPresenting: false});
  const wasVisible = useRef(false);
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    if (parentPresenter.isPresenting) {
      throw new Error(
        'iOS does not present a Modal while a sibling Modal is visible',
      );
    }
    parentPresenter.isPresenting = true;
    return () => {
      parentPresenter.isPresenting = false;
    };
  }, [parentPresenter, visible]);

  useEffect(() => {
    if (wasVisible.current && !visible) {
      reportDismissal();
    }
    wasVisible.current = visible;
  }, [visible]);

  return visible ? (
    <PresenterContext value={presenter}>
      <View>{children}</View>
    </PresenterContext>
  ) : null;
};

export default FakeModal;

import React from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import AppModal from './AppModal';
import AppText from './AppText';
import Button from './Button';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  onHidden?: () => void;
}

const ConfirmDialog: React.FC<ConfirmDialogProps> = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  onHidden,
}) => {
  const {t} = useTranslation();
  return (
    <AppModal
      isVisible={isVisible}
      position="center"
      onClose={onCancel}
      onHidden={onHidden}>
      <View className="m-6 shrink rounded-3xl border border-border bg-surface">
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 p-5">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message ? <AppText color="textMuted">{message}</AppText> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
            className="mt-3"
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </AppModal>
  );
};

export default ConfirmDialog;

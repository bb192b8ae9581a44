import React from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {useVoiceOverAnnouncement} from '../../lib/hooks/useVoiceOverAnnouncement';
import AppText from './AppText';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  className?: string;
  children: React.ReactNode;
}

/** Puts a label above any input, and its hint or error below. */
const Field: React.FC<FieldProps> = ({
  label,
  hint,
  error,
  className,
  children,
}) => {
  useVoiceOverAnnouncement(error);
  return (
    <View className={joinClasses('gap-1.5', className)}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="note" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

export default Field;

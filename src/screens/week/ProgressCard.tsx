import React from 'react';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button, {type ButtonProps} from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import ProgressBar from '../../components/ui/ProgressBar';

interface ProgressCardProps {
  title: string;
  caption: string;
  /** From 0 to 1. */
  progress: number;
  action?: ButtonProps;
  /** A row along the bottom edge. */
  children?: React.ReactNode;
}

const ProgressCard: React.FC<ProgressCardProps> = ({
  title,
  caption,
  progress,
  action,
  children,
}) => (
  <Card tone="primary" hasPadding={false}>
    <View className="flex-row items-center gap-2.5 p-3.5">
      <View className="flex-1 gap-1.5">
        <AppText variant="bodyStrong" aria-live="polite">
          {title}
        </AppText>
        <ProgressBar progress={progress} label={caption} />
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
      {action && <Button isCompact {...action} />}
    </View>
    {children}
  </Card>
);

export default ProgressCard;

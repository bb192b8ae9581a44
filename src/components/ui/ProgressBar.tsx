import React from 'react';
import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {useReducedMotion} from 'react-native-reanimated';
import {useThemeColors, type ColorName} from '../../styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

const ProgressBar: React.FC<ProgressBarProps> = ({
  progress,
  label,
  color = 'primary',
  trackColor = 'surface',
}) => {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}>
      <Bar
        progress={progress}
        animated={!isMotionReduced}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
      />
    </View>
  );
};

export default ProgressBar;

import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Card from './Card';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  /** The number of placeholder cards. */
  count?: number;
  variant?: 'card' | 'row';
}

const Skeleton: React.FC<SkeletonProps> = ({count = 3, variant = 'card'}) => {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.6, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View style={{opacity}}>
      <View
        accessible
        role="progressbar"
        aria-busy
        aria-label={t('states.loading')}
        className="gap-2.5">
        {Array.from({length: count}, (_, index) => (
          <Card key={index} className="gap-2.5">
            <View className="flex-row items-center gap-2.5">
              <View className="h-8 w-8 rounded-[9px] bg-surface-muted" />
              <View className="h-3 w-2/5 rounded-full bg-surface-muted" />
            </View>
            {variant === 'card' && (
              <>
                <View className="h-3 rounded-full bg-surface-muted" />
                <View className="h-3 w-2/3 rounded-full bg-surface-muted" />
              </>
            )}
          </Card>
        ))}
      </View>
    </Animated.View>
  );
};

export default Skeleton;

import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const TILE_COUNT = 4;

const DesignSkeleton: React.FC = () => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('states.loading')}
      className="flex-row flex-wrap">
      {Array.from({length: TILE_COUNT}, (_, index) => (
        <View key={index} className="w-1/2 gap-2 p-1.5 pb-3">
          <View className="aspect-square rounded-card bg-surface-muted" />
          <View className="h-3 w-2/3 rounded-full bg-surface-muted" />
        </View>
      ))}
    </View>
  );
};

export default DesignSkeleton;

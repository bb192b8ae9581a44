import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, Pressable, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Icon from '../../components/ui/Icon';
import type {Design} from '../../lib/api/generatedApi';
import {useThemeColors} from '../../styles/theme';

interface DesignTileProps {
  design: Design;
  isImporting: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

const DesignTile: React.FC<DesignTileProps> = ({
  design,
  isImporting,
  isDisabled,
  onPress,
}) => {
  const {t} = useTranslation('media');
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-busy={isImporting}
      disabled={isDisabled}
      onPress={onPress}
      className="w-1/2 gap-1.5 p-1.5 pb-2.5 active:opacity-70">
      <View className="aspect-square items-center justify-center overflow-hidden rounded-card border border-border bg-surface p-3">
        {design.thumbnailUrl ? (
          <Image
            source={{uri: design.thumbnailUrl}}
            resizeMode="contain"
            className="h-full w-full"
          />
        ) : (
          <Icon icon={faFileLines} size={32} color="textMuted" />
        )}
        {design.pageCount > 1 && (
          <View className="absolute bottom-2 right-2 rounded-full bg-surface-muted px-2 py-0.5">
            <AppText variant="captionStrong">
              {t('canva.pageCount', {pageCount: design.pageCount})}
            </AppText>
          </View>
        )}
        {isImporting && (
          <View className="absolute inset-0 items-center justify-center gap-2 bg-surface/90">
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText variant="captionStrong">{t('canva.importing')}</AppText>
          </View>
        )}
      </View>
      <AppText variant="label" numberOfLines={2}>
        {design.title || t('canva.untitled')}
      </AppText>
    </Pressable>
  );
};

export default DesignTile;

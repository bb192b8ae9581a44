import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable} from 'react-native';
import {useThemeColors} from '../../styles/theme';
import Icon from '../ui/Icon';

interface AddMediaTileProps {
  isLoading: boolean;
  onPress: () => void;
}

const AddMediaTile: React.FC<AddMediaTileProps> = ({isLoading, onPress}) => {
  const {t} = useTranslation('media');
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={t('add.title')}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      className="h-[72px] w-[72px] items-center justify-center rounded-control border border-dashed border-text-muted active:opacity-60">
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={faPlus} color="textMuted" />
      )}
    </Pressable>
  );
};

export default AddMediaTile;

import React from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import AppText from '../components/ui/AppText';
import Icon from '../components/ui/Icon';
import type {TabDefinition} from './tabs';

const MAX_BADGE_COUNT = 99;

interface TabBarItemProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

const TabBarItem: React.FC<TabBarItemProps> = ({
  tab: {name, icon, useBadgeCount = () => 0},
  isSelected,
  onPress,
}) => {
  const {t} = useTranslation();
  const badgeCount = useBadgeCount();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0
          ? t('navigation.tabWithBadge', {label, badgeCount})
          : label
      }
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-1 pb-1.5 pt-2 active:opacity-60">
      <Icon icon={icon} size={20} color={color} />
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      {badgeCount > 0 && (
        <View className="absolute left-1/2 top-0.5 ml-1 min-w-5 items-center rounded-full border-2 border-surface bg-danger px-1 py-px">
          <AppText variant="tab" color="background" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
};

export default TabBarItem;

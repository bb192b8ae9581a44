import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import React from 'react';
import {Pressable, View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import type {TextColor} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-2';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: TextColor;
  icon?: IconDefinition;
  leading?: React.ReactNode;
  /** Replaces the chevron. A control belongs here only in a row without `onPress`. */
  trailing?: React.ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

const ListRow: React.FC<ListRowProps> = ({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  leading,
  onPress,
  trailing = onPress && (
    <Icon icon={faChevronRight} size={12} color="textMuted" />
  ),
  isDestructive = false,
  isDisabled = false,
}) => {
  const content = (
    <>
      {icon ? (
        <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />
      ) : (
        leading
      )}
      <View className="flex-1">
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        ROW_CLASSES,
        'active:bg-surface-muted',
        isDisabled && 'opacity-40',
      )}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
};

export default ListRow;

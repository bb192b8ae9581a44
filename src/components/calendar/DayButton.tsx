import React from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {STATUS_APPEARANCES} from '../posts/statusAppearances';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import type {PostSummary, UnavailableDate} from '../../lib/api/generatedApi';
import {joinClasses} from '../../lib/helpers/classNames';
import {getWeekday} from '../../lib/helpers/dates';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {TONES, useThemeColors, type TextColor} from '../../styles/theme';
import {UNAVAILABLE_APPEARANCES} from './unavailableAppearances';

const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.3;

interface DayButtonProps {
  date: string;
  posts: readonly PostSummary[];
  unavailableKind?: UnavailableDate['kind'];
  /** Pass false in a grid, whose header names the weekdays. */
  hasWeekday?: boolean;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

const DayButton: React.FC<DayButtonProps> = ({
  date,
  posts,
  unavailableKind,
  hasWeekday = true,
  isToday,
  isSelected,
  onPress,
}) => {
  const {t} = useTranslation('week');
  const {formatDate, formatWeekday} = useFormatters();
  const colors = useThemeColors();

  const getColor = (color: TextColor): TextColor =>
    isSelected ? 'onPrimary' : color;
  const marker = unavailableKind && UNAVAILABLE_APPEARANCES[unavailableKind];
  const labelParts = [
    isToday && t('today'),
    formatDate(date, 'weekdayLong'),
    t('postCount', {count: posts.length}),
    unavailableKind && t(`unavailableDays.${unavailableKind}`),
  ];

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-1 items-center active:opacity-70">
      <View
        className={joinClasses(
          'min-h-11 w-full max-w-[46px] items-center rounded-control py-1.5',
          isSelected && 'bg-primary',
          isToday && !isSelected && 'bg-primary-subtle',
        )}>
        {hasWeekday && (
          <AppText
            variant="caption"
            color={getColor('textMuted')}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatWeekday(getWeekday(date), 'short')}
          </AppText>
        )}
        <AppText
          variant="bodyStrong"
          color={getColor('text')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(-2))}
        </AppText>
        <View className="h-2.5 flex-row items-center gap-[3px]">
          {marker && (
            <Icon icon={marker.icon} size={10} color={getColor(marker.color)} />
          )}
          {posts.slice(0, MAX_DOT_COUNT).map(({id, status}) => {
            const {color} = TONES[STATUS_APPEARANCES[status].tone];
            return (
              <View
                key={id}
                className="h-[5px] w-[5px] rounded-full"
                style={{backgroundColor: colors[getColor(color)]}}
              />
            );
          })}
        </View>
      </View>
    </Pressable>
  );
};

export default DayButton;

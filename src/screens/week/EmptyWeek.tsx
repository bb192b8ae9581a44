import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import React from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import type {WeekOverview} from '../../lib/api/generatedApi';
import {addDays, getWeekday} from '../../lib/helpers/dates';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useFormatters} from '../../lib/hooks/useFormatters';
import FirstChannelPrompt from './FirstChannelPrompt';
import {useGenerateAction} from './useGenerateAction';

interface EmptyWeekProps {
  overview: WeekOverview;
  currentWeekStart: string;
  /** Undefined stands for the week that the server chooses. */
  onShowWeek: (weekStart: string | undefined) => void;
}

const EmptyWeek: React.FC<EmptyWeekProps> = ({
  overview: {weekStart, channelCount, freeSlots},
  currentWeekStart,
  onShowWeek,
}) => {
  const {t} = useTranslation('week');
  const navigation = useAppNavigation();
  const generateAction = useGenerateAction(weekStart);
  const {formatList, formatWeekday} = useFormatters();
  const activeBrand = useBrandFilter().filteredBrands.find(
    brand => !brand.isPaused,
  );
  const addIdeaAction = {
    label: t('empty.addIdea'),
    onPress: () => navigation.navigate('Tabs', {screen: 'Ideas'}),
  };

  if (activeBrand === undefined) {
    return (
      <EmptyState
        icon={faPause}
        title={t('empty.pausedTitle')}
        message={t('empty.pausedMessage')}
        action={{
          label: t('empty.openBrands'),
          onPress: () => navigation.navigate('Brands'),
        }}
      />
    );
  }
  if (channelCount === 0) {
    return (
      <FirstChannelPrompt
        brand={activeBrand}
        weekStart={weekStart}
        secondaryAction={addIdeaAction}
        onShowWeek={onShowWeek}
      />
    );
  }
  if (freeSlots.length === 0) {
    const nextWeekStart = addDays(
      weekStart > currentWeekStart ? weekStart : currentWeekStart,
      7,
    );
    return (
      <EmptyState
        icon={faCalendarCheck}
        title={t('empty.noSlotsTitle')}
        message={t('empty.noSlotsMessage')}
        action={{
          label: t('empty.planAhead'),
          onPress: () => onShowWeek(nextWeekStart),
        }}
      />
    );
  }
  const freeDates = [...new Set(freeSlots.map(slot => slot.localDate))].sort();
  const days = formatList(
    freeDates.map(date => formatWeekday(getWeekday(date))),
  );
  return (
    <EmptyState
      icon={faWandMagicSparkles}
      title={t('empty.title')}
      message={t('freeSlots', {count: freeSlots.length, days})}
      action={generateAction}
      secondaryAction={addIdeaAction}
    />
  );
};

export default EmptyWeek;

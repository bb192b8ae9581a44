import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import React from 'react';
import {View} from 'react-native';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';

interface PeriodPagerProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onPrevious: () => void;
  onNext: () => void;
}

/** "‹ 11–17 January ›", as the subtitle of a TabScreen. */
const PeriodPager: React.FC<PeriodPagerProps> = ({
  label,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}) => (
  <View className="-my-3 -ml-4 flex-row items-center">
    <IconButton
      icon={faChevronLeft}
      iconSize={11}
      variant="muted"
      label={previousLabel}
      onPress={onPrevious}
    />
    <View pointerEvents="none" className="-mx-2 shrink">
      <AppText
        variant="note"
        color="textMuted"
        aria-live="polite"
        numberOfLines={1}>
        {label}
      </AppText>
    </View>
    <IconButton
      icon={faChevronRight}
      iconSize={11}
      variant="muted"
      label={nextLabel}
      onPress={onNext}
    />
  </View>
);

export default PeriodPager;

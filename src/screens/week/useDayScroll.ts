import {useCallback, useRef, useState, type RefObject} from 'react';
import type {FlatList, FlatListProps, ViewToken} from 'react-native';
import type {WeekRow} from './weekRows';

const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 60};
const SCROLL_RETRY_DELAY_MS = 100;
const SCROLL_ANIMATION_MS = 800;

interface DayScroll {
  listRef: RefObject<FlatList<WeekRow> | null>;
  listProps: Partial<FlatListProps<WeekRow>>;
  selectedDate?: string;
  scrollToDate: (date: string) => void;
}

/** Links the day strip and the list: a tapped day scrolls into view, and scrolling selects the top day. */
export const useDayScroll = (rows: readonly WeekRow[]): DayScroll => {
  const listRef = useRef<FlatList<WeekRow>>(null);
  const scrollStartTimeRef = useRef(0);
  const [selectedDate, setSelectedDate] = useState<string>();

  const scrollToRow = (index: number) => {
    // A retry can run after the rows have changed.
    if (index >= 0 && index < (listRef.current?.props.data?.length ?? 0)) {
      scrollStartTimeRef.current = Date.now();
      listRef.current?.scrollToIndex({index});
    }
  };

  const handleViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<WeekRow>[]}) => {
      // The last days cannot reach the top, so a tapped day keeps the selection during its scroll.
      const isUserScroll =
        Date.now() - scrollStartTimeRef.current > SCROLL_ANIMATION_MS;
      if (isUserScroll && viewableItems.length > 0) {
        setSelectedDate(viewableItems[0].item.date);
      }
    },
    [],
  );

  return {
    listRef,
    selectedDate,
    scrollToDate: date => {
      const index = rows.findIndex(row => row.date >= date);
      setSelectedDate(date);
      scrollToRow(index >= 0 ? index : rows.length - 1);
    },
    listProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: handleViewableItemsChanged,
      // A row has no measured offset until it renders. Scrolling to its estimate renders it.
      onScrollToIndexFailed: ({index, averageItemLength}) => {
        listRef.current?.scrollToOffset({
          offset: index * averageItemLength,
          animated: false,
        });
        setTimeout(() => scrollToRow(index), SCROLL_RETRY_DELAY_MS);
      },
    },
  };
};

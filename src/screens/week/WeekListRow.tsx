import React, {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {UNAVAILABLE_APPEARANCES} from '../../components/calendar/unavailableAppearances';
import PostCard from '../../components/posts/PostCard';
import AppText from '../../components/ui/AppText';
import Footnote from '../../components/ui/Footnote';
import Skeleton from '../../components/ui/Skeleton';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {PostSelection} from './usePostSelection';
import type {WeekRow} from './weekRows';

interface WeekListRowProps {
  row: WeekRow;
  selection: PostSelection;
  /** Shown beside a heading. */
  actions?: React.ReactNode;
}

const WeekListRow: React.FC<WeekListRowProps> = ({
  row,
  selection: {selectedIds, togglePost},
  actions,
}) => {
  const {t} = useTranslation('week');
  const {formatDate} = useFormatters();
  const navigation = useAppNavigation();
  const openPost = useCallback(
    (postId: string) => navigation.navigate('PostEditor', {postId}),
    [navigation],
  );

  if (row.type === 'heading') {
    return (
      <View className="min-h-9 flex-row items-center gap-3">
        <AppText
          role="heading"
          variant="label"
          color="textMuted"
          className="flex-1">
          {formatDate(row.date, 'weekdayLong')}
        </AppText>
        {actions}
      </View>
    );
  }
  return (
    <View className="pb-2.5">
      {row.type === 'post' && (
        <PostCard
          post={row.post}
          isSelected={selectedIds?.includes(row.post.id)}
          onPress={selectedIds ? togglePost : openPost}
          onLongPress={togglePost}
        />
      )}
      {row.type === 'pending' && <Skeleton count={1} />}
      {row.type === 'unavailable' && (
        <Footnote {...UNAVAILABLE_APPEARANCES[row.day.kind]}>
          {[t(`unavailableDays.${row.day.kind}`), row.day.name]
            .filter(Boolean)
            .join(' · ')}
        </Footnote>
      )}
    </View>
  );
};

export default WeekListRow;

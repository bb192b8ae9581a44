import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useGetPostHistoryQuery,
  type HistoryEntry,
  type Post,
} from '../../lib/api/generatedApi';
import Card from '../ui/Card';
import ErrorNotice from '../ui/ErrorNotice';
import SectionHeader from '../ui/SectionHeader';
import Skeleton from '../ui/Skeleton';
import CommentComposer from './CommentComposer';
import HistoryComment from './HistoryComment';
import HistoryEvent from './HistoryEvent';
import {useAuthorName} from './useAuthorName';

interface ReviewThreadProps {
  post: Pick<Post, 'id' | 'brandName'>;
  hasComposer?: boolean;
}

const ReviewThread: React.FC<ReviewThreadProps> = ({
  post,
  hasComposer = true,
}) => {
  const {t} = useTranslation('approval');
  const getAuthorName = useAuthorName(post.brandName);
  const {
    currentData: history,
    error,
    isLoading,
    refetch,
  } = useGetPostHistoryQuery({postId: post.id});

  const renderEntry = (entry: HistoryEntry) => {
    const authorName = getAuthorName(entry);
    return entry.kind === 'comment' ? (
      <HistoryComment key={entry.id} entry={entry} authorName={authorName} />
    ) : (
      <HistoryEvent
        key={entry.id}
        entry={entry}
        kind={entry.kind}
        authorName={authorName}
      />
    );
  };

  return (
    <View className="gap-2">
      <SectionHeader title={t('thread.title')} />
      {isLoading && <Skeleton variant="row" count={1} />}
      {error && !history ? (
        <ErrorNotice error={error} onRetry={refetch} />
      ) : null}
      {history && history.results.length > 0 && (
        <Card className="gap-3">{history.results.map(renderEntry)}</Card>
      )}
      {hasComposer && <CommentComposer postId={post.id} />}
    </View>
  );
};

export default ReviewThread;

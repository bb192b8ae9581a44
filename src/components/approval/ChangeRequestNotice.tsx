import React from 'react';
import {useTranslation} from 'react-i18next';
import {
  useGetPostHistoryQuery,
  type HistoryEntry,
  type Post,
} from '../../lib/api/generatedApi';
import Notice from '../ui/Notice';
import {ACTION_ICONS} from './actionIcons';
import {useAuthorName} from './useAuthorName';

/** In `entries`, a change request is directly followed by its comment. */
const findLatestRequestComment = (
  entries: readonly HistoryEntry[],
): HistoryEntry | undefined =>
  entries
    .filter(
      (entry, index) =>
        entry.kind === 'comment' &&
        entries[index - 1]?.kind === 'changes_requested',
    )
    .at(-1);

interface ChangeRequestNoticeProps {
  post: Pick<Post, 'id' | 'brandName' | 'status'>;
}

/** Quotes the open change request, so that it can be read next to the text. */
const ChangeRequestNotice: React.FC<ChangeRequestNoticeProps> = ({post}) => {
  const {t} = useTranslation('approval');
  const getAuthorName = useAuthorName(post.brandName);
  const {currentData: history} = useGetPostHistoryQuery(
    {postId: post.id},
    {skip: post.status !== 'changes_requested'},
  );
  const comment = history && findLatestRequestComment(history.results);

  if (!comment) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={ACTION_ICONS.request_changes}
      title={t('thread.events.changes_requested', {
        name: getAuthorName(comment),
      })}
      message={comment.text}
    />
  );
};

export default ChangeRequestNotice;

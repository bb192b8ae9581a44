import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {HistoryEntry} from '../../lib/api/generatedApi';
import {joinClasses} from '../../lib/helpers/classNames';
import {useFormatters} from '../../lib/hooks/useFormatters';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';

interface HistoryCommentProps {
  entry: HistoryEntry;
  authorName: string;
}

const HistoryComment: React.FC<HistoryCommentProps> = ({entry, authorName}) => {
  const {t} = useTranslation('approval');
  const {formatRelativeTime} = useFormatters();
  const audience = t(entry.isInternal ? 'thread.internal' : 'thread.shared');

  return (
    <View className="flex-row gap-2.5">
      <Avatar name={authorName} />
      <View
        className={joinClasses(
          'flex-1 gap-0.5 rounded-control px-3 py-2',
          entry.isInternal ? 'bg-surface-muted' : 'bg-primary-subtle',
        )}>
        <AppText variant="label">
          {entry.isByClient
            ? t('thread.clientName', {name: authorName})
            : authorName}
        </AppText>
        <AppText selectable>{entry.text}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatRelativeTime(entry.createdAt)}
          {!entry.isByClient && ` · ${audience}`}
        </AppText>
      </View>
    </View>
  );
};

export default HistoryComment;

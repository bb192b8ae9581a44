import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {HistoryEntry} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';
import {ACTION_ICONS} from './actionIcons';

const APPEARANCES = {
  submitted: {icon: ACTION_ICONS.submit, tone: 'neutral'},
  sent_to_client: {icon: ACTION_ICONS.send_review_link, tone: 'neutral'},
  approved: {icon: ACTION_ICONS.approve, tone: 'success'},
  changes_requested: {icon: ACTION_ICONS.request_changes, tone: 'danger'},
} as const;

interface HistoryEventProps {
  entry: HistoryEntry;
  kind: keyof typeof APPEARANCES;
  authorName: string;
}

const HistoryEvent: React.FC<HistoryEventProps> = ({
  entry,
  kind,
  authorName,
}) => {
  const {t} = useTranslation('approval');
  const {formatRelativeTime} = useFormatters();
  const {icon, tone} = APPEARANCES[kind];
  const time = formatRelativeTime(entry.createdAt);
  const name = entry.isByClient
    ? t('thread.clientName', {name: authorName})
    : authorName;

  return (
    <View className="flex-row items-center gap-2.5">
      <IconTile icon={icon} tone={entry.isSuperseded ? 'neutral' : tone} />
      <View className="flex-1">
        <AppText variant="note">{t(`thread.events.${kind}`, {name})}</AppText>
        <AppText variant="caption" color="textMuted">
          {entry.isSuperseded ? t('thread.superseded', {time}) : time}
        </AppText>
      </View>
    </View>
  );
};

export default HistoryEvent;

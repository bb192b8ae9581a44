import {useTranslation} from 'react-i18next';
import type {ChannelConnection} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {TextColor} from '../../styles/theme';
import {isBroken} from './channelState';

interface ChannelSummary {
  text: string;
  /** Replaces `text` where other words share its line. */
  shortText?: string;
  color: TextColor;
}

/** Describes a channel's state in one line. */
export const useChannelSummary = (
  channel: ChannelConnection,
): ChannelSummary => {
  const {t} = useTranslation(['publishing', 'common']);
  const {formatRelativeTime} = useFormatters();
  const {status, expiresAt, lastSyncAt, waitingPostCount: count} = channel;
  const statusLabel = t(`common:channelStatus.${status}`);

  if (isBroken(channel)) {
    const text =
      count > 0
        ? `${statusLabel} · ${t('channels.waitingPosts', {count})}`
        : statusLabel;
    return {text, color: 'danger'};
  }
  if (expiresAt) {
    const time = formatRelativeTime(expiresAt);
    return {text: t('channels.expiring', {time}), color: 'warning'};
  }
  if (status === 'connected' && lastSyncAt) {
    const time = formatRelativeTime(lastSyncAt);
    return {
      text: t('channels.synced', {time}),
      shortText: time,
      color: 'textMuted',
    };
  }
  return {text: statusLabel, color: 'textMuted'};
};

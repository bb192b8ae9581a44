import {useTranslation} from 'react-i18next';
import type {Source} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface SourceLabels {
  title: string;
  /** "14 events · 12 min ago" */
  syncSummary: string;
}

export const useSourceLabels = (source: Source): SourceLabels => {
  const {t} = useTranslation('connections');
  const {formatRelativeTime} = useFormatters();
  const hasOwnName = source.provider === 'feed' || source.provider === 'ics';
  const count = t(`counts.${source.kind}`, {count: source.eventCount});
  return {
    title: hasOwnName ? source.accountName : t(`providers.${source.provider}`),
    syncSummary: source.lastSyncAt
      ? `${count} · ${formatRelativeTime(source.lastSyncAt)}`
      : t('status.neverSynced'),
  };
};

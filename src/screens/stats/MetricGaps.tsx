import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import React from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import Footnote from '../../components/ui/Footnote';
import type {ChannelGap, MetricSummary} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useWorkspace} from '../../lib/hooks/useWorkspace';

interface MetricGapsProps {
  summary: MetricSummary;
}

/** Says which networks a figure leaves out, and why. */
const MetricGaps: React.FC<MetricGapsProps> = ({summary: {gaps, value}}) => {
  const {t} = useTranslation('stats');
  const navigation = useAppNavigation();
  const {canManage} = useWorkspace();
  const {formatList} = useFormatters();
  const {getNetworkLabel} = useChannelLabels();
  const reasons = [...new Set(gaps.map(gap => gap.reason))];
  const needsConnection =
    reasons.includes('not_connected') || reasons.includes('no_analytics');

  const listNetworks = (reason: ChannelGap['reason']) => {
    const networks = gaps
      .filter(gap => gap.reason === reason)
      .map(gap => getNetworkLabel(gap.network));
    return formatList([...new Set(networks)]);
  };

  return (
    <>
      {reasons.map(reason => (
        <Footnote
          key={reason}
          icon={
            faCircleInfo
          }>{`${listNetworks(reason)}: ${t(`gaps.${reason}`)}`}</Footnote>
      ))}
      {value === null && reasons.length === 0 && (
        <Footnote icon={faCircleInfo}>{t('empty.message')}</Footnote>
      )}
      {value === null && needsConnection && canManage && (
        <Button
          variant="secondary"
          isCompact
          label={t('openConnections')}
          onPress={() => navigation.navigate('Connections')}
        />
      )}
    </>
  );
};

export default MetricGaps;

import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Source} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import SourceStatusBadge from './SourceStatusBadge';
import {KIND_ICONS} from './sourceProviders';
import {useSourceLabels} from './useSourceLabels';

interface SourceRowProps {
  source: Source;
  /** Names the account, to tell several of one provider apart. */
  hasSibling: boolean;
  onPress: () => void;
  onReconnect: () => void;
}

const SourceRow: React.FC<SourceRowProps> = ({
  source,
  hasSibling,
  onPress,
  onReconnect,
}) => {
  const {t} = useTranslation(['connections', 'common']);
  const {title, syncSummary} = useSourceLabels(source);
  const canWrite = useCanWrite();
  const isConnected = source.status === 'connected';
  const canReconnect = source.status === 'expired' && source.isOwn;
  const summary = isConnected
    ? syncSummary
    : t(`common:channelStatus.${source.status}`);
  const isAccountShown = hasSibling && source.accountName !== title;

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={KIND_ICONS[source.kind]}
          title={title}
          subtitle={
            isAccountShown ? `${source.accountName}\n${summary}` : summary
          }
          subtitleColor={isConnected ? 'textMuted' : 'danger'}
          trailing={canReconnect ? null : <SourceStatusBadge source={source} />}
          onPress={onPress}
        />
      </View>
      {canReconnect && (
        <Button
          label={t('actions.reconnect')}
          isCompact
          isDisabled={!canWrite}
          className="mr-3.5 max-w-[40%]"
          onPress={onReconnect}
        />
      )}
    </View>
  );
};

export default SourceRow;

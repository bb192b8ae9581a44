import React from 'react';
import {useTranslation} from 'react-i18next';
import type {Source} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import SourceRow from './SourceRow';
import {KIND_ICONS, SOURCE_KINDS, type SourceKind} from './sourceProviders';

interface SourceListProps {
  sources: Source[];
  onOpen: (source: Source) => void;
  onReconnect: (source: Source) => void;
  onConnect: (kind: SourceKind) => void;
}

/** The connected sources, followed by an offer for each kind that has none. */
const SourceList: React.FC<SourceListProps> = ({
  sources,
  onOpen,
  onReconnect,
  onConnect,
}) => {
  const {t} = useTranslation('connections');
  const canWrite = useCanWrite();
  const missingKinds = SOURCE_KINDS.filter(kind =>
    sources.every(source => source.kind !== kind),
  );
  return (
    <ListSection>
      {sources.map(source => (
        <SourceRow
          key={source.id}
          source={source}
          hasSibling={sources.some(
            other => other !== source && other.provider === source.provider,
          )}
          onPress={() => onOpen(source)}
          onReconnect={() => onReconnect(source)}
        />
      ))}
      {missingKinds.map(kind => (
        <ListRow
          key={kind}
          icon={KIND_ICONS[kind]}
          title={t(`kinds.${kind}.name`)}
          subtitle={t(`kinds.${kind}.summary`)}
          trailing={
            <AppText variant="label" color="primary">
              {t('actions.connect')}
            </AppText>
          }
          isDisabled={!canWrite}
          onPress={() => onConnect(kind)}
        />
      ))}
    </ListSection>
  );
};

export default SourceList;

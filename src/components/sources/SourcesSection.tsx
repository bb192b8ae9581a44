import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListSourcesQuery, type Source} from '../../lib/api/generatedApi';
import {
  useCanWrite,
  useFallbackPollingInterval,
} from '../../lib/hooks/useConnectivity';
import HomeCityPrompt from '../location/HomeCityPrompt';
import Footnote from '../ui/Footnote';
import QueryView from '../ui/QueryView';
import SectionHeader from '../ui/SectionHeader';
import Skeleton from '../ui/Skeleton';
import ConnectSourceSheet from './ConnectSourceSheet';
import ProviderSheet from './ProviderSheet';
import SourceDetailsSheet from './SourceDetailsSheet';
import SourceList from './SourceList';
import {SOLE_PROVIDERS, SOURCE_KINDS, type SourceKind} from './sourceProviders';
import type {ConnectionTarget} from './useSourceForm';

const POLLING_INTERVAL_MS = 5000;

interface SourcesSectionProps {
  /** Shows only this brand's sources, and preselects it for new ones. */
  brandId?: string;
}

const SourcesSection: React.FC<SourcesSectionProps> = ({brandId}) => {
  const {t} = useTranslation(['connections', 'common']);
  const canWrite = useCanWrite();
  const query = useListSourcesQuery(undefined, {
    pollingInterval: useFallbackPollingInterval(POLLING_INTERVAL_MS),
  });
  const [isChoosing, setIsChoosing] = useState(false);
  const [offeredKinds, setOfferedKinds] = useState(SOURCE_KINDS);
  const [target, setTarget] = useState<ConnectionTarget | null>(null);
  const [pressedSource, setPressedSource] = useState<Source | null>(null);
  // After a disconnect, the sheet keeps showing the pressed source while it closes.
  const openSource =
    query.data?.results.find(({id}) => id === pressedSource?.id) ??
    pressedSource;
  const hasOwnCalendar = query.data?.results.some(
    source => source.kind === 'calendar' && source.isOwn,
  );

  const chooseProvider = (kinds: readonly SourceKind[]) => {
    setOfferedKinds(kinds);
    setIsChoosing(true);
  };
  const handleConnect = (kind: SourceKind) => {
    const provider = SOLE_PROVIDERS[kind];
    if (provider) {
      setTarget({provider, kind, brandId});
    } else {
      chooseProvider([kind]);
    }
  };
  const handleReconnect = ({id, provider, kind}: Source) =>
    setTarget({sourceId: id, provider, kind});

  return (
    <View className="gap-2">
      <SectionHeader
        title={t('sources')}
        action={{
          label: t('common:actions.add'),
          accessibilityLabel: t('addSource'),
          isDisabled: !canWrite,
          onPress: () => chooseProvider(SOURCE_KINDS),
        }}
      />
      <QueryView
        isSection
        query={query}
        skeleton={<Skeleton variant="row" count={4} />}>
        {({results}) => (
          <SourceList
            sources={results.filter(
              source => !brandId || source.brandIds.includes(brandId),
            )}
            onOpen={setPressedSource}
            onReconnect={handleReconnect}
            onConnect={handleConnect}
          />
        )}
      </QueryView>
      {hasOwnCalendar && <HomeCityPrompt />}
      <Footnote icon={faShieldHalved}>{t('privacyNote')}</Footnote>
      <ProviderSheet
        isVisible={isChoosing}
        kinds={offeredKinds}
        onSelect={(provider, kind) => setTarget({provider, kind, brandId})}
        onClose={() => setIsChoosing(false)}
      />
      {target && (
        <ConnectSourceSheet target={target} onHidden={() => setTarget(null)} />
      )}
      {openSource && (
        <SourceDetailsSheet
          source={openSource}
          onReconnect={() => handleReconnect(openSource)}
          onHidden={() => setPressedSource(null)}
        />
      )}
    </View>
  );
};

export default SourcesSection;

import React from 'react';
import {useTranslation} from 'react-i18next';
import {useListSourceProvidersQuery} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import BottomSheet from '../ui/BottomSheet';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import QueryView from '../ui/QueryView';
import {
  KIND_ICONS,
  PROVIDER_ICONS,
  type ProviderName,
  type SourceKind,
} from './sourceProviders';

interface ProviderSheetProps {
  isVisible: boolean;
  kinds: readonly SourceKind[];
  /** Called once the sheet has closed. */
  onSelect: (provider: ProviderName, kind: SourceKind) => void;
  onClose: () => void;
}

const ProviderSheet: React.FC<ProviderSheetProps> = ({
  isVisible,
  kinds,
  onSelect,
  onClose,
}) => {
  const {t} = useTranslation('connections');
  const query = useListSourceProvidersQuery();
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('addSource')}
      onClose={onClose}
      onHidden={handleHidden}>
      <QueryView query={query}>
        {({results}) =>
          kinds.map(kind => (
            <ListSection key={kind} title={t(`kinds.${kind}.name`)}>
              {results
                .filter(item => item.kind === kind)
                .map(({provider, isConfigured}) => (
                  <ListRow
                    key={provider}
                    icon={PROVIDER_ICONS[provider] ?? KIND_ICONS[kind]}
                    title={t(`providers.${provider}`)}
                    subtitle={
                      isConfigured
                        ? t(`providerHints.${provider}`)
                        : t('notConfigured')
                    }
                    onPress={
                      isConfigured
                        ? () => closeAndRun(() => onSelect(provider, kind))
                        : undefined
                    }
                  />
                ))}
            </ListSection>
          ))
        }
      </QueryView>
    </BottomSheet>
  );
};

export default ProviderSheet;

import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import EmptyState from '../../components/ui/EmptyState';
import ErrorState from '../../components/ui/ErrorState';
import TextField from '../../components/ui/TextField';
import {hasErrorCode} from '../../lib/api/apiError';
import type {Design, Media} from '../../lib/api/generatedApi';
import {useListDesignPagesInfiniteQuery} from '../../lib/api/mediaApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useDebouncedValue} from '../../lib/hooks/useDebouncedValue';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import ConnectPrompt from './ConnectPrompt';
import DesignPageSheet from './DesignPageSheet';
import DesignSkeleton from './DesignSkeleton';
import DesignTile from './DesignTile';
import {useDesignImport} from './useDesignImport';

const SEARCH_DELAY_MS = 350;
const MAX_QUERY_LENGTH = 255;

interface DesignBrowserProps {
  /** Without it, no design can be chosen. */
  onImported?: (media: Media) => void;
}

const DesignBrowser: React.FC<DesignBrowserProps> = ({onImported}) => {
  const {t} = useTranslation(['media', 'common']);
  const canWrite = useCanWrite();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const {currentData, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    useListDesignPagesInfiniteQuery(query);
  const refreshControl = useRefreshControl(refetch);
  const {importingDesignId, importPage} = useDesignImport(onImported);
  const [multiPageDesign, setMultiPageDesign] = useState<Design | null>(null);
  const designs = currentData?.pages.flatMap(page => page.results) ?? [];
  const needsReconnect =
    !isFetching && hasErrorCode(error, 'reconnect_required');

  const handleChoose = (design: Design) =>
    design.pageCount > 1
      ? setMultiPageDesign(design)
      : importPage(design.id, 1);

  const renderStatus = () => {
    if (isFetching) {
      return <DesignSkeleton />;
    }
    if (error) {
      return needsReconnect ? (
        <ConnectPrompt status="expired" />
      ) : (
        <ErrorState
          error={error}
          onRetry={hasNextPage ? fetchNextPage : refetch}
        />
      );
    }
    if (designs.length > 0) {
      return null;
    }
    return query ? (
      <EmptyState
        icon={faMagnifyingGlass}
        title={t('common:states.noMatches')}
      />
    ) : (
      <EmptyState
        icon={faPalette}
        title={t('canva.empty.title')}
        message={t('canva.empty.message')}
      />
    );
  };

  return (
    <>
      <TextField
        label={t('canva.search')}
        placeholder={t('canva.search')}
        hint={onImported ? undefined : t('canva.usageHint')}
        isLabelHidden
        inputMode="search"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
        className="px-4 pb-2 pt-1"
      />
      <FlatList
        data={needsReconnect ? [] : designs}
        numColumns={2}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="px-2.5 pb-6"
        onEndReached={() => hasNextPage && !error && fetchNextPage()}
        renderItem={({item}) => (
          <DesignTile
            design={item}
            isImporting={item.id === importingDesignId}
            isDisabled={!onImported || !canWrite || importingDesignId !== null}
            onPress={() => handleChoose(item)}
          />
        )}
        ListFooterComponent={renderStatus()}
      />
      <DesignPageSheet
        design={multiPageDesign}
        onSelect={importPage}
        onClose={() => setMultiPageDesign(null)}
      />
    </>
  );
};

export default DesignBrowser;

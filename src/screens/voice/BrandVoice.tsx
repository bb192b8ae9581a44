import React, {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import StackScreen from '../../components/layout/StackScreen';
import ActionSheet from '../../components/ui/ActionSheet';
import Button from '../../components/ui/Button';
import QueryView from '../../components/ui/QueryView';
import ImportNotice from '../../components/voice/ImportNotice';
import PasteSheet from '../../components/voice/PasteSheet';
import {useVoiceImport} from '../../components/voice/useVoiceImport';
import {
  useGetVoiceProfileQuery,
  useListVoiceSamplesQuery,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import BestPostsSection from './BestPostsSection';
import HabitsSection from './HabitsSection';
import SampleCard from './SampleCard';
import SamplesHeader from './SamplesHeader';
import StyleRulesSection from './StyleRulesSection';
import StyleSection from './StyleSection';

interface BrandVoiceProps {
  brandId: string;
  brandPicker: React.ReactNode;
}

const BrandVoice: React.FC<BrandVoiceProps> = ({brandId, brandPicker}) => {
  const {t} = useTranslation('voice');
  const canWrite = useCanWrite();
  const profileQuery = useGetVoiceProfileQuery({brandId});
  const samplesQuery = useListVoiceSamplesQuery({brandId});
  const refreshControl = useRefreshControl(() =>
    Promise.all([profileQuery.refetch(), samplesQuery.refetch()]),
  );
  const {actions, state, pasteSheetProps} = useVoiceImport(brandId);
  const [isChoosingImport, setIsChoosingImport] = useState(false);
  const listRef = useRef<FlatList>(null);

  const handleImport = () => {
    // The outcome appears at the top of the list.
    listRef.current?.scrollToOffset({offset: 0});
    setIsChoosingImport(true);
  };

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      footer={
        <Button
          label={t('import.title')}
          isDisabled={!canWrite}
          isLoading={state.status === 'importing'}
          onPress={handleImport}
        />
      }>
      <FlatList
        ref={listRef}
        data={profileQuery.currentData && samplesQuery.currentData?.results}
        keyExtractor={sample => sample.id}
        renderItem={({item}) => <SampleCard brandId={brandId} sample={item} />}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-6"
        ListHeaderComponent={
          <View className="gap-4">
            {brandPicker}
            <ImportNotice state={state} />
            <QueryView query={profileQuery}>
              {profile => (
                <>
                  <StyleSection profile={profile} />
                  <HabitsSection profile={profile} />
                  <StyleRulesSection profile={profile} />
                  {profile.bestPosts.length > 0 && (
                    <BestPostsSection posts={profile.bestPosts} />
                  )}
                  {profile.sampleCount > 0 && (
                    <SamplesHeader profile={profile} />
                  )}
                </>
              )}
            </QueryView>
          </View>
        }
        ListEmptyComponent={
          profileQuery.currentData?.sampleCount ? (
            <QueryView query={samplesQuery}>{() => null}</QueryView>
          ) : undefined
        }
      />
      <ActionSheet
        isVisible={isChoosingImport}
        title={t('import.title')}
        actions={actions}
        onClose={() => setIsChoosingImport(false)}
      />
      <PasteSheet {...pasteSheetProps} />
    </StackScreen>
  );
};

export default BrandVoice;

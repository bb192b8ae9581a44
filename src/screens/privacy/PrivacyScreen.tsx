import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import StackScreen from '../../components/layout/StackScreen';
import AddTermButton from '../../components/masking/AddTermButton';
import {TERM_RULES, type TermRule} from '../../components/masking/termRules';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import QueryView from '../../components/ui/QueryView';
import SegmentedControl from '../../components/ui/SegmentedControl';
import Skeleton from '../../components/ui/Skeleton';
import {useListSensitiveTermsQuery} from '../../lib/api/generatedApi';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {StackRouteProps} from '../../types/navigation';
import MaskingOverview from './MaskingOverview';
import TermRow from './TermRow';

const PrivacyScreen: React.FC<StackRouteProps<'Privacy'>> = () => {
  const {t} = useTranslation('masking');
  const {canApprove} = useWorkspace();
  const query = useListSensitiveTermsQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const [rule, setRule] = useState<TermRule>('always_hide');

  return (
    <StackScreen
      title={t('privacy.title')}
      isScrollable={false}
      footer={<AddTermButton rule={rule} onRuleChange={setRule} />}>
      <FlatList
        data={query.currentData?.results.filter(term => term.rule === rule)}
        keyExtractor={term => term.id}
        renderItem={({item}) => <TermRow term={item} />}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-6"
        ListHeaderComponent={
          <View className="gap-3">
            <MaskingOverview
              sourceTermCount={query.currentData?.sourceTermCount ?? 0}
            />
            <SegmentedControl
              label={t('privacy.list')}
              options={TERM_RULES.map(value => ({
                value,
                label: t(`rules.${value}.label`),
              }))}
              value={rule}
              onChange={setRule}
            />
            <AppText variant="caption" color="textMuted">
              {t(`rules.${rule}.description`)}
              {canApprove ? '' : ` ${t('privacy.approversOnly')}`}
            </AppText>
          </View>
        }
        ListEmptyComponent={
          <QueryView
            isSection
            query={query}
            skeleton={<Skeleton variant="row" />}>
            {() => (
              <Card>
                <AppText color="textMuted">{t(`rules.${rule}.empty`)}</AppText>
              </Card>
            )}
          </QueryView>
        }
      />
    </StackScreen>
  );
};

export default PrivacyScreen;

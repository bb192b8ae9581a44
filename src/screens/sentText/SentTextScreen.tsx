import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import AddTermButton from '../../components/masking/AddTermButton';
import type {TermRule} from '../../components/masking/termRules';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import {useListPromptRecordsQuery} from '../../lib/api/generatedApi';
import type {StackRouteProps} from '../../types/navigation';
import SentRequests from './SentRequests';

const SentTextScreen: React.FC<StackRouteProps<'SentText'>> = ({route}) => {
  const {t} = useTranslation('masking');
  const query = useListPromptRecordsQuery({postId: route.params.postId});
  const [rule, setRule] = useState<TermRule>('always_hide');

  return (
    <StackScreen
      title={t('sentText.title')}
      onRefresh={query.refetch}
      footer={<AddTermButton rule={rule} onRuleChange={setRule} />}>
      <QueryView
        query={query}
        isEmpty={({results}) => results.length === 0}
        emptyState={
          <EmptyState
            icon={faShieldHalved}
            title={t('sentText.emptyTitle')}
            message={t('sentText.emptyMessage')}
          />
        }>
        {({results}) => <SentRequests records={results} />}
      </QueryView>
    </StackScreen>
  );
};

export default SentTextScreen;

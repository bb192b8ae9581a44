import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import {hasErrorCode} from '../../lib/api/apiError';
import {useGetPostQuery} from '../../lib/api/generatedApi';
import {useFallbackPollingInterval} from '../../lib/hooks/useConnectivity';
import type {StackRouteProps} from '../../types/navigation';
import PostEditor from './PostEditor';

const POLLING_INTERVAL_MS = 15_000;

const PostEditorScreen: React.FC<StackRouteProps<'PostEditor'>> = ({
  route,
  navigation,
}) => {
  const {t} = useTranslation(['editor', 'common']);
  const {postId} = route.params;
  const pollingInterval = useFallbackPollingInterval(POLLING_INTERVAL_MS);
  const query = useGetPostQuery({postId}, {pollingInterval});

  if (query.currentData) {
    return <PostEditor key={postId} post={query.currentData} />;
  }

  return (
    <StackScreen title={t('title')}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          icon={faTrashCan}
          title={t('missing')}
          action={{
            label: t('common:actions.close'),
            onPress: navigation.goBack,
          }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </StackScreen>
  );
};

export default PostEditorScreen;

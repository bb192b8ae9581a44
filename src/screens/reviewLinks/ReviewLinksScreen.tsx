import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import StackScreen from '../../components/layout/StackScreen';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import {
  useListReviewLinksQuery,
  useRevokeReviewLinkMutation,
} from '../../lib/api/generatedApi';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import {useToast} from '../../lib/hooks/useToast';
import type {StackRouteProps} from '../../types/navigation';
import ReviewLinkCard from './ReviewLinkCard';

const ReviewLinksScreen: React.FC<StackRouteProps<'ReviewLinks'>> = ({
  navigation,
}) => {
  const {t} = useTranslation('approval');
  const {showToast, showError} = useToast();
  const query = useListReviewLinksQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const [revokeLink, {isLoading: isRevoking}] = useRevokeReviewLinkMutation();
  const [linkIdToRevoke, setLinkIdToRevoke] = useState<string | null>(null);

  const handleRevoke = async (linkId: string) => {
    try {
      await revokeLink({linkId}).unwrap();
      setLinkIdToRevoke(null);
      showToast(t('links.revoked'));
    } catch (error) {
      showError(error);
    }
  };

  return (
    <StackScreen title={t('links.title')} isScrollable={false}>
      <FlatList
        data={query.currentData?.results}
        refreshControl={refreshControl}
        contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
        renderItem={({item}) => (
          <ReviewLinkCard
            link={item}
            onRevoke={() => setLinkIdToRevoke(item.id)}
          />
        )}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={faLink}
                title={t('links.emptyTitle')}
                message={t('links.emptyMessage')}
                action={{
                  label: t('links.openWeek'),
                  onPress: () => navigation.popTo('Tabs', {screen: 'Week'}),
                }}
              />
            )}
          </QueryView>
        }
      />
      <ConfirmDialog
        isVisible={linkIdToRevoke !== null}
        title={t('links.revokeTitle')}
        message={t('links.revokeMessage')}
        confirmLabel={t('links.revokeConfirm')}
        isDestructive
        isLoading={isRevoking}
        onConfirm={() => linkIdToRevoke && handleRevoke(linkIdToRevoke)}
        onCancel={() => setLinkIdToRevoke(null)}
      />
    </StackScreen>
  );
};

export default ReviewLinksScreen;

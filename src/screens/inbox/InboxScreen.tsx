import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BrandFilter from '../../components/channels/BrandFilter';
import ChannelFilter from '../../components/channels/ChannelFilter';
import SubtitlePicker from '../../components/layout/SubtitlePicker';
import TabScreen from '../../components/layout/TabScreen';
import EmptyState from '../../components/ui/EmptyState';
import Footnote from '../../components/ui/Footnote';
import Notice from '../../components/ui/Notice';
import {
  useGetInboxSummaryQuery,
  type InboxComment,
} from '../../lib/api/generatedApi';
import {selectData} from '../../lib/api/querySelectors';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useChannelFilter} from '../../lib/hooks/useChannelFilter';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import type {Network} from '../../types/domain';
import type {TabRouteProps} from '../../types/navigation';
import CommentList from './CommentList';

const COMMENT_NETWORKS: readonly Network[] = [
  'linkedin_page',
  'fb_page',
  'instagram',
];
const STATUSES = ['new', 'replied', 'dismissed'] as const;

const InboxScreen: React.FC<TabRouteProps<'Inbox'>> = () => {
  const {t} = useTranslation(['inbox', 'common']);
  const navigation = useAppNavigation();
  const {brandId, channels, canSelectChannel, channelId, selectChannel} =
    useChannelFilter();
  const {getChannelLabel} = useChannelLabels();
  const {data: summary} = useGetInboxSummaryQuery(
    {brandId},
    {
      selectFromResult: selectData,
    },
  );
  const newCount = summary?.newCount ?? 0;
  const [status, setStatus] = useState<InboxComment['status']>('new');

  const commentChannels = channels.filter(
    channel =>
      COMMENT_NETWORKS.includes(channel.network) &&
      channel.status !== 'disconnected',
  );
  const brokenChannel = commentChannels.find(
    channel =>
      channel.status !== 'connected' ||
      summary?.deniedChannelIds.includes(channel.id),
  );
  const hasNetwork = (network: Network) =>
    channels.some(channel => channel.network === network);

  const emptyState =
    commentChannels.length > 0 ? (
      <EmptyState
        icon={faComments}
        title={t(`empty.${status}.title`)}
        message={t(`empty.${status}.message`)}
      />
    ) : (
      <EmptyState
        icon={faComments}
        title={t('unconnected.title')}
        message={t('unconnected.message')}
        action={{
          label: t('unconnected.connect'),
          onPress: () => navigation.navigate('Connections'),
        }}
      />
    );
  const footer = (
    <View className="gap-2 pt-1.5">
      {hasNetwork('linkedin_profile') && (
        <Footnote icon={faCircleInfo}>{t('linkedInProfileNote')}</Footnote>
      )}
      {hasNetwork('linkedin_page') && (
        <Footnote icon={faClock}>{t('linkedInRetentionNote')}</Footnote>
      )}
    </View>
  );
  const statusPicker = (
    <SubtitlePicker
      title={t('show')}
      label={
        status === 'new' && newCount > 0
          ? t('newCount', {count: newCount})
          : undefined
      }
      options={STATUSES.map(value => ({value, label: t(`statuses.${value}`)}))}
      value={status}
      onChange={setStatus}
    />
  );

  return (
    <TabScreen
      title={t('common:tabs.Inbox')}
      subtitle={statusPicker}
      isScrollable={false}>
      <View className="gap-2 px-4 pb-2">
        <BrandFilter />
        {canSelectChannel && (
          <ChannelFilter
            channels={commentChannels}
            value={channelId}
            onChange={selectChannel}
          />
        )}
        {brokenChannel && (
          <Notice
            tone="warning"
            message={t(
              brokenChannel.status === 'connected' ? 'denied' : 'paused',
              {channel: getChannelLabel(brokenChannel)},
            )}
            action={{
              label: t('reconnect'),
              onPress: () =>
                navigation.navigate('Connections', {
                  channelId: brokenChannel.id,
                }),
            }}
          />
        )}
      </View>
      <CommentList
        status={status}
        brandId={brandId}
        channelId={channelId}
        emptyState={emptyState}
        footer={footer}
      />
    </TabScreen>
  );
};

export default InboxScreen;

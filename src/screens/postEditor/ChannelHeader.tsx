import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import NetworkIcon from '../../components/channels/NetworkIcon';
import StatusChip from '../../components/posts/StatusChip';
import AppText from '../../components/ui/AppText';
import Icon from '../../components/ui/Icon';
import {
  useSavePostRevisionMutation,
  type Post,
} from '../../lib/api/generatedApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useChannels} from '../../lib/hooks/useChannels';
import ChannelSheet from './ChannelSheet';
import type {PostActions} from './usePostActions';

interface ChannelHeaderProps {
  post: Post;
  actions: PostActions;
}

const ChannelHeader: React.FC<ChannelHeaderProps> = ({post, actions}) => {
  const {t} = useTranslation('editor');
  const {channels} = useChannels(post.brandId);
  const {getNetworkLabel} = useChannelLabels();
  const [savePostRevision] = useSavePostRevisionMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasChoice = post.isEditable && channels.length > 1;

  const handleSelect = (channelId: string) =>
    actions.changePost(({id, revision}) =>
      savePostRevision({
        postId: id,
        postChangesRequest: {baseRevision: revision, channelId},
      }),
    );

  return (
    <View className="-mt-1 flex-row flex-wrap items-center gap-x-2">
      <Pressable
        role="button"
        accessibilityHint={hasChoice ? t('changeChannel') : undefined}
        disabled={!hasChoice || actions.isDisabled}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-11 shrink grow flex-row items-center gap-2.5 active:opacity-70">
        <NetworkIcon network={post.network} />
        <View className="shrink">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {post.brandName}
          </AppText>
          <View className="flex-row items-center gap-1.5">
            <AppText variant="caption" color="textMuted" className="shrink">
              {getNetworkLabel(post.network)}
            </AppText>
            {hasChoice && (
              <Icon icon={faChevronDown} size={9} color="textMuted" />
            )}
          </View>
        </View>
      </Pressable>
      <StatusChip status={post.status} />
      <ChannelSheet
        isVisible={isSheetVisible}
        title={t('changeChannel')}
        channels={channels}
        value={post.channelId}
        onSelect={handleSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
};

export default ChannelHeader;

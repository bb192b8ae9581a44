import {faScissors} from '@fortawesome/free-solid-svg-icons/faScissors';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import NetworkIcon from '../../components/channels/NetworkIcon';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import {
  useAcceptIdeaMutation,
  useSplitIdeaMutation,
  type IdeaDraft,
  type IdeaSummary,
} from '../../lib/api/generatedApi';
import {getLocalDate, getWeekStart} from '../../lib/helpers/dates';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useBrands} from '../../lib/hooks/useBrands';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useChannels} from '../../lib/hooks/useChannels';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';

interface IdeaSuggestionProps {
  idea: IdeaSummary;
  onChange: () => void;
}

/** Where an idea would go, with the buttons that change or accept that. */
const IdeaSuggestion: React.FC<IdeaSuggestionProps> = ({idea, onChange}) => {
  const {t} = useTranslation(['ideas', 'common']);
  const navigation = useAppNavigation();
  const canWrite = useCanWrite();
  const {showError, showToast} = useToast();
  const {formatDate, formatDateTime} = useFormatters();
  const {getNetworkLabel} = useChannelLabels();
  const {brandId: filteredBrandId, selectBrand} = useBrandFilter();
  const channel = useChannels().findChannel(idea.suggestedChannelId);
  const brand = useBrands().findBrand(channel?.brandId);
  const [acceptIdea, {isLoading: isAccepting}] = useAcceptIdeaMutation();
  const [splitIdea, {isLoading: isSplitting}] = useSplitIdeaMutation();
  const slot = idea.suggestedSlot;

  if (!channel || !brand) {
    return (
      <Notice
        message={t('card.noChannel')}
        action={{
          label: t('card.addChannel'),
          onPress: () => navigation.navigate('Connections'),
        }}
      />
    );
  }
  if (!slot) {
    return (
      <Notice
        message={t('card.noSlot')}
        action={{label: t('common:actions.change'), onPress: onChange}}
      />
    );
  }

  const isSplittable = idea.splitCount > 0;
  const isDrafting = isAccepting || isSplitting;
  const slotText = isSplittable
    ? t('card.fromDate', {date: formatDate(getLocalDate(slot, brand.timezone))})
    : formatDateTime(slot, brand.timezone);

  const openDrafts = ([firstDraft, ...otherDrafts]: IdeaDraft[]) => {
    if (otherDrafts.length === 0) {
      navigation.navigate('PostEditor', {postId: firstDraft.id});
      return;
    }
    if (filteredBrandId) {
      selectBrand(brand.id);
    }
    const weekStart = getWeekStart(
      getLocalDate(firstDraft.scheduledAt, brand.timezone),
    );
    navigation.popTo('Tabs', {screen: 'Week', params: {weekStart}});
  };

  const createDrafts = async (sendRequest: typeof acceptIdea) => {
    try {
      const {results} = await sendRequest({
        ideaId: idea.id,
        ideaDestinationRequest: {channelId: channel.id, slot},
      }).unwrap();
      const date = formatDate(
        getLocalDate(results[0].scheduledAt, brand.timezone),
      );
      showToast(t('card.drafted', {count: results.length, date}), {
        action: {label: t('card.open'), onPress: () => openDrafts(results)},
      });
    } catch (error) {
      showError(error);
    }
  };

  return (
    <>
      <View
        accessible
        aria-label={`${brand.name}, ${getNetworkLabel(channel.network)}, ${slotText}`}
        className="flex-row items-center gap-2 rounded-control bg-surface-muted px-2.5 py-2">
        <NetworkIcon network={channel.network} size={22} />
        <AppText
          variant="label"
          className="flex-1">{`${brand.name} · ${slotText}`}</AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="secondary"
          label={t('common:actions.change')}
          isDisabled={!canWrite || isDrafting}
          onPress={onChange}
          className="grow"
        />
        {isSplittable ? (
          <Button
            isCompact
            icon={faScissors}
            label={t('card.split', {partCount: idea.splitCount})}
            isDisabled={!canWrite || isAccepting}
            isLoading={isSplitting}
            onPress={() => createDrafts(splitIdea)}
            className="grow-[8]"
          />
        ) : (
          <Button
            isCompact
            label={t('card.accept')}
            isDisabled={!canWrite}
            isLoading={isAccepting}
            onPress={() => createDrafts(acceptIdea)}
            className="grow"
          />
        )}
      </View>
      {isSplittable && (
        <Button
          isCompact
          variant="link"
          label={t('card.singlePost')}
          isDisabled={!canWrite || isSplitting}
          isLoading={isAccepting}
          onPress={() => createDrafts(acceptIdea)}
          className="-my-2"
        />
      )}
    </>
  );
};

export default IdeaSuggestion;

import {useCallback, useMemo} from 'react';
import type {
  Channel,
  NetworkOptionsRequest,
  QuickPostContentRequest,
} from '../../lib/api/generatedApi';
import {useDevice} from '../../lib/hooks/useDevice';
import {useStoredForm} from '../../lib/hooks/useStoredForm';
import type {FormValues} from '../../lib/store/offlineRecords';

type QuickPostValues = FormValues['quickPost'];

export interface QuickPostDraft extends QuickPostValues {
  selectedChannels: Channel[];
  content: QuickPostContentRequest;
  updateValues: (changes: Partial<QuickPostValues>) => void;
  removeStoredValues: () => void;
  toggleChannel: (channelId: string) => void;
  getOptions: (channelId: string) => NetworkOptionsRequest;
  setOptions: (channelId: string, options: NetworkOptionsRequest) => void;
}

const hasContent = ({text, media, files}: QuickPostValues): boolean =>
  text.trim() !== '' || media.length + files.length > 0;

/** Preselects a channel only when it is the only one of `channels`. */
export const useQuickPostDraft = (channels: Channel[]): QuickPostDraft => {
  const {generateId} = useDevice();
  const {values, updateValues, removeStoredValues} = useStoredForm(
    'quickPost',
    () => ({
      text: '',
      media: [],
      files: [],
      channelIds: channels.length === 1 ? [channels[0].id] : [],
      optionsByChannelId: {},
      idempotencyKey: generateId(),
    }),
    hasContent,
  );
  const {text, media, channelIds, optionsByChannelId} = values;

  const selectedChannels = useMemo(
    () => channels.filter(channel => channelIds.includes(channel.id)),
    [channels, channelIds],
  );
  const content = useMemo(
    () => ({
      text: text.trim(),
      mediaIds: media.map(item => item.id),
      targets: selectedChannels.map(({id}) => ({
        channelId: id,
        networkOptions: optionsByChannelId[id],
      })),
    }),
    [text, media, selectedChannels, optionsByChannelId],
  );

  const toggleChannel = useCallback<QuickPostDraft['toggleChannel']>(
    channelId =>
      updateValues({
        channelIds: channelIds.includes(channelId)
          ? channelIds.filter(id => id !== channelId)
          : [...channelIds, channelId],
      }),
    [channelIds, updateValues],
  );

  return {
    ...values,
    selectedChannels,
    content,
    updateValues,
    removeStoredValues,
    toggleChannel,
    getOptions: channelId => optionsByChannelId[channelId] ?? {},
    setOptions: (channelId, options) =>
      updateValues({
        optionsByChannelId: {...optionsByChannelId, [channelId]: options},
      }),
  };
};

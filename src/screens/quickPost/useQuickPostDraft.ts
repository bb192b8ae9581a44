import {useMemo, useState} from 'react';
import type {
  Channel,
  Media,
  NetworkOptionsRequest,
  QuickPostContentRequest,
} from '../../lib/api/generatedApi';

export interface QuickPostDraft {
  selectedChannels: Channel[];
  text: string;
  media: Media[];
  content: QuickPostContentRequest;
  toggleChannel: (channelId: string) => void;
  setText: (text: string) => void;
  setMedia: (media: Media[]) => void;
  getOptions: (channelId: string) => NetworkOptionsRequest;
  setOptions: (channelId: string, options: NetworkOptionsRequest) => void;
}

/** Preselects a channel only when it is the only one of `channels`. */
export const useQuickPostDraft = (channels: Channel[]): QuickPostDraft => {
  const [selectedIds, setSelectedIds] = useState(
    channels.length === 1 ? [channels[0].id] : [],
  );
  const [text, setText] = useState('');
  const [media, setMedia] = useState<Media[]>([]);
  const [optionsByChannelId, setOptionsByChannelId] = useState<
    Record<string, NetworkOptionsRequest>
  >({});

  const selectedChannels = useMemo(
    () => channels.filter(channel => selectedIds.includes(channel.id)),
    [channels, selectedIds],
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

  return {
    selectedChannels,
    text,
    media,
    content,
    toggleChannel: channelId =>
      setSelectedIds(ids =>
        ids.includes(channelId)
          ? ids.filter(id => id !== channelId)
          : [...ids, channelId],
      ),
    setText,
    setMedia,
    getOptions: channelId => optionsByChannelId[channelId] ?? {},
    setOptions: (channelId, options) =>
      setOptionsByChannelId(current => ({...current, [channelId]: options})),
  };
};

import type {ChannelConnection} from '../../lib/api/generatedApi';

export const isBroken = ({status}: ChannelConnection): boolean =>
  status === 'expired' || status === 'error';

export const needsReconnect = (channel: ChannelConnection): boolean =>
  isBroken(channel) || channel.expiresAt !== null;

import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Network} from '../../types/domain';
import type {Channel} from '../api/generatedApi';
import {useBrands} from './useBrands';

const SERVICE_NAMES: Record<Network, string> = {
  linkedin_profile: 'LinkedIn',
  linkedin_page: 'LinkedIn',
  fb_page: 'Facebook',
  instagram: 'Instagram',
  tiktok: 'TikTok',
  youtube: 'YouTube',
  scheduler: 'Buffer',
};

interface ChannelLabels {
  /** "LinkedIn" */
  getServiceName: (network: Network) => string;
  /** "LinkedIn profile" */
  getNetworkLabel: (network: Network) => string;
  /** The connected account's name, or else the brand's. */
  getChannelName: (channel: Channel) => string;
  /** "Nordlicht · LinkedIn profile" */
  getChannelLabel: (channel: Channel) => string;
}

export const useChannelLabels = (): ChannelLabels => {
  const {t} = useTranslation();
  const {findBrand} = useBrands();

  return useMemo(() => {
    const getNetworkLabel = (network: Network) => t(`networks.${network}`);
    const getChannelName = (channel: Channel) =>
      channel.accountName ||
      (findBrand(channel.brandId)?.name ?? SERVICE_NAMES[channel.network]);
    return {
      getServiceName: network => SERVICE_NAMES[network],
      getNetworkLabel,
      getChannelName,
      getChannelLabel: channel =>
        `${getChannelName(channel)} · ${getNetworkLabel(channel.network)}`,
    };
  }, [findBrand, t]);
};

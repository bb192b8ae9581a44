import {useTranslation} from 'react-i18next';
import type {Channel} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';

/** Returns a function that says why an approved post would not be published on a channel. */
export const useDeliveryWarning = (): ((
  channel: Channel,
) => string | undefined) => {
  const {t} = useTranslation('media');
  const {findBrand} = useBrands();
  return ({brandId, status}) => {
    if (findBrand(brandId)?.isPaused) {
      return t('quickPost.delivery.paused');
    }
    return status === 'connected'
      ? undefined
      : t(`quickPost.delivery.${status}`);
  };
};

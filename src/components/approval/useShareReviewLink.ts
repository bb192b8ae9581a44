import {useTranslation} from 'react-i18next';
import {useBrands} from '../../lib/hooks/useBrands';
import {useDevice} from '../../lib/hooks/useDevice';
import {useToast} from '../../lib/hooks/useToast';

interface SharedLink {
  url: string;
  brandId: string;
  postCount: number;
}

/** Opens the share sheet with a message for the client, in the brand's language. */
export const useShareReviewLink = (): ((link: SharedLink) => Promise<void>) => {
  const {t} = useTranslation('approval');
  const {sharing} = useDevice();
  const {findBrand} = useBrands();
  const {showError} = useToast();

  return ({url, brandId, postCount}) => {
    const brand = findBrand(brandId);
    const message = t('links.shareMessage', {
      lng: brand?.language,
      brand: brand?.name,
      count: postCount,
    });
    return sharing.shareText(`${message}\n${url}`).catch(showError);
  };
};

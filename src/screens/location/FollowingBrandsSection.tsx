import React from 'react';
import {useTranslation} from 'react-i18next';
import ListSection from '../../components/ui/ListSection';
import SwitchRow from '../../components/ui/SwitchRow';
import {useUpdateBrandMutation, type Brand} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';

const FollowingBrandsSection: React.FC = () => {
  const {t} = useTranslation('calendar');
  const {showError} = useToast();
  const user = useCurrentUser();
  const {brands} = useBrands();
  const {canManage} = useWorkspace();
  const canWrite = useCanWrite();
  const [updateBrand] = useUpdateBrandMutation();

  const describeBrand = ({
    followedUserId,
    postsOnTravelDays,
  }: Brand): string => {
    if (followedUserId !== user.id) {
      return t(followedUserId ? 'following.otherMember' : 'following.nobody');
    }
    return t(postsOnTravelDays ? 'following.posts' : 'following.pauses');
  };

  const setFollowing = (brandId: string, isFollowing: boolean) =>
    updateBrand({
      brandId,
      patchedBrandSettingsRequest: {
        followedUserId: isFollowing ? user.id : null,
      },
    })
      .unwrap()
      .catch(showError);

  return (
    <ListSection
      title={t('following.title')}
      footnote={t(canManage ? 'following.hint' : 'following.managersOnly')}>
      {brands.map(brand => (
        <SwitchRow
          key={brand.id}
          title={brand.name}
          subtitle={describeBrand(brand)}
          value={brand.followedUserId === user.id}
          isDisabled={!canManage || !canWrite}
          onChange={isFollowing => setFollowing(brand.id, isFollowing)}
        />
      ))}
    </ListSection>
  );
};

export default FollowingBrandsSection;

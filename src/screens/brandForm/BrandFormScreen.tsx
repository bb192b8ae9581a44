import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import EmptyState from '../../components/ui/EmptyState';
import {useBrands} from '../../lib/hooks/useBrands';
import type {StackRouteProps} from '../../types/navigation';
import EditBrandForm from './EditBrandForm';
import NewBrandForm from './NewBrandForm';

const BrandFormScreen: React.FC<StackRouteProps<'BrandForm'>> = ({route}) => {
  const {t} = useTranslation(['brands', 'common']);
  const brandId = route.params?.brandId;
  const brand = useBrands().findBrand(brandId);

  if (brandId === undefined) {
    return <NewBrandForm />;
  }
  return brand ? (
    <EditBrandForm key={brand.id} brand={brand} />
  ) : (
    <StackScreen title={t('list.title')}>
      <EmptyState icon={faTags} title={t('common:errors.not_found')} />
    </StackScreen>
  );
};

export default BrandFormScreen;

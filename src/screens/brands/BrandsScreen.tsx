import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import StackScreen from '../../components/layout/StackScreen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import SectionHeader from '../../components/ui/SectionHeader';
import {useListBrandsQuery, type Brand} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {StackRouteProps} from '../../types/navigation';
import ArchivedBrandRow from './ArchivedBrandRow';
import BrandCard from './BrandCard';

const BrandsScreen: React.FC<StackRouteProps<'Brands'>> = ({navigation}) => {
  const {t} = useTranslation('brands');
  const {brands, archivedBrands} = useBrands();
  const {canManage} = useWorkspace();
  const canWrite = useCanWrite();
  const refreshControl = useRefreshControl(useListBrandsQuery().refetch);

  const renderBrand = ({item: brand}: {item: Brand}) =>
    brand.isArchived ? (
      <>
        {brand === archivedBrands[0] && (
          <View className="pb-2 pt-3">
            <SectionHeader title={t('list.archived')} />
          </View>
        )}
        <ArchivedBrandRow brand={brand} />
      </>
    ) : (
      <BrandCard
        brand={brand}
        onPress={() => navigation.navigate('BrandForm', {brandId: brand.id})}
      />
    );

  return (
    <StackScreen
      title={t('list.title')}
      isScrollable={false}
      footer={
        canManage && (
          <Button
            icon={faPlus}
            label={t('list.add')}
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('BrandForm')}
          />
        )
      }>
      <FlatList
        data={[...brands, ...archivedBrands]}
        renderItem={renderBrand}
        refreshControl={refreshControl}
        contentContainerClassName="grow gap-2.5 px-4 pb-6 pt-1"
        ListEmptyComponent={
          <EmptyState
            icon={faTags}
            title={t('list.emptyTitle')}
            message={t(canManage ? 'list.emptyMessage' : 'form.managersOnly')}
          />
        }
      />
    </StackScreen>
  );
};

export default BrandsScreen;

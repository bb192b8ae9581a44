import {faFeatherPointed} from '@fortawesome/free-solid-svg-icons/faFeatherPointed';
import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import EmptyState from '../../components/ui/EmptyState';
import SelectField from '../../components/ui/SelectField';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useBrands} from '../../lib/hooks/useBrands';
import type {StackRouteProps} from '../../types/navigation';
import BrandVoice from './BrandVoice';

const VoiceScreen: React.FC<StackRouteProps<'Voice'>> = ({
  route,
  navigation,
}) => {
  const {t} = useTranslation(['voice', 'common']);
  const {brands} = useBrands();
  const {filteredBrands} = useBrandFilter();
  const brand =
    brands.find(({id}) => id === route.params?.brandId) ?? filteredBrands.at(0);

  if (!brand) {
    return (
      <StackScreen title={t('title')}>
        <EmptyState
          icon={faFeatherPointed}
          title={t('noBrand.title')}
          action={{
            label: t('noBrand.action'),
            onPress: () => navigation.navigate('Brands'),
          }}
        />
      </StackScreen>
    );
  }
  return (
    <BrandVoice
      key={brand.id}
      brandId={brand.id}
      brandPicker={
        brands.length > 1 && (
          <SelectField
            label={t('common:brandFilter.label')}
            options={brands.map(({id, name}) => ({value: id, label: name}))}
            value={brand.id}
            onChange={brandId => navigation.setParams({brandId})}
          />
        )
      }
    />
  );
};

export default VoiceScreen;

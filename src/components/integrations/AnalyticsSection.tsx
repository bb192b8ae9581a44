import React from 'react';
import {useTranslation} from 'react-i18next';
import {useListAnalyticsConnectionsQuery} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import ListSection from '../ui/ListSection';
import AnalyticsRow from './AnalyticsRow';

const AnalyticsSection: React.FC = () => {
  const {t} = useTranslation('stats');
  const {brands} = useBrands();
  const {data} = useListAnalyticsConnectionsQuery();
  if (!data?.isAvailable) {
    return null;
  }

  return (
    <ListSection title="Google Analytics" footnote={t('analytics.footnote')}>
      {brands.map(brand => (
        <AnalyticsRow
          key={brand.id}
          brand={brand}
          connection={data.results.find(({brandId}) => brandId === brand.id)}
        />
      ))}
    </ListSection>
  );
};

export default AnalyticsSection;

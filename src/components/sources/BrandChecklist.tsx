import React from 'react';
import {useTranslation} from 'react-i18next';
import {useBrands} from '../../lib/hooks/useBrands';
import Card from '../ui/Card';
import Checkbox from '../ui/Checkbox';
import Field from '../ui/Field';

interface BrandChecklistProps {
  brandIds: string[];
  isDisabled?: boolean;
  onChange: (brandIds: string[]) => void;
}

const BrandChecklist: React.FC<BrandChecklistProps> = ({
  brandIds,
  isDisabled,
  onChange,
}) => {
  const {t} = useTranslation('connections');
  const {brands} = useBrands();
  return (
    <Field label={t('brands.label')} hint={t('brands.hint')}>
      <Card hasPadding={false} className="px-3.5 py-1">
        {brands.map(brand => (
          <Checkbox
            key={brand.id}
            label={brand.name}
            isChecked={brandIds.includes(brand.id)}
            isDisabled={isDisabled}
            onChange={isChecked =>
              onChange(
                isChecked
                  ? [...brandIds, brand.id]
                  : brandIds.filter(id => id !== brand.id),
              )
            }
          />
        ))}
      </Card>
    </Field>
  );
};

export default BrandChecklist;

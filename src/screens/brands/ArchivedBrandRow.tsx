import React from 'react';
import {useTranslation} from 'react-i18next';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import {useUpdateBrandMutation, type Brand} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';

interface ArchivedBrandRowProps {
  brand: Brand;
}

const ArchivedBrandRow: React.FC<ArchivedBrandRowProps> = ({
  brand: {id, name, color},
}) => {
  const {t} = useTranslation('brands');
  const {canManage} = useWorkspace();
  const canWrite = useCanWrite();
  const {showToast, showError} = useToast();
  const [updateBrand, {isLoading}] = useUpdateBrandMutation();

  const handleRestore = () =>
    updateBrand({brandId: id, patchedBrandSettingsRequest: {isArchived: false}})
      .unwrap()
      .then(() => showToast(t('archive.restored', {name})), showError);

  return (
    <Card hasPadding={false}>
      <ListRow
        leading={<Avatar name={name} color={color} />}
        title={name}
        trailing={
          canManage && (
            <Button
              variant="secondary"
              isCompact
              label={t('archive.restore')}
              accessibilityLabel={`${t('archive.restore')}: ${name}`}
              isDisabled={!canWrite}
              isLoading={isLoading}
              onPress={handleRestore}
            />
          )
        }
      />
    </Card>
  );
};

export default ArchivedBrandRow;

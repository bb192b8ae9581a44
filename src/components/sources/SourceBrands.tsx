import React, {useState} from 'react';
import {
  useAssignSourceBrandsMutation,
  type Source,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import BrandChecklist from './BrandChecklist';

interface SourceBrandsProps {
  source: Source;
}

/** Saves each change at once, and reverts one that fails. */
const SourceBrands: React.FC<SourceBrandsProps> = ({source}) => {
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const [assignBrands, {isLoading}] = useAssignSourceBrandsMutation();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  const handleChange = async (brandIds: string[]) => {
    setSelectedIds(brandIds);
    try {
      await assignBrands({
        sourceId: source.id,
        sourceBrandsRequest: {brandIds},
      }).unwrap();
    } catch (error) {
      setSelectedIds(null);
      showError(error);
    }
  };

  return (
    <BrandChecklist
      brandIds={selectedIds ?? source.brandIds}
      isDisabled={!canWrite || !source.canManage || isLoading}
      onChange={handleChange}
    />
  );
};

export default SourceBrands;

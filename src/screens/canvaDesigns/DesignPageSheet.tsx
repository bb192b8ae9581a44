import React from 'react';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../../components/ui/OptionSheet';
import type {Design} from '../../lib/api/generatedApi';
import {useRetainedValue} from '../../lib/hooks/useRetainedValue';

interface DesignPageSheetProps {
  /** The sheet is closed while this is null. */
  design: Design | null;
  onSelect: (designId: string, pageNumber: number) => void;
  onClose: () => void;
}

const DesignPageSheet: React.FC<DesignPageSheetProps> = ({
  design: openedDesign,
  onSelect,
  onClose,
}) => {
  const {t} = useTranslation('media');
  const design = useRetainedValue(openedDesign);
  if (design === null) {
    return null;
  }
  const options = Array.from({length: design.pageCount}, (_, index) => ({
    value: index + 1,
    label: t('canva.page', {pageNumber: index + 1}),
  }));
  return (
    <OptionSheet
      isVisible={openedDesign !== null}
      title={t('canva.choosePage')}
      options={options}
      onSelect={pageNumber => onSelect(design.id, pageNumber)}
      onClose={onClose}
    />
  );
};

export default DesignPageSheet;

import {skipToken} from '@reduxjs/toolkit/query';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {
  useFrameImageMutation,
  useGetFramingOptionsQuery,
  type FramingRequest,
  type Media,
} from '../../lib/api/generatedApi';
import {useRetainedValue} from '../../lib/hooks/useRetainedValue';
import {useToast} from '../../lib/hooks/useToast';
import BottomSheet from '../ui/BottomSheet';
import QueryView from '../ui/QueryView';
import FramingForm from './FramingForm';

interface FramingSheetProps {
  /** The sheet is closed while this is null. */
  image: Media | null;
  onReplace: (image: Media, replacement: Media) => void;
  onClose: () => void;
}

const FramingSheet: React.FC<FramingSheetProps> = ({
  image: openedImage,
  onReplace,
  onClose,
}) => {
  const {t} = useTranslation('media');
  const {showError} = useToast();
  const image = useRetainedValue(openedImage);
  const optionsQuery = useGetFramingOptionsQuery(
    image ? {mediaId: image.id} : skipToken,
  );
  const [frameImage, {isLoading}] = useFrameImageMutation();
  if (image === null) {
    return null;
  }

  const handleApply = async (framingRequest: FramingRequest) => {
    try {
      onReplace(
        image,
        await frameImage({mediaId: image.id, framingRequest}).unwrap(),
      );
      onClose();
    } catch (error) {
      showError(error);
    }
  };

  return (
    <BottomSheet
      isVisible={openedImage !== null}
      title={t('framing.title')}
      onClose={onClose}>
      <QueryView query={optionsQuery}>
        {options => (
          <FramingForm
            options={options}
            isSaving={isLoading}
            onApply={handleApply}
          />
        )}
      </QueryView>
    </BottomSheet>
  );
};

export default FramingSheet;

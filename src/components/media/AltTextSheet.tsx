import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDescribeImageMutation, type Media} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useRetainedValue} from '../../lib/hooks/useRetainedValue';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import TextField from '../ui/TextField';
import MediaPreview from './MediaPreview';

interface AltTextSheetProps {
  /** The sheet is closed while this is null. */
  image: Media | null;
  onReplace: (image: Media, replacement: Media) => void;
  onClose: () => void;
}

/** Closing the sheet in any way saves the text. */
const AltTextSheet: React.FC<AltTextSheetProps> = ({
  image: openedImage,
  onReplace,
  onClose,
}) => {
  const {t} = useTranslation(['media', 'common']);
  const getErrorMessage = useErrorMessage();
  const [describeImage, {isLoading, error, reset}] = useDescribeImageMutation();
  const [editedText, setEditedText] = useState<string | null>(null);
  const image = useRetainedValue(openedImage);
  if (image === null) {
    return null;
  }

  const handleSave = async () => {
    if (editedText === null) {
      onClose();
      return;
    }
    const {data} = await describeImage({
      mediaId: image.id,
      altTextRequest: {altText: editedText},
    });
    if (data) {
      onReplace(image, data);
      onClose();
    }
  };
  const handleHidden = () => {
    setEditedText(null);
    reset();
  };

  return (
    <BottomSheet
      isVisible={openedImage !== null}
      title={t('altText.title')}
      onClose={handleSave}
      onHidden={handleHidden}
      footer={
        <>
          <Button
            label={t('common:actions.save')}
            isLoading={isLoading}
            onPress={handleSave}
          />
          {error && (
            <Button
              label={t('common:actions.discard')}
              variant="dangerLink"
              onPress={onClose}
            />
          )}
        </>
      }>
      <MediaPreview item={image} maxHeight={120} />
      <TextField
        label={t('altText.label')}
        hint={t('altText.hint')}
        error={error && getErrorMessage(error)}
        multiline
        maxLength={LIMITS.AltTextRequest.altText.maxLength}
        value={editedText ?? image.altText}
        onChangeText={setEditedText}
      />
    </BottomSheet>
  );
};

export default AltTextSheet;

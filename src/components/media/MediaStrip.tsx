import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import type {Media} from '../../lib/api/generatedApi';
import type {MediaEditor} from '../../lib/hooks/useMediaEditor';
import Button from '../ui/Button';
import AddMediaSheet from './AddMediaSheet';
import AddMediaTile from './AddMediaTile';
import AltTextSheet from './AltTextSheet';
import FramingSheet from './FramingSheet';
import MediaItemSheet from './MediaItemSheet';
import MediaTile from './MediaTile';
import UploadErrorNotice from './UploadErrorNotice';
import UploadTile from './UploadTile';

interface MediaStripProps {
  editor: MediaEditor;
  /** Media can still be viewed. */
  isDisabled?: boolean;
  /** Shows a link instead of the add tile while there is no media. */
  isCompact?: boolean;
  /** At the end of the last row, such as a character counter. */
  trailing?: React.ReactNode;
}

const MediaStrip: React.FC<MediaStripProps> = ({
  editor,
  isDisabled = false,
  isCompact = false,
  trailing,
}) => {
  const {t} = useTranslation('media');
  const [isAdding, setIsAdding] = useState(false);
  const [openedItem, setOpenedItem] = useState<Media | null>(null);
  const [describedImage, setDescribedImage] = useState<Media | null>(null);
  const {media, uploads} = editor;
  const isLinkOnly = isCompact && media.length === 0 && !editor.isBusy;

  const handleAdd = () => {
    Keyboard.dismiss();
    setIsAdding(true);
  };
  const handleOpen = (item: Media) => {
    Keyboard.dismiss();
    setOpenedItem(item);
  };
  const addControl = isLinkOnly ? (
    <Button
      label={t('add.title')}
      icon={faImage}
      variant="link"
      isCompact
      onPress={handleAdd}
    />
  ) : (
    <AddMediaTile isLoading={editor.isCreatingTextCard} onPress={handleAdd} />
  );

  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        {media.map((item, index) => (
          <MediaTile
            key={item.id}
            item={item}
            position={index + 1}
            onPress={() => handleOpen(item)}
          />
        ))}
        {uploads.items.map(upload => (
          <UploadTile
            key={upload.file.id}
            upload={upload}
            onCancel={() => uploads.cancelUpload(upload.file)}
          />
        ))}
        {!isDisabled && !editor.isFull && addControl}
        <View
          className={isLinkOnly ? 'ml-auto self-center' : 'ml-auto self-end'}>
          {trailing}
        </View>
      </View>
      <UploadErrorNotice uploads={uploads} />
      <AddMediaSheet
        isVisible={isAdding}
        editor={editor}
        onClose={() => setIsAdding(false)}
      />
      <MediaItemSheet
        item={openedItem}
        editor={editor}
        isDisabled={isDisabled}
        onDescribe={setDescribedImage}
        onClose={() => setOpenedItem(null)}
      />
      <AltTextSheet
        image={describedImage}
        onReplace={editor.replaceItem}
        onClose={() => setDescribedImage(null)}
      />
      <FramingSheet
        image={editor.framedImage}
        onReplace={editor.replaceItem}
        onClose={() => editor.setFramedImage(null)}
      />
    </View>
  );
};

export default MediaStrip;

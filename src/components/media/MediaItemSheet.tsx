import {faAlignLeft} from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faCropSimple} from '@fortawesome/free-solid-svg-icons/faCropSimple';
import {faFont} from '@fortawesome/free-solid-svg-icons/faFont';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Media} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useDevice} from '../../lib/hooks/useDevice';
import type {MediaEditor} from '../../lib/hooks/useMediaEditor';
import {useRetainedValue} from '../../lib/hooks/useRetainedValue';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import MediaPreview from './MediaPreview';

interface MediaItemSheetProps {
  /** The sheet is closed while this is null. */
  item: Media | null;
  editor: MediaEditor;
  isDisabled: boolean;
  onDescribe: (image: Media) => void;
  onClose: () => void;
}

const MediaItemSheet: React.FC<MediaItemSheetProps> = ({
  item: openedItem,
  editor,
  isDisabled,
  onDescribe,
  onClose,
}) => {
  const {t} = useTranslation(['media', 'common']);
  const {links} = useDevice();
  const isOnline = useIsOnline();
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);
  const item = useRetainedValue(openedItem);
  if (item === null) {
    return null;
  }
  const index = editor.media.findIndex(other => other.id === item.id);
  const canReorder = !isDisabled && editor.media.length > 1;

  return (
    <BottomSheet
      isVisible={openedItem !== null}
      title={t(`item.name.${item.kind}`, {position: index + 1})}
      onClose={onClose}
      onHidden={handleHidden}>
      <MediaPreview item={item} maxHeight={260} />
      {canReorder && (
        <View className="flex-row gap-2">
          <Button
            label={t('item.moveEarlier')}
            icon={faArrowLeft}
            variant="secondary"
            isCompact
            className="flex-1"
            isDisabled={index === 0}
            onPress={() => editor.moveItem(item, index - 1)}
          />
          <Button
            label={t('item.moveLater')}
            icon={faArrowRight}
            variant="secondary"
            isCompact
            className="flex-1"
            isDisabled={index === editor.media.length - 1}
            onPress={() => editor.moveItem(item, index + 1)}
          />
        </View>
      )}
      {item.kind === 'video' && (
        <Button
          label={t('item.play')}
          icon={faPlay}
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => links.openUrl(item.url)}
        />
      )}
      {!isDisabled && (
        <ListSection>
          {item.origin === 'text_card' && (
            <ListRow
              icon={faFont}
              title={t('add.updateTextCard')}
              subtitle={t('add.textCardHint')}
              trailing={null}
              isDisabled={!isOnline}
              onPress={() => closeAndRun(editor.makeTextCard)}
            />
          )}
          {item.kind === 'image' && (
            <>
              <ListRow
                icon={faCropSimple}
                title={t('framing.title')}
                isDisabled={!isOnline}
                onPress={() => closeAndRun(() => editor.setFramedImage(item))}
              />
              <ListRow
                icon={faAlignLeft}
                title={t('altText.title')}
                subtitle={item.altText || t('altText.missing')}
                isDisabled={!isOnline}
                onPress={() => closeAndRun(() => onDescribe(item))}
              />
            </>
          )}
          <ListRow
            icon={faTrashCan}
            title={t('common:actions.remove')}
            trailing={null}
            isDestructive
            onPress={() => closeAndRun(() => editor.removeItem(item))}
          />
        </ListSection>
      )}
    </BottomSheet>
  );
};

export default MediaItemSheet;

import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faFont} from '@fortawesome/free-solid-svg-icons/faFont';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import type {MediaEditor} from '../../lib/hooks/useMediaEditor';
import ActionSheet, {type SheetAction} from '../ui/ActionSheet';

interface AddMediaSheetProps {
  isVisible: boolean;
  editor: MediaEditor;
  onClose: () => void;
}

const AddMediaSheet: React.FC<AddMediaSheetProps> = ({
  isVisible,
  editor,
  onClose,
}) => {
  const {t} = useTranslation('media');
  const isOnline = useIsOnline();
  const hasTextCard = editor.media.some(item => item.origin === 'text_card');
  const actions: SheetAction[] = [
    {
      label: t('add.library'),
      icon: faImages,
      onPress: () => editor.pickFiles({source: 'library'}),
    },
    {
      label: t('add.camera'),
      icon: faCamera,
      onPress: () => editor.pickFiles({source: 'camera', kind: 'image'}),
    },
    {
      label: t(hasTextCard ? 'add.updateTextCard' : 'add.makeTextCard'),
      description: t('add.textCardHint'),
      icon: faFont,
      isDisabled: !isOnline,
      onPress: editor.makeTextCard,
    },
    {
      label: t('add.canva'),
      icon: faPalette,
      isDisabled: !isOnline,
      onPress: editor.openCanva,
    },
  ];
  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('add.title')}
      actions={actions}
      onClose={onClose}
    />
  );
};

export default AddMediaSheet;

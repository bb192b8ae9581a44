import React from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../lib/api/generatedLimits';
import LongTextSheet from './LongTextSheet';

const MAX_PASTED_TEXT_LENGTH = LIMITS.PastedPostsRequest.text.maxLength;

export interface PasteSheetProps {
  isVisible: boolean;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

const PasteSheet: React.FC<PasteSheetProps> = props => {
  const {t} = useTranslation('voice');

  const validateText = (text: string) => {
    if (text.length > MAX_PASTED_TEXT_LENGTH) {
      return t('tooLong', {count: text.length - MAX_PASTED_TEXT_LENGTH});
    }
    return text.trim() ? undefined : t('paste.required');
  };

  return (
    <LongTextSheet
      title={t('paste.title')}
      label={t('paste.label')}
      hint={t('paste.hint')}
      placeholder={t('paste.placeholder')}
      submitLabel={t('paste.submit')}
      savedText=""
      validateText={validateText}
      {...props}
    />
  );
};

export default PasteSheet;

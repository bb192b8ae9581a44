import React from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/ui/AppText';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useAutosaveState} from '../../lib/hooks/usePostAutosave';
import type {
  AutosaveState,
  PostAutosave,
} from '../../lib/services/PostAutosave';

const selectSaveStatus = ({
  isSaved,
  isPaused,
  error,
  conflict,
}: AutosaveState) => {
  if (error || conflict) {
    return 'unsaved';
  }
  if (isSaved) {
    return 'saved';
  }
  return isPaused ? 'savedOnDevice' : 'saving';
};

interface TextCounterProps {
  autosave: PostAutosave;
  maxLength: number;
}

const TextCounter: React.FC<TextCounterProps> = ({autosave, maxLength}) => {
  const {t} = useTranslation('editor');
  const {formatNumber} = useFormatters();
  const length = useAutosaveState(autosave, state => state.text.length);
  const saveStatus = useAutosaveState(autosave, selectSaveStatus);
  const hasProblem = length > maxLength || saveStatus === 'unsaved';

  return (
    <AppText
      variant="caption"
      color={hasProblem ? 'danger' : 'textMuted'}
      className="shrink text-right">
      {`${t(`saveStatus.${saveStatus}`)} · ${formatNumber(length)}\u00a0/\u00a0${formatNumber(maxLength)}`}
    </AppText>
  );
};

export default TextCounter;

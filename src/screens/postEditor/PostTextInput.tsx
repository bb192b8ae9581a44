import React from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '../../components/ui/TextField';
import {useAutosaveState} from '../../lib/hooks/usePostAutosave';
import type {PostAutosave} from '../../lib/services/PostAutosave';

interface PostTextInputProps {
  autosave: PostAutosave;
  isEditable: boolean;
}

const PostTextInput: React.FC<PostTextInputProps> = ({
  autosave,
  isEditable,
}) => {
  const {t} = useTranslation('editor');
  const text = useAutosaveState(autosave, state => state.text);

  return (
    <TextField
      variant="plain"
      label={t('text.label')}
      placeholder={t('text.placeholder')}
      multiline
      scrollEnabled={false}
      editable={isEditable}
      value={text}
      onChangeText={newText => autosave.editContent({text: newText})}
      onBlur={autosave.flushEdits}
      inputClassName="min-h-24"
    />
  );
};

export default PostTextInput;

import React from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Notice from '../../components/ui/Notice';
import {useAutosaveState} from '../../lib/hooks/usePostAutosave';
import type {PostAutosave} from '../../lib/services/PostAutosave';

interface ConflictChoiceProps {
  autosave: PostAutosave;
}

/** Shows the other text below the user's own, which stays editable until one is chosen. */
const ConflictChoice: React.FC<ConflictChoiceProps> = ({autosave}) => {
  const {t} = useTranslation('editor');
  const conflict = useAutosaveState(autosave, state => state.conflict);

  if (conflict === null) {
    return null;
  }

  const getOwnText = () => autosave.getState().text;

  return (
    <Notice
      tone="warning"
      title={t('conflict.title')}
      message={t('conflict.message')}>
      <Card className="gap-1">
        <AppText variant="captionStrong" color="textMuted">
          {t('conflict.otherText')}
        </AppText>
        <AppText selectable>{conflict.text}</AppText>
      </Card>
      <Button
        isCompact
        label={t('conflict.keepOwn')}
        onPress={() => autosave.resolveConflict(getOwnText())}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('conflict.useOther')}
        onPress={() => autosave.resolveConflict(conflict.text)}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('conflict.keepBoth')}
        onPress={() =>
          autosave.resolveConflict(`${getOwnText()}\n\n${conflict.text}`)
        }
      />
    </Notice>
  );
};

export default ConflictChoice;

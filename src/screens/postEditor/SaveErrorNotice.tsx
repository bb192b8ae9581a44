import React from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useAutosaveState} from '../../lib/hooks/usePostAutosave';
import type {PostAutosave} from '../../lib/services/PostAutosave';

interface SaveErrorNoticeProps {
  autosave: PostAutosave;
}

const SaveErrorNotice: React.FC<SaveErrorNoticeProps> = ({autosave}) => {
  const {t} = useTranslation(['editor', 'common']);
  const getErrorMessage = useErrorMessage();
  const error = useAutosaveState(autosave, state => state.error);

  return error ? (
    <Notice
      tone="danger"
      title={t('saveFailed')}
      message={getErrorMessage(error)}
      action={{label: t('common:actions.retry'), onPress: autosave.saveEdits}}
    />
  ) : null;
};

export default SaveErrorNotice;

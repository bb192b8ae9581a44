import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import React from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/ui/Card';
import IconButton from '../../components/ui/IconButton';
import ListRow from '../../components/ui/ListRow';
import {
  useAddSensitiveTermMutation,
  useRemoveSensitiveTermMutation,
  type SensitiveTerm,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';

interface TermRowProps {
  term: SensitiveTerm;
}

const TermRow: React.FC<TermRowProps> = ({term: {id, text, rule}}) => {
  const {t} = useTranslation('masking');
  const canWrite = useCanWrite();
  const {canApprove} = useWorkspace();
  const {showToast, showError} = useToast();
  const [addTerm] = useAddSensitiveTermMutation();
  const [removeTerm, {isLoading, isSuccess}] = useRemoveSensitiveTermMutation();

  const handleUndo = () =>
    addTerm({newSensitiveTermRequest: {text, rule}}).unwrap().catch(showError);

  const handleRemove = () =>
    removeTerm({termId: id})
      .unwrap()
      .then(() => showToast(t('privacy.removed', {text}), {onUndo: handleUndo}))
      .catch(showError);

  return (
    <Card hasPadding={false}>
      <ListRow
        title={text}
        icon={rule === 'always_hide' ? faEyeSlash : faEye}
        trailing={
          (canApprove || rule === 'never_hide') && (
            <IconButton
              icon={faXmark}
              variant="muted"
              label={t('privacy.remove', {text})}
              isDisabled={!canWrite || isLoading || isSuccess}
              onPress={handleRemove}
              className="-my-1 -mr-2"
            />
          )
        }
      />
    </Card>
  );
};

export default React.memo(TermRow);

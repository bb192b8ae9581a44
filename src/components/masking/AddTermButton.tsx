import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import Button from '../ui/Button';
import AddTermSheet from './AddTermSheet';
import type {TermRule} from './termRules';

interface AddTermButtonProps {
  rule: TermRule;
  onRuleChange: (rule: TermRule) => void;
}

const AddTermButton: React.FC<AddTermButtonProps> = ({rule, onRuleChange}) => {
  const {t} = useTranslation('masking');
  const canWrite = useCanWrite();
  const {canApprove} = useWorkspace();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        label={t('addTerm.title')}
        icon={faPlus}
        isDisabled={!canWrite || (rule === 'never_hide' && !canApprove)}
        onPress={() => setIsSheetVisible(true)}
      />
      <AddTermSheet
        isVisible={isSheetVisible}
        rule={rule}
        onRuleChange={onRuleChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default AddTermButton;

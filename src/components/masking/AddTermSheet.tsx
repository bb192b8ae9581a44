import React from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAddSensitiveTermMutation} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import FormTextField from '../ui/FormTextField';
import RadioOption from '../ui/RadioOption';
import {TERM_RULES, type TermRule} from './termRules';

interface AddTermSheetProps {
  isVisible: boolean;
  rule: TermRule;
  onRuleChange: (rule: TermRule) => void;
  onClose: () => void;
}

const AddTermSheet: React.FC<AddTermSheetProps> = ({
  isVisible,
  rule,
  onRuleChange,
  onClose,
}) => {
  const {t} = useTranslation(['masking', 'common']);
  const {canApprove} = useWorkspace();
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const [addTerm] = useAddSensitiveTermMutation();
  const {control, handleSubmit, setError, reset, formState} = useForm({
    defaultValues: {text: ''},
  });

  const handleAdd = handleSubmit(async ({text}) => {
    try {
      const term = await addTerm({
        newSensitiveTermRequest: {text, rule},
      }).unwrap();
      reset();
      onClose();
      showToast(t(`rules.${rule}.added`, {text: term.text}));
    } catch (error) {
      setError('text', {message: getErrorMessage(error)});
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('addTerm.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.add')}
          isLoading={formState.isSubmitting}
          onPress={handleAdd}
        />
      }>
      <FormTextField
        control={control}
        name="text"
        rules={{validate: text => text.trim() !== '' || t('addTerm.required')}}
        label={t('addTerm.label')}
        hint={t('addTerm.hint')}
        maxLength={LIMITS.NewSensitiveTermRequest.text.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={handleAdd}
      />
      <View role="radiogroup" aria-label={t('privacy.list')} className="gap-2">
        {TERM_RULES.map(option => {
          const isRestricted = option === 'never_hide' && !canApprove;
          return (
            <RadioOption
              key={option}
              label={t(`rules.${option}.label`)}
              description={
                isRestricted
                  ? t('privacy.approversOnly')
                  : t(`rules.${option}.description`)
              }
              isSelected={option === rule}
              isDisabled={isRestricted}
              onPress={() => onRuleChange(option)}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
};

export default AddTermSheet;

import React from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {BrandFieldProps} from '../../components/brands/brandForm';
import ListSection from '../../components/ui/ListSection';
import SelectField from '../../components/ui/SelectField';
import SwitchRow from '../../components/ui/SwitchRow';
import {WEEKDAYS} from '../../lib/helpers/dates';
import {useFormatters} from '../../lib/hooks/useFormatters';

const WorkflowFields: React.FC<BrandFieldProps> = ({control, isDisabled}) => {
  const {t} = useTranslation('brands');
  const {formatWeekday} = useFormatters();
  const {field: generation} = useController({
    control,
    name: 'generatesAutomatically',
  });
  const {field: generationDay} = useController({
    control,
    name: 'generationDay',
  });
  const {field: clientApproval} = useController({
    control,
    name: 'requiresClientApproval',
  });

  return (
    <>
      <ListSection>
        <SwitchRow
          title={t('fields.requiresClientApproval')}
          subtitle={t('fields.requiresClientApprovalHint')}
          value={clientApproval.value}
          onChange={clientApproval.onChange}
          isDisabled={isDisabled}
        />
        <SwitchRow
          title={t('fields.generatesAutomatically')}
          subtitle={t('fields.generatesAutomaticallyHint')}
          value={generation.value}
          onChange={generation.onChange}
          isDisabled={isDisabled}
        />
      </ListSection>
      {generation.value && (
        <SelectField
          label={t('fields.generationDay')}
          options={WEEKDAYS.map(value => ({
            value,
            label: formatWeekday(value),
          }))}
          value={generationDay.value}
          onChange={generationDay.onChange}
          isDisabled={isDisabled}
        />
      )}
    </>
  );
};

export default WorkflowFields;

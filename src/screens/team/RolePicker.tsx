import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Field from '../../components/ui/Field';
import RadioOption from '../../components/ui/RadioOption';
import type {Role} from '../../types/domain';

export type AssignableRole = Exclude<Role, 'owner'>;

const ASSIGNABLE_ROLES: AssignableRole[] = ['editor', 'approver', 'admin'];

interface RolePickerProps {
  value: Role;
  onChange: (role: AssignableRole) => void;
  hint?: string;
  isDisabled?: boolean;
}

const RolePicker: React.FC<RolePickerProps> = ({
  value,
  onChange,
  hint,
  isDisabled,
}) => {
  const {t} = useTranslation(['team', 'common']);

  return (
    <Field label={t('role')} hint={hint}>
      <View role="radiogroup" aria-label={t('role')} className="gap-2">
        {ASSIGNABLE_ROLES.map(role => (
          <RadioOption
            key={role}
            label={t(`common:roles.${role}`)}
            description={t(`roleDescriptions.${role}`)}
            isSelected={role === value}
            isDisabled={isDisabled}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Field>
  );
};

export default RolePicker;

import React from 'react';
import {Switch} from 'react-native';
import {useThemeColors, WHITE} from '../../styles/theme';
import ListRow from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const SwitchRow: React.FC<SwitchRowProps> = ({
  title,
  subtitle,
  value,
  onChange,
  isDisabled = false,
}) => {
  const colors = useThemeColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // On a phone, Switch ignores aria-label.
          accessibilityLabel={title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={8}
          thumbColor={WHITE}
          trackColor={{false: colors.border, true: colors.primary}}
          ios_backgroundColor={colors.border}
        />
      }
    />
  );
};

export default SwitchRow;

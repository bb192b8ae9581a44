import React from 'react';
import {View} from 'react-native';
import AppText from './AppText';
import Button, {type ButtonProps} from './Button';

export interface SectionHeaderProps {
  title: string;
  action?: ButtonProps;
}

const SectionHeader: React.FC<SectionHeaderProps> = ({title, action}) => (
  <View className="flex-row items-center gap-3">
    <AppText
      role="heading"
      variant="label"
      color="textMuted"
      className="flex-1">
      {title}
    </AppText>
    {action && (
      <Button variant="link" isCompact className="-my-3" {...action} />
    )}
  </View>
);

export default SectionHeader;

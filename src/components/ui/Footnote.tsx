import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import React from 'react';
import {View} from 'react-native';
import type {TextColor} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

interface FootnoteProps {
  icon: IconDefinition;
  color?: TextColor;
  numberOfLines?: number;
  children: React.ReactNode;
}

/** A caption with an icon, such as a post's source or a privacy note. */
const Footnote: React.FC<FootnoteProps> = ({
  icon,
  color = 'textMuted',
  numberOfLines,
  children,
}) => (
  <View className="flex-row items-center gap-2">
    <Icon icon={icon} size={12} color={color} />
    <AppText
      variant="caption"
      color={color}
      numberOfLines={numberOfLines}
      className="flex-1">
      {children}
    </AppText>
  </View>
);

export default Footnote;

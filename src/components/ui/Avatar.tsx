import React from 'react';
import {View} from 'react-native';
import {getReadableTextColor} from '../../lib/helpers/contrast';
import AppText from './AppText';

const getInitials = (name: string): string =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

interface AvatarProps {
  name: string;
  /** A brand's `#RRGGBB` colour. People use the default tint. */
  color?: string;
}

const Avatar: React.FC<AvatarProps> = ({name, color}) => (
  <View
    aria-hidden
    className="h-9 w-9 items-center justify-center rounded-full bg-primary-subtle"
    style={color ? {backgroundColor: color} : undefined}>
    <AppText
      variant="label"
      color="primary"
      allowFontScaling={false}
      style={color ? {color: getReadableTextColor(color)} : undefined}>
      {getInitials(name)}
    </AppText>
  </View>
);

export default Avatar;

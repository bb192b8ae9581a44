import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import React from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {TONES, type Tone} from '../../styles/theme';
import Icon from './Icon';

interface IconTileProps {
  icon: IconDefinition;
  tone?: Tone;
}

const IconTile: React.FC<IconTileProps> = ({icon, tone = 'neutral'}) => (
  <View
    className={joinClasses(
      'h-8 w-8 items-center justify-center rounded-[9px]',
      TONES[tone].backgroundClass,
    )}>
    <Icon
      icon={icon}
      size={14}
      color={tone === 'neutral' ? 'text' : TONES[tone].color}
    />
  </View>
);

export default IconTile;

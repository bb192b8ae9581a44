import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import React from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {TONES, type Tone} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconDefinition;
  className?: string;
}

const Badge: React.FC<BadgeProps> = ({
  label,
  tone = 'neutral',
  icon,
  className,
}) => {
  const {color, backgroundClass} = TONES[tone];
  return (
    <View
      className={joinClasses(
        'flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
        backgroundClass,
        className,
      )}>
      {icon && <Icon icon={icon} size={11} color={color} />}
      <AppText variant="captionStrong" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
};

export default Badge;

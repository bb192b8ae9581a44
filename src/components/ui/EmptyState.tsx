import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import React from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {TONES, type Tone} from '../../styles/theme';
import AppText from './AppText';
import Button, {type ButtonProps} from './Button';
import Icon from './Icon';

interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

const EmptyState: React.FC<EmptyStateProps> = ({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  secondaryAction,
}) => (
  <View className="grow justify-center gap-2.5 px-5 py-8">
    <View
      className={joinClasses(
        'mb-2 h-[92px] w-[92px] items-center justify-center self-center rounded-full',
        TONES[tone].backgroundClass,
      )}>
      <Icon icon={icon} size={36} color={TONES[tone].color} />
    </View>
    <AppText role="heading" variant="title" className="text-center">
      {title}
    </AppText>
    {message ? (
      <AppText color="textMuted" className="text-center">
        {message}
      </AppText>
    ) : null}
    {action && <Button className="mt-3" {...action} />}
    {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
  </View>
);

export default EmptyState;

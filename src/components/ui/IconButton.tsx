import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import React from 'react';
import {Pressable} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import type {ColorName} from '../../styles/theme';
import Icon from './Icon';

const VARIANTS = {
  plain: {color: 'text', classes: ''},
  muted: {color: 'textMuted', classes: ''},
  outlined: {color: 'text', classes: 'border border-border bg-surface'},
  subtle: {color: 'primary', classes: 'bg-primary-subtle'},
  primary: {color: 'onPrimary', classes: 'bg-primary'},
  danger: {color: 'danger', classes: 'bg-danger-subtle'},
} satisfies Record<string, {color: ColorName; classes: string}>;

interface IconButtonProps {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  iconSize?: number;
  isDisabled?: boolean;
  className?: string;
}

const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize = 17,
  isDisabled = false,
  className,
}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={joinClasses(
      'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
      VARIANTS[variant].classes,
      isDisabled && 'opacity-40',
      className,
    )}>
    <Icon icon={icon} size={iconSize} color={VARIANTS[variant].color} />
  </Pressable>
);

export default IconButton;

import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import React from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {useThemeColors, type TextColor} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

const VARIANTS = {
  primary: {color: 'onPrimary', classes: 'rounded-control bg-primary px-4'},
  secondary: {
    color: 'text',
    classes: 'rounded-control border border-border bg-surface px-4',
  },
  danger: {color: 'background', classes: 'rounded-control bg-danger px-4'},
  pill: {
    color: 'primary',
    classes: 'rounded-full border border-border bg-surface px-4',
  },
  link: {color: 'primary', classes: 'min-w-11'},
  dangerLink: {color: 'danger', classes: 'min-w-11'},
} satisfies Record<string, {color: TextColor; classes: string}>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconDefinition;
  /** 44 points high with a smaller label, for use inside cards and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'pill',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}) => {
  const colors = useThemeColors();
  const {color, classes} = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 py-1.5 active:opacity-70',
        isCompact ? 'min-h-11' : 'min-h-12',
        classes,
        isDisabled && 'opacity-40',
        className,
      )}>
      {isLoading && (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      )}
      {icon && !isLoading && (
        <Icon icon={icon} size={isCompact ? 14 : 15} color={color} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
};

export default Button;

import React from 'react';
import {Pressable, View, type ViewProps} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {TONES, type Tone} from '../../styles/theme';

interface CardProps extends ViewProps {
  /** Tints the card and removes its border. */
  tone?: Tone;
  hasPadding?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

const Card: React.FC<CardProps> = ({
  tone,
  hasPadding = true,
  isSelected = false,
  onPress,
  className,
  ...viewProps
}) => {
  const borderClass = tone ? 'border-transparent' : 'border-border';
  const classes = joinClasses(
    'rounded-card border',
    tone ? TONES[tone].backgroundClass : 'bg-surface',
    isSelected ? 'border-primary' : borderClass,
    hasPadding ? 'p-3.5' : 'overflow-hidden',
    className,
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={joinClasses(classes, 'active:opacity-70')}
      {...viewProps}
    />
  ) : (
    <View className={classes} {...viewProps} />
  );
};

export default Card;

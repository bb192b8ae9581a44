import React from 'react';
import {Text, type TextProps} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {TEXT_COLOR_CLASSES, type TextColor} from '../../styles/theme';

const VARIANT_CLASSES = {
  display: 'font-sans-bold text-display tracking-[-0.5px]',
  title: 'font-sans-bold text-title',
  heading: 'font-sans-bold text-heading',
  bodyStrong: 'font-sans-semibold text-body',
  body: 'font-sans-regular text-body',
  label: 'font-sans-semibold text-label',
  note: 'font-sans-medium text-label',
  captionStrong: 'font-sans-semibold text-caption',
  caption: 'font-sans-regular text-caption',
  tab: 'font-sans-semibold text-tab',
};

interface AppTextProps extends TextProps {
  'aria-live'?: 'polite';
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

const AppText: React.FC<AppTextProps> = ({
  variant = 'body',
  color = 'text',
  className,
  'aria-live': liveRegion,
  ...textProps
}) => (
  <Text
    // On a phone, Text ignores aria-live.
    accessibilityLiveRegion={liveRegion}
    className={joinClasses(
      VARIANT_CLASSES[variant],
      TEXT_COLOR_CLASSES[color],
      className,
    )}
    {...textProps}
  />
);

export default AppText;

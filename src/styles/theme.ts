import {useColorScheme} from 'react-native';
import palette from './palette.json';

export type ThemeColors = typeof palette.light;
export type ColorName = keyof ThemeColors;
export type Tone =
  'neutral' | 'primary' | 'info' | 'success' | 'warning' | 'danger' | 'travel';

export const FONTS = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const LOGO_GRADIENT = palette.brandGradient;
export const NETWORK_COLORS = palette.network;
export const WHITE = '#FFFFFF';

/** Colours offered for brands and review pages. White text has a contrast above 4.5 on each. */
export const SWATCHES = {
  teal: '#0A6E7C',
  blue: '#0B6FB8',
  violet: '#6B3FC0',
  berry: '#8A2D52',
  red: '#B3261E',
  amber: '#A15C00',
  green: '#166A3C',
  slate: '#52666F',
};

// Tailwind finds classes by scanning the source, so each one is spelled out.
export const TEXT_COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-text-muted',
  background: 'text-background',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  travel: 'text-travel',
} satisfies Partial<Record<ColorName, string>>;

export type TextColor = keyof typeof TEXT_COLOR_CLASSES;

export const TONES: Record<Tone, {color: TextColor; backgroundClass: string}> =
  {
    neutral: {color: 'textMuted', backgroundClass: 'bg-surface-muted'},
    primary: {color: 'primary', backgroundClass: 'bg-primary-subtle'},
    info: {color: 'info', backgroundClass: 'bg-info-subtle'},
    success: {color: 'success', backgroundClass: 'bg-success-subtle'},
    warning: {color: 'warning', backgroundClass: 'bg-warning-subtle'},
    danger: {color: 'danger', backgroundClass: 'bg-danger-subtle'},
    travel: {color: 'travel', backgroundClass: 'bg-travel-subtle'},
  };

/** Returns the current colours, for props that take no class: SVG, calendars, indicators. */
export const useThemeColors = (): ThemeColors =>
  useColorScheme() === 'dark' ? palette.dark : palette.light;

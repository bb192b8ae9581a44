import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import React from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {TONES, type Tone} from '../../styles/theme';
import AppText from './AppText';
import Button, {type ButtonProps} from './Button';
import Icon from './Icon';

const TONE_ICONS: Partial<Record<Tone, IconDefinition>> = {
  success: faCircleCheck,
  warning: faTriangleExclamation,
  danger: faCircleExclamation,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconDefinition;
  /** Beside the text, or below it where both do not fit. */
  action?: ButtonProps;
  className?: string;
  children?: React.ReactNode;
}

const Notice: React.FC<NoticeProps> = ({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone] ?? faCircleInfo,
  action,
  className,
  children,
}) => (
  <View
    role={tone === 'danger' ? 'alert' : undefined}
    aria-live="polite"
    className={joinClasses(
      'gap-2.5 rounded-card px-3.5 py-2.5',
      TONES[tone].backgroundClass,
      className,
    )}>
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="shrink grow basis-40 flex-row items-center gap-2.5">
        <Icon icon={icon} color={TONES[tone].color} />
        <View className="flex-1">
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          <AppText variant="note">{message}</AppText>
        </View>
      </View>
      {action && (
        <Button variant="secondary" isCompact className="shrink" {...action} />
      )}
    </View>
    {children}
  </View>
);

export default Notice;

import React from 'react';
import {useTranslation} from 'react-i18next';
import type {Source} from '../../lib/api/generatedApi';
import Badge from '../ui/Badge';

const STATUS_TONES = {
  syncing: 'info',
  connected: 'success',
  expired: 'danger',
  error: 'danger',
} as const;

interface SourceStatusBadgeProps {
  source: Source;
}

const SourceStatusBadge: React.FC<SourceStatusBadgeProps> = ({source}) => {
  const {t} = useTranslation('connections');
  const status = source.isSyncing ? 'syncing' : source.status;
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
};

export default SourceStatusBadge;

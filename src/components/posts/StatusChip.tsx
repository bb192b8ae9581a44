import React from 'react';
import {useTranslation} from 'react-i18next';
import type {PostSummary} from '../../lib/api/generatedApi';
import Badge from '../ui/Badge';
import {STATUS_APPEARANCES} from './statusAppearances';

interface StatusChipProps {
  status: PostSummary['status'];
  className?: string;
}

const StatusChip: React.FC<StatusChipProps> = ({status, className}) => {
  const {t} = useTranslation('week');
  return (
    <Badge
      label={t(`statuses.${status}`)}
      className={className}
      {...STATUS_APPEARANCES[status]}
    />
  );
};

export default StatusChip;

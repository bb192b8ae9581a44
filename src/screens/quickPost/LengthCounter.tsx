import React from 'react';
import AppText from '../../components/ui/AppText';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface LengthCounterProps {
  length: number;
  /** The lowest one is shown. */
  limits: number[];
}

const LengthCounter: React.FC<LengthCounterProps> = ({length, limits}) => {
  const {formatNumber} = useFormatters();
  if (limits.length === 0) {
    return null;
  }
  const limit = Math.min(...limits);
  return (
    <AppText variant="caption" color={length > limit ? 'danger' : 'textMuted'}>
      {formatNumber(length)} / {formatNumber(limit)}
    </AppText>
  );
};

export default LengthCounter;

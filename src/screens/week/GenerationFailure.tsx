import React from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import type {GenerationJob} from '../../lib/api/generatedApi';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useGenerateAction} from './useGenerateAction';

interface GenerationFailureProps {
  job: GenerationJob;
}

const GenerationFailure: React.FC<GenerationFailureProps> = ({job}) => {
  const {t} = useTranslation('week');
  const getErrorMessage = useErrorMessage();
  const generateAction = useGenerateAction(job.weekStart);

  const reasons = job.failures.map(({reason}) =>
    getErrorMessage({code: reason, details: {}}),
  );
  const counts = [
    t('generation.created', {slotCount: job.createdCount}),
    ...job.skips.map(({reason, count}) =>
      t(`generation.skipped.${reason}`, {slotCount: count}),
    ),
  ];

  return (
    <Notice
      tone="warning"
      title={t('generation.failed', {count: job.failedCount})}
      message={reasons.join(' ')}>
      <AppText variant="caption" color="warning">
        {counts.join(' · ')}
      </AppText>
      <Button
        {...generateAction}
        label={t('generation.resume')}
        variant="secondary"
        isCompact
        className="mb-1"
      />
    </Notice>
  );
};

export default GenerationFailure;

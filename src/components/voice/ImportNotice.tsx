import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../lib/hooks/useFormatters';
import Notice from '../ui/Notice';
import type {ImportState} from './useVoiceImport';

const SKIP_REASONS = [
  'duplicateCount',
  'generatedCount',
  'tooShortCount',
  'tooLongCount',
  'overLimitCount',
] as const;

interface ImportNoticeProps {
  state: ImportState;
}

const ImportNotice: React.FC<ImportNoticeProps> = ({state}) => {
  const {t} = useTranslation('voice');
  const {formatList} = useFormatters();

  if (state.status === 'idle') {
    return null;
  }
  if (state.status === 'importing') {
    return <Notice icon={faHourglassHalf} message={t('import.running')} />;
  }
  if (state.status === 'failed') {
    return <Notice tone="danger" message={state.message} />;
  }

  const {result} = state;
  const skippedItems = SKIP_REASONS.filter(reason => result[reason] > 0).map(
    reason => t(`import.skipReasons.${reason}`, {count: result[reason]}),
  );
  const skippedMessage =
    skippedItems.length > 0
      ? t('import.skipped', {items: formatList(skippedItems)})
      : undefined;
  return result.importedCount > 0 ? (
    <Notice
      tone="success"
      title={t('import.imported', {count: result.importedCount})}
      message={skippedMessage ?? t('import.effect')}
    />
  ) : (
    <Notice
      tone="warning"
      title={t('import.nothingImported')}
      message={skippedMessage ?? t('import.noPosts')}
    />
  );
};

export default ImportNotice;

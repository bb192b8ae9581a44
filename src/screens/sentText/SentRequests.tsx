import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useHiddenSummary} from '../../components/masking/useHiddenSummary';
import FilterChips from '../../components/ui/FilterChips';
import Notice from '../../components/ui/Notice';
import SegmentedControl from '../../components/ui/SegmentedControl';
import type {PromptRecord} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {parseSentSections} from './sentSections';
import SentTextSection from './SentTextSection';

const VIEWS = ['readable', 'exact'] as const;

interface SentRequestsProps {
  /** At least one, newest first. */
  records: readonly PromptRecord[];
}

const SentRequests: React.FC<SentRequestsProps> = ({records}) => {
  const {t} = useTranslation('masking');
  const {formatRelativeTime} = useFormatters();
  const [view, setView] = useState<(typeof VIEWS)[number]>('readable');
  const [recordId, setRecordId] = useState<string>();
  const record = records.find(({id}) => id === recordId) ?? records[0];
  const summary = useHiddenSummary(record.hiddenCounts);

  return (
    <>
      {records.length > 1 && (
        <FilterChips
          label={t('sentText.requests')}
          options={records.map(({id}, index) => ({
            value: id,
            label:
              index === 0
                ? t('sentText.latest')
                : t('sentText.request', {number: records.length - index}),
          }))}
          value={record.id}
          onChange={setRecordId}
        />
      )}
      <Notice
        tone="primary"
        icon={faShieldHalved}
        title={summary}
        message={t('sentText.sentAt', {
          time: formatRelativeTime(record.createdAt),
        })}
      />
      <SegmentedControl
        label={t('sentText.view')}
        options={VIEWS.map(value => ({
          value,
          label: t(`sentText.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'readable' ? (
        parseSentSections(record.sentText).map(({name, texts}) => (
          <SentTextSection
            key={name}
            title={t(`sentText.sections.${name}`)}
            texts={texts}
          />
        ))
      ) : (
        <>
          <SentTextSection
            title={t('sentText.message')}
            texts={[record.sentText]}
            variant="caption"
          />
          <SentTextSection
            title={t('sentText.instructions')}
            texts={[record.instructions]}
            variant="caption"
          />
        </>
      )}
    </>
  );
};

export default SentRequests;

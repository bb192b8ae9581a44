import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import ReportRow from './ReportRow';
import {useReportLabels, useReportsQuery} from './useReports';

const MONTH_COUNT = 3;

/** The workspace's latest reports, for the Team screen. Editors may not load them. */
const RecentReports: React.FC = () => {
  const {t} = useTranslation('reports');
  const navigation = useAppNavigation();
  const {formatMonth, getSubject} = useReportLabels();
  const {data} = useReportsQuery();
  const reports = data?.results.filter(report => report.brandId === null);

  return (
    <ListSection title={t('title')}>
      {reports?.slice(0, MONTH_COUNT).map(report => (
        <ReportRow
          key={report.id}
          report={report}
          title={formatMonth(report.month)}
          subtitle={getSubject(report)}
        />
      ))}
      <ListRow
        icon={faFolderOpen}
        title={t('all.title')}
        subtitle={t('all.subtitle')}
        onPress={() => navigation.navigate('Reports')}
      />
    </ListSection>
  );
};

export default RecentReports;

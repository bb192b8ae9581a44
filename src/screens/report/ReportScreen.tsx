import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import {useReportLabels} from '../../components/reports/useReports';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import ErrorState from '../../components/ui/ErrorState';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import {useListReportsQuery} from '../../lib/api/generatedApi';
import {useDevice} from '../../lib/hooks/useDevice';
import {useToast} from '../../lib/hooks/useToast';
import type {StackRouteProps} from '../../types/navigation';
import {useReportFile} from './useReportFile';

const ReportScreen: React.FC<StackRouteProps<'Report'>> = ({route}) => {
  const {t} = useTranslation(['reports', 'common']);
  const {PdfViewer, pdfFiles} = useDevice();
  const {showError} = useToast();
  const {formatMonth, getSubject} = useReportLabels();
  const query = useListReportsQuery();
  const report = query.data?.results.find(
    ({id}) => id === route.params.reportId,
  );
  const {uri, error, setError, retryDownload} = useReportFile(report);
  const title = report ? formatMonth(report.month) : t('title');

  if (report && uri) {
    return (
      <StackScreen
        title={title}
        isScrollable={false}
        hasReadOnlyBanner={false}
        footer={
          <Button
            icon={faArrowUpFromBracket}
            label={t('share')}
            onPress={() => pdfFiles.sharePdf(uri).catch(showError)}
          />
        }>
        <PdfViewer
          uri={uri}
          label={`${getSubject(report)} · ${title}`}
          onError={setError}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={title} hasReadOnlyBanner={false}>
      <QueryView
        query={query}
        isEmpty={() => !report}
        emptyState={
          <EmptyState icon={faFilePdf} title={t('common:errors.not_found')} />
        }>
        {() =>
          error ? (
            <ErrorState error={error} onRetry={retryDownload} />
          ) : (
            <Skeleton />
          )
        }
      </QueryView>
    </StackScreen>
  );
};

export default ReportScreen;

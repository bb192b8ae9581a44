import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import ReportRow from '../../components/reports/ReportRow';
import {
  useReportLabels,
  useReportsQuery,
} from '../../components/reports/useReports';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Footnote from '../../components/ui/Footnote';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import OptionSheet from '../../components/ui/OptionSheet';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import {useBuildReportsMutation} from '../../lib/api/generatedApi';
import {moment} from '../../lib/helpers/moment';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {StackRouteProps} from '../../types/navigation';

const OFFERED_MONTH_COUNT = 6;

const listRecentMonths = (): string[] =>
  Array.from({length: OFFERED_MONTH_COUNT}, (_, index) =>
    moment().subtract(index, 'months').format('YYYY-MM'),
  );

const ReportsScreen: React.FC<StackRouteProps<'Reports'>> = ({navigation}) => {
  const {t} = useTranslation('reports');
  const {canApprove, canManage} = useWorkspace();
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const {formatRelativeTime} = useFormatters();
  const {formatMonth, getSubject} = useReportLabels();
  const query = useReportsQuery();
  const [buildReports, {isLoading}] = useBuildReportsMutation();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const builtMonths = [...new Set(query.data?.results.map(({month}) => month))];

  const describeMonth = (month: string, index: number) => {
    if (builtMonths.includes(month)) {
      return t('create.replaces');
    }
    return index === 0 ? t('create.interim') : undefined;
  };

  return (
    <StackScreen
      title={t('title')}
      onRefresh={query.refetch}
      footer={
        canApprove && (
          <Button
            label={t('create.open')}
            isDisabled={!canWrite}
            isLoading={isLoading}
            onPress={() => setIsChoosingMonth(true)}
          />
        )
      }>
      <QueryView
        query={query}
        skeleton={<Skeleton variant="row" />}
        isEmpty={({results}) => results.length === 0}
        emptyState={
          <EmptyState
            icon={faFilePdf}
            title={t('empty')}
            message={t('schedule')}
          />
        }>
        {({results}) => (
          <>
            {builtMonths.map(month => (
              <ListSection key={month} title={formatMonth(month)}>
                {results
                  .filter(report => report.month === month)
                  .map(report => (
                    <ReportRow
                      key={report.id}
                      report={report}
                      title={getSubject(report)}
                      subtitle={
                        report.builtAt
                          ? t('builtAt', {
                              time: formatRelativeTime(report.builtAt),
                            })
                          : ''
                      }
                    />
                  ))}
              </ListSection>
            ))}
            <Footnote icon={faCalendarCheck}>{t('schedule')}</Footnote>
            {canManage && (
              <ListSection>
                <ListRow
                  icon={faPalette}
                  title={t('branding.title')}
                  subtitle={t('branding.subtitle')}
                  onPress={() => navigation.navigate('Branding')}
                />
              </ListSection>
            )}
          </>
        )}
      </QueryView>
      <OptionSheet
        isVisible={isChoosingMonth}
        title={t('create.title')}
        options={listRecentMonths().map((month, index) => ({
          value: month,
          label: formatMonth(month),
          description: describeMonth(month, index),
        }))}
        onSelect={month => buildReports({month}).unwrap().catch(showError)}
        onClose={() => setIsChoosingMonth(false)}
      />
    </StackScreen>
  );
};

export default ReportsScreen;

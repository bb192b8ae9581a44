import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useBuildReportsMutation, type Report} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useThemeColors} from '../../styles/theme';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';

interface ReportRowProps {
  report: Report;
  title: string;
  /** Replaced by the state while the report is not ready. */
  subtitle: string;
}

const ReportRow: React.FC<ReportRowProps> = ({report, title, subtitle}) => {
  const {t} = useTranslation(['reports', 'common']);
  const navigation = useAppNavigation();
  const colors = useThemeColors();
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const [buildReports, {isLoading}] = useBuildReportsMutation();
  const rowProps = {icon: faFilePdf, title};

  switch (report.status) {
    case 'building':
      return (
        <ListRow
          {...rowProps}
          subtitle={t('building')}
          trailing={
            <ActivityIndicator
              aria-label={t('building')}
              color={colors.primary}
            />
          }
        />
      );
    case 'failed':
      return (
        <ListRow
          {...rowProps}
          subtitle={t('failed')}
          subtitleColor="danger"
          trailing={
            <Button
              variant="link"
              isCompact
              label={t('common:actions.retry')}
              isDisabled={!canWrite}
              isLoading={isLoading}
              onPress={() =>
                buildReports({month: report.month}).unwrap().catch(showError)
              }
            />
          }
        />
      );
    case 'ready':
      return (
        <ListRow
          {...rowProps}
          subtitle={subtitle}
          onPress={() => navigation.navigate('Report', {reportId: report.id})}
        />
      );
  }
};

export default ReportRow;

import {useTranslation} from 'react-i18next';
import {useListReportsQuery, type Report} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useFallbackPollingInterval} from '../../lib/hooks/useConnectivity';
import {useFormatters} from '../../lib/hooks/useFormatters';

const POLLING_INTERVAL_MS = 5000;

export const useReportsQuery = () =>
  useListReportsQuery(undefined, {
    pollingInterval: useFallbackPollingInterval(POLLING_INTERVAL_MS),
  });

interface ReportLabels {
  /** "December 2026" for `2026-12`. */
  formatMonth: (month: string) => string;
  /** The brand's name, or "All brands". */
  getSubject: (report: Report) => string;
}

export const useReportLabels = (): ReportLabels => {
  const {t} = useTranslation();
  const {findBrand} = useBrands();
  const {formatDate} = useFormatters();
  return {
    formatMonth: month => formatDate(`${month}-01`, 'month'),
    getSubject: ({brandId}) => findBrand(brandId)?.name ?? t('brandFilter.all'),
  };
};

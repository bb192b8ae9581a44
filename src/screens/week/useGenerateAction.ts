import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/ui/Button';
import {useGenerateWeekMutation} from '../../lib/api/generatedApi';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';

/** Returns the Generate week button for the brands in the filter. */
export const useGenerateAction = (weekStart: string): ButtonProps => {
  const {t} = useTranslation('week');
  const {brandId} = useBrandFilter();
  const {showError} = useToast();
  const canWrite = useCanWrite();
  const [generateWeek, {isLoading}] = useGenerateWeekMutation();
  return {
    label: t('generate'),
    icon: faWandMagicSparkles,
    isDisabled: !canWrite,
    isLoading,
    onPress: () =>
      generateWeek({weekSelectionRequest: {weekStart, brandId}})
        .unwrap()
        .catch(showError),
  };
};

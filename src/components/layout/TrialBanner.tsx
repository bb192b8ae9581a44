import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {countTrialDaysLeft, isTrialEnding} from '../../lib/helpers/trial';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import Notice from '../ui/Notice';

const TrialBanner: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {workspace, role} = useWorkspace();

  if (!isTrialEnding(workspace)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={faHourglassHalf}
      message={t('banners.trialEnding', {count: countTrialDaysLeft(workspace)})}
      action={
        role === 'owner'
          ? {
              label: t('actions.upgrade'),
              onPress: () => navigation.navigate('Plan'),
            }
          : undefined
      }
      className="mx-4 mb-2"
    />
  );
};

export default TrialBanner;

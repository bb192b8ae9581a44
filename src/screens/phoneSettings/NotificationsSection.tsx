import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faFingerprint} from '@fortawesome/free-solid-svg-icons/faFingerprint';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Badge from '../../components/ui/Badge';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import Notice from '../../components/ui/Notice';
import Skeleton from '../../components/ui/Skeleton';
import {api} from '../../lib/api/generatedApi';
import {useDevice} from '../../lib/hooks/useDevice';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {useSystemSetting} from './useSystemSetting';

const NotificationsSection: React.FC = () => {
  const {t} = useTranslation(['phone', 'common']);
  const dispatch = useAppDispatch();
  const {showError} = useToast();
  const {notifications, backgroundFetch, links} = useDevice();
  const permission = useSystemSetting(notifications.hasPermission);
  const backgroundRefresh = useSystemSetting(backgroundFetch.isAvailable);
  const [wasDenied, setWasDenied] = useState(false);

  const requestPermission = async () => {
    setWasDenied(!(await notifications.requestPermission()));
    await permission.reloadValue();
    dispatch(api.util.invalidateTags(['notifications']));
  };

  const openSettingsAction = {
    label: t('common:actions.openSettings'),
    onPress: links.openAppSettings,
  };
  const turnOnAction = {
    label: t('settings.turnOn'),
    onPress: () => requestPermission().catch(showError),
  };

  if (permission.value === undefined) {
    return <Skeleton variant="row" count={2} />;
  }
  return (
    <>
      {!permission.value && (
        <Notice
          tone="warning"
          icon={faBellSlash}
          message={t('settings.notificationsOff')}
          action={wasDenied ? openSettingsAction : turnOnAction}
        />
      )}
      {backgroundRefresh.value === false && (
        <Notice
          tone="warning"
          icon={faArrowsRotate}
          message={t('settings.backgroundRefreshOff')}
          action={openSettingsAction}
        />
      )}
      <ListSection
        title={t('settings.notifications')}
        footnote={t('settings.deliveryHint')}>
        <ListRow
          icon={faBell}
          title={t('settings.onThisPhone')}
          subtitle={t('settings.notificationsHint')}
          trailing={
            <Badge
              label={t(permission.value ? 'settings.on' : 'settings.off')}
              tone={permission.value ? 'success' : 'neutral'}
              className="self-center"
            />
          }
          onPress={permission.value ? links.openAppSettings : undefined}
        />
        <ListRow
          icon={faFingerprint}
          title={t('settings.approve')}
          subtitle={t('settings.approveHint')}
        />
      </ListSection>
    </>
  );
};

export default NotificationsSection;

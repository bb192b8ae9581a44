import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSyncDeviceReading} from '../../components/location/useSyncDeviceReading';
import Button from '../../components/ui/Button';
import IconTile from '../../components/ui/IconTile';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import Skeleton from '../../components/ui/Skeleton';
import type {City} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useDevice} from '../../lib/hooks/useDevice';
import {useToast} from '../../lib/hooks/useToast';
import {useLocationPermission} from './useLocationPermission';

interface DeviceSectionProps {
  deviceCity: City | null;
  onGranted: () => void;
}

const DeviceSection: React.FC<DeviceSectionProps> = ({
  deviceCity,
  onGranted,
}) => {
  const {t} = useTranslation(['calendar', 'common']);
  const {links, location} = useDevice();
  const {showError, showToast} = useToast();
  const canWrite = useCanWrite();
  const permission = useLocationPermission();
  const syncDeviceReading = useSyncDeviceReading();
  const [isReading, setIsReading] = useState(false);

  if (permission === undefined) {
    return <Skeleton count={1} />;
  }
  const isGranted = permission === 'granted';

  const requestPermission = async () => {
    if ((await location.requestPermission()) === 'granted') {
      onGranted();
    }
  };

  const handleUpdate = () => {
    setIsReading(true);
    syncDeviceReading()
      .then(
        isSent => showToast(t(isSent ? 'device.updated' : 'device.noPosition')),
        showError,
      )
      .finally(() => setIsReading(false));
  };

  return (
    <ListSection title={t('device.title')} footnote={t('device.privacy')}>
      <ListRow
        leading={
          <IconTile
            icon={faLocationArrow}
            tone={isGranted ? 'success' : 'neutral'}
          />
        }
        title={t(`device.${permission}.title`)}
        subtitle={
          isGranted && deviceCity
            ? t('device.lastCity', {city: deviceCity.name})
            : t(`device.${permission}.message`)
        }
      />
      <View className="flex-row flex-wrap gap-2 px-3.5 pb-2 pt-1">
        {isGranted && (
          <Button
            label={t('device.update')}
            variant="secondary"
            isCompact
            isDisabled={!canWrite}
            isLoading={isReading}
            onPress={handleUpdate}
            className="grow"
          />
        )}
        {permission === 'requestable' ? (
          <Button
            label={t('device.allow')}
            isCompact
            onPress={() => requestPermission().catch(showError)}
            className="grow"
          />
        ) : (
          <Button
            label={t('common:actions.openSettings')}
            variant="secondary"
            isCompact
            onPress={() => links.openAppSettings().catch(showError)}
            className="grow"
          />
        )}
      </View>
    </ListSection>
  );
};

export default DeviceSection;

import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/ui/Button';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useWorkspace} from '../../lib/hooks/useWorkspace';

interface DayActionsProps {
  needsHomeCity: boolean;
  onAddPlace: () => void;
  /** Undefined hides the action. */
  onBlockDay?: () => void;
}

const DayActions: React.FC<DayActionsProps> = ({
  needsHomeCity,
  onAddPlace,
  onBlockDay,
}) => {
  const {t} = useTranslation('calendar');
  const navigation = useAppNavigation();
  const canWrite = useCanWrite();
  const {canApprove} = useWorkspace();

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('stay.add')}
          icon={faLocationDot}
          variant="pill"
          isDisabled={!canWrite}
          onPress={onAddPlace}
          className="grow"
        />
        {canApprove && onBlockDay && (
          <Button
            label={t('blocking.block')}
            icon={faBan}
            variant="pill"
            isDisabled={!canWrite}
            onPress={onBlockDay}
            className="grow"
          />
        )}
      </View>
      {needsHomeCity && (
        <ListSection>
          <ListRow
            icon={faPlane}
            title={t('setup.title')}
            subtitle={t('setup.message')}
            onPress={() => navigation.navigate('Location')}
          />
        </ListSection>
      )}
    </View>
  );
};

export default DayActions;

import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import {
  useDeleteLocationMutation,
  useRejectPlaceMutation,
  type TravelDay,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useToast} from '../../lib/hooks/useToast';

interface TravelCardProps {
  travelDay: TravelDay;
  onChangePlace: () => void;
}

const TravelCard: React.FC<TravelCardProps> = ({
  travelDay: {date, location, userId, userName, blocksPosting},
  onChangePlace,
}) => {
  const {t} = useTranslation(['calendar', 'week']);
  const {showError, showToast} = useToast();
  const canWrite = useCanWrite();
  const isOwn = useCurrentUser().id === userId;
  const [rejectPlace, {isLoading}] = useRejectPlaceMutation();
  const [deleteLocation] = useDeleteLocationMutation();

  const titleParts = [t('week:unavailableDays.travel'), location.place?.name];
  const messageParts = [
    isOwn
      ? t(`travel.origins.${location.isFlight ? 'flight' : location.origin}`)
      : t('travel.otherMember', {name: userName}),
    blocksPosting && t('notPlanned'),
  ];

  const rejectLocation = async () => {
    const rejectionRequest = {date, cityId: location.place?.id ?? null};
    const {id: locationId} = await rejectPlace({rejectionRequest}).unwrap();
    showToast(t('travel.corrected'), {
      onUndo: () => deleteLocation({locationId}).unwrap().catch(showError),
    });
  };

  return (
    <Notice
      tone="travel"
      icon={faPlane}
      title={titleParts.filter(Boolean).join(' · ')}
      message={messageParts.filter(Boolean).join(' ')}>
      {isOwn && (
        <View className="flex-row flex-wrap gap-2 pb-1">
          <Button
            label={t('travel.reject')}
            variant="secondary"
            isCompact
            isDisabled={!canWrite}
            isLoading={isLoading}
            onPress={() => rejectLocation().catch(showError)}
            className="grow"
          />
          <Button
            label={t('stay.change')}
            variant="secondary"
            isCompact
            isDisabled={!canWrite}
            onPress={onChangePlace}
            className="grow"
          />
        </View>
      )}
    </Notice>
  );
};

export default TravelCard;

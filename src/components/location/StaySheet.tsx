import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useAddStayMutation,
  useDeleteLocationMutation,
  type Location,
} from '../../lib/api/generatedApi';
import {addDays} from '../../lib/helpers/dates';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useDateTimePicker} from '../../lib/hooks/useDateTimePicker';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import CitySheet from './CitySheet';
import HomeCityPrompt from './HomeCityPrompt';
import {useSavedToast} from './useSavedToast';

const MAX_STAY_DAY_COUNT = 366;

/** The dates of a new stay, or a whole location that the stay replaces. */
export type StayDraft = Pick<Location, 'startDate' | 'endDate'> &
  Partial<Location>;

interface StaySheetProps {
  draft: StayDraft;
  onHidden: () => void;
}

/** Opens when it is mounted. */
const StaySheet: React.FC<StaySheetProps> = ({draft, onHidden}) => {
  const {t} = useTranslation(['calendar', 'common']);
  const {formatDate} = useFormatters();
  const {pickDate} = useDateTimePicker();
  const {showError, showToast} = useToast();
  const showSavedToast = useSavedToast();
  const canWrite = useCanWrite();
  const [addStay, {isLoading: isSaving}] = useAddStayMutation();
  const [deleteLocation, {isLoading: isRemoving}] = useDeleteLocationMutation();
  const [isVisible, setIsVisible] = useState(true);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const [city, setCity] = useState(draft.place);
  const [startDate, setStartDate] = useState(draft.startDate);
  const [pickedEndDate, setPickedEndDate] = useState(draft.endDate);
  const endDate = pickedEndDate < startDate ? startDate : pickedEndDate;
  const isTooLong = endDate >= addDays(startDate, MAX_STAY_DAY_COUNT);
  const {id: locationId, place: savedCity} = draft;

  const handleStartDatePress = async () =>
    setStartDate((await pickDate({value: startDate})) ?? startDate);

  const handleEndDatePress = async () =>
    setPickedEndDate(
      (await pickDate({value: endDate, minimumValue: startDate})) ?? endDate,
    );

  const saveStay = async (cityId: number) => {
    const newStayRequest = {
      cityId,
      startDate,
      endDate,
      replacedLocationId: locationId,
    };
    showSavedToast(await addStay({newStayRequest}).unwrap());
    setIsVisible(false);
  };

  const removeStay = async (id: string, cityId: number) => {
    await deleteLocation({locationId: id}).unwrap();
    const newStayRequest = {
      cityId,
      startDate: draft.startDate,
      endDate: draft.endDate,
    };
    showToast(t('stay.removed'), {
      onUndo: () => addStay({newStayRequest}).unwrap().catch(showError),
    });
    setIsVisible(false);
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={locationId ? t('stay.change') : t('stay.add')}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      footer={
        <>
          {city ? (
            <Button
              label={t('common:actions.save')}
              isDisabled={!canWrite || isTooLong}
              isLoading={isSaving}
              onPress={() => saveStay(city.id).catch(showError)}
            />
          ) : (
            <Button
              label={t('stay.chooseCity')}
              onPress={() => setIsChoosingCity(true)}
            />
          )}
          {draft.origin === 'manual' && locationId && savedCity && (
            <Button
              label={t('stay.remove')}
              variant="dangerLink"
              isDisabled={!canWrite}
              isLoading={isRemoving}
              onPress={() =>
                removeStay(locationId, savedCity.id).catch(showError)
              }
            />
          )}
        </>
      }>
      <HomeCityPrompt />
      <ListSection footnote={t('stay.hint')}>
        <ListRow
          icon={faLocationDot}
          title={city?.name ?? t('stay.noCity')}
          subtitle={city?.area ?? t('stay.city')}
          onPress={() => setIsChoosingCity(true)}
        />
        <ListRow
          icon={faCalendarDay}
          title={formatDate(startDate, 'weekdayLong')}
          subtitle={t('stay.startDate')}
          onPress={handleStartDatePress}
        />
        <ListRow
          icon={faCalendarCheck}
          title={formatDate(endDate, 'weekdayLong')}
          subtitle={isTooLong ? t('stay.tooLong') : t('stay.endDate')}
          subtitleColor={isTooLong ? 'danger' : 'textMuted'}
          onPress={handleEndDatePress}
        />
      </ListSection>
      <CitySheet
        isVisible={isChoosingCity}
        title={t('stay.noCity')}
        onSelect={setCity}
        onClose={() => setIsChoosingCity(false)}
      />
    </BottomSheet>
  );
};

export default StaySheet;

import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {UNAVAILABLE_APPEARANCES} from '../../components/calendar/unavailableAppearances';
import Notice from '../../components/ui/Notice';
import {
  useDeleteLocationMutation,
  useUnblockDayMutation,
  type CalendarPeriod,
  type Location,
} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import TravelCard from './TravelCard';

interface DayNoticesProps {
  day: CalendarPeriod;
  onChangePlace: (location: Location) => void;
}

const DayNotices: React.FC<DayNoticesProps> = ({day, onChangePlace}) => {
  const {t} = useTranslation(['calendar', 'week']);
  const {formatList} = useFormatters();
  const {showError} = useToast();
  const {brands} = useBrands();
  const {canApprove} = useWorkspace();
  const canWrite = useCanWrite();
  const [unblockDay, {isLoading: isUnblocking}] = useUnblockDayMutation();
  const [deleteLocation, {isLoading: isUndoing}] = useDeleteLocationMutation();

  const describeBrands = (brandIds: string[]): string => {
    const names = brands
      .filter(brand => brandIds.includes(brand.id))
      .map(brand => brand.name);
    return names.length === brands.length
      ? t('notPlanned')
      : t('notPlannedFor', {brands: formatList(names)});
  };

  return (
    <>
      {day.travelDays.map(travelDay => (
        <TravelCard
          key={travelDay.userId}
          travelDay={travelDay}
          onChangePlace={() => onChangePlace(travelDay.location)}
        />
      ))}
      {day.holidays.map(({name, brandIds}) => (
        <Notice
          key={name}
          tone="warning"
          icon={UNAVAILABLE_APPEARANCES.holiday.icon}
          title={name}
          message={describeBrands(brandIds)}
        />
      ))}
      {day.blockedDays.map(({id, reason, brandId}) => (
        <Notice
          key={id}
          tone="neutral"
          icon={UNAVAILABLE_APPEARANCES.blocked.icon}
          title={reason || t('week:unavailableDays.blocked')}
          message={brandId ? describeBrands([brandId]) : t('notPlanned')}
          action={
            canApprove
              ? {
                  label: t('blocking.unblock'),
                  isDisabled: !canWrite || isUnblocking,
                  onPress: () =>
                    unblockDay({blockedDayId: id}).unwrap().catch(showError),
                }
              : undefined
          }
        />
      ))}
      {day.rejections.map(({id, place}) => (
        <Notice
          key={id}
          tone="neutral"
          icon={faLocationDot}
          message={
            place
              ? t('travel.rejectedCity', {city: place.name})
              : t('travel.rejectedFlight')
          }
          action={{
            label: t('travel.restore'),
            isDisabled: !canWrite || isUndoing,
            onPress: () =>
              deleteLocation({locationId: id}).unwrap().catch(showError),
          }}
        />
      ))}
    </>
  );
};

export default DayNotices;

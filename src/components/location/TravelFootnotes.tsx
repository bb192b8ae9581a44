import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {getLocalDate} from '../../lib/helpers/dates';
import {useFormatters} from '../../lib/hooks/useFormatters';
import Footnote from '../ui/Footnote';
import {useTravelNotices} from './useTravelNotices';

interface TravelFootnotesProps {
  postId: string;
  timeZone: string;
}

const TravelFootnotes: React.FC<TravelFootnotesProps> = ({
  postId,
  timeZone,
}) => {
  const {t} = useTranslation('calendar');
  const {formatDate} = useFormatters();
  const {move, rejectedCityName} = useTravelNotices(postId);

  return (
    <>
      {move && (
        <Footnote icon={faArrowRight}>
          {t('notices.moved', {
            date: formatDate(getLocalDate(move.movedFrom, timeZone)),
          })}
        </Footnote>
      )}
      {rejectedCityName !== undefined && (
        <Footnote icon={faLocationDot} color="warning">
          {t('notices.namesCity', {city: rejectedCityName})}
        </Footnote>
      )}
    </>
  );
};

export default TravelFootnotes;

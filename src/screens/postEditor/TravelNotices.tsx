import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {UNAVAILABLE_APPEARANCES} from '../../components/calendar/unavailableAppearances';
import {useTravelNotices} from '../../components/location/useTravelNotices';
import Notice from '../../components/ui/Notice';
import {
  useDismissCityFlagsMutation,
  useRevertPostMoveMutation,
  type Post,
} from '../../lib/api/generatedApi';
import {getLocalDate} from '../../lib/helpers/dates';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';
import type {PostActions} from './usePostActions';

interface TravelNoticesProps {
  post: Post;
  actions: PostActions;
}

const TravelNotices: React.FC<TravelNoticesProps> = ({
  post: {id: postId, timezone},
  actions,
}) => {
  const {t} = useTranslation('calendar');
  const {formatDate} = useFormatters();
  const {showError} = useToast();
  const {move, rejectedCityName} = useTravelNotices(postId);
  const [revertPostMove] = useRevertPostMoveMutation();
  const [dismissCityFlags] = useDismissCityFlagsMutation();
  const moveKind = move?.isForTravel ? 'travel' : 'blocked';

  return (
    <>
      {move && (
        <Notice
          tone={move.isForTravel ? 'travel' : 'neutral'}
          icon={UNAVAILABLE_APPEARANCES[moveKind].icon}
          title={t('notices.moved', {
            date: formatDate(getLocalDate(move.movedFrom, timezone)),
          })}
          message={t(`notices.moveReasons.${moveKind}`)}
          action={{
            label: t('notices.postAnyway'),
            isDisabled: actions.isDisabled,
            onPress: () => actions.changePost(() => revertPostMove({postId})),
          }}
        />
      )}
      {rejectedCityName !== undefined && (
        <Notice
          tone="warning"
          icon={faLocationDot}
          title={t('notices.namesCity', {city: rejectedCityName})}
          message={t('notices.checkText')}
          action={{
            label: t('notices.keepText'),
            isDisabled: actions.isDisabled,
            onPress: () => dismissCityFlags({postId}).unwrap().catch(showError),
          }}
        />
      )}
    </>
  );
};

export default TravelNotices;

import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGetTikTokCreatorQuery} from '../../../lib/api/generatedApi';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import Checkbox from '../../ui/Checkbox';
import Notice from '../../ui/Notice';
import SelectField from '../../ui/SelectField';
import TikTokDisclosure from './TikTokDisclosure';
import type {NetworkOptionsProps} from './optionsProps';
import {useOptionError} from './useOptionError';

const PRIVACY_LEVELS = [
  'PUBLIC_TO_EVERYONE',
  'FOLLOWER_OF_CREATOR',
  'MUTUAL_FOLLOW_FRIENDS',
  'SELF_ONLY',
] as const;
const INTERACTIONS = [
  {option: 'allowComment', restriction: 'isCommentDisabled'},
  {option: 'allowDuet', restriction: 'isDuetDisabled'},
  {option: 'allowStitch', restriction: 'isStitchDisabled'},
] as const;

/** TikTok's content sharing guidelines prescribe these controls, and that none is preselected. */
const TikTokOptions: React.FC<NetworkOptionsProps> = ({
  channel,
  media,
  value,
  onChange,
  blockers,
  isDisabled = false,
}) => {
  const {t} = useTranslation(['media', 'common']);
  const getErrorMessage = useErrorMessage();
  const getError = useOptionError('tiktok', blockers);
  const {
    currentData: creator,
    error,
    refetch,
  } = useGetTikTokCreatorQuery(
    {channelId: channel.id},
    {
      skip: isDisabled || channel.status !== 'connected',
      refetchOnMountOrArgChange: true,
    },
  );
  const privacyOptions = PRIVACY_LEVELS.filter(
    level => creator?.privacyLevels.includes(level) ?? true,
  ).map(level => {
    const isExcluded = level === 'SELF_ONLY' && value.isBrandedContent;
    return {
      value: level,
      label: t(`tiktok.privacyLevels.${level}`),
      description: isExcluded ? t('tiktok.notForBrandedContent') : undefined,
      isDisabled: isExcluded,
    };
  });
  const isVideoTooLong =
    creator &&
    media.some(item => (item.durationSeconds ?? 0) > creator.maxVideoSeconds);

  return (
    <>
      {error && (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={{label: t('common:actions.retry'), onPress: refetch}}
        />
      )}
      {isVideoTooLong && (
        <Notice
          tone="warning"
          message={t('tiktok.videoTooLong', {seconds: creator.maxVideoSeconds})}
        />
      )}
      <SelectField
        label={t('tiktok.privacy')}
        error={getError('tiktok_privacy_required', 'tiktok_branded_private')}
        hint={creator && t('tiktok.postingAs', {name: creator.nickname})}
        options={privacyOptions}
        value={value.privacyLevel}
        isDisabled={isDisabled}
        onChange={privacyLevel => onChange({...value, privacyLevel})}
      />
      <View>
        {INTERACTIONS.map(({option, restriction}) => (
          <Checkbox
            key={option}
            label={t(`tiktok.${option}`)}
            description={
              creator?.[restriction] ? t('tiktok.disabledInAccount') : undefined
            }
            isChecked={Boolean(value[option]) && !creator?.[restriction]}
            isDisabled={isDisabled || creator?.[restriction]}
            onChange={isChecked => onChange({...value, [option]: isChecked})}
          />
        ))}
        <TikTokDisclosure
          error={getError('tiktok_disclosure_required')}
          value={value}
          isDisabled={isDisabled}
          onChange={onChange}
        />
      </View>
    </>
  );
};

export default TikTokOptions;

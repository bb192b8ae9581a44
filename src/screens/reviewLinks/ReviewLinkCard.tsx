import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useShareReviewLink} from '../../components/approval/useShareReviewLink';
import AppText from '../../components/ui/AppText';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import IconButton from '../../components/ui/IconButton';
import ProgressBar from '../../components/ui/ProgressBar';
import type {ReviewLink} from '../../lib/api/generatedApi';
import {getLocalDate} from '../../lib/helpers/dates';
import {useBrands} from '../../lib/hooks/useBrands';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useDevice} from '../../lib/hooks/useDevice';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';

interface ReviewLinkCardProps {
  link: ReviewLink;
  onRevoke: () => void;
}

const ReviewLinkCard: React.FC<ReviewLinkCardProps> = ({link, onRevoke}) => {
  const {t} = useTranslation(['approval', 'common']);
  const {clipboard} = useDevice();
  const {findBrand} = useBrands();
  const {formatDate, formatDateRange} = useFormatters();
  const {showToast} = useToast();
  const isOnline = useIsOnline();
  const shareReviewLink = useShareReviewLink();
  const {
    firstScheduledAt,
    lastScheduledAt,
    timezone,
    postCount,
    approvedCount,
  } = link;
  const progressLabel = t('links.progress', {approvedCount, postCount});
  const expiryDate = formatDate(getLocalDate(link.expiresAt, timezone), 'long');
  const dateRange =
    firstScheduledAt &&
    lastScheduledAt &&
    formatDateRange(
      getLocalDate(firstScheduledAt, timezone),
      getLocalDate(lastScheduledAt, timezone),
    );

  const handleCopy = () => {
    clipboard.copyText(link.url);
    showToast(t('links.copied'));
  };

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <Avatar name={link.brandName} color={findBrand(link.brandId)?.color} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{link.brandName}</AppText>
          <AppText variant="caption" color="textMuted">
            {[dateRange, link.creatorName].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <IconButton
          icon={faArrowUpFromBracket}
          variant="subtle"
          label={t('common:actions.share')}
          isDisabled={!isOnline}
          onPress={() => shareReviewLink(link)}
        />
      </View>
      <View className="gap-1.5">
        <ProgressBar
          progress={postCount > 0 ? approvedCount / postCount : 0}
          label={progressLabel}
          trackColor="surfaceMuted"
        />
        <AppText variant="caption" color="textMuted">
          {progressLabel} · {t('links.validUntil', {date: expiryDate})}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          variant="pill"
          icon={faCopy}
          label={t('links.copy')}
          isDisabled={!isOnline}
          onPress={handleCopy}
        />
        <Button
          variant="dangerLink"
          isCompact
          label={t('links.revoke')}
          isDisabled={!isOnline}
          onPress={onRevoke}
        />
      </View>
    </Card>
  );
};

export default ReviewLinkCard;

import React from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import ProgressBar from '../../components/ui/ProgressBar';
import {getLocalDate} from '../../lib/helpers/dates';
import {
  countTrialDaysLeft,
  isTrialEnding,
  TRIAL_DAY_COUNT,
  type PlanState,
} from '../../lib/helpers/trial';
import {useDevice} from '../../lib/hooks/useDevice';
import {useFormatters} from '../../lib/hooks/useFormatters';

const PLAN_TONES = {
  trial: 'primary',
  active: 'success',
  expired: 'warning',
} as const;

interface PlanStatusCardProps {
  planState: PlanState;
  paidUntil: string | null;
}

const PlanStatusCard: React.FC<PlanStatusCardProps> = ({
  planState,
  paidUntil,
}) => {
  const {t} = useTranslation('account');
  const {localization} = useDevice();
  const {formatDate} = useFormatters();
  const {plan, trialEndsAt} = planState;
  const dayCount = countTrialDaysLeft(planState);
  const tone = isTrialEnding(planState) ? 'warning' : PLAN_TONES[plan];

  const formatDay = (instant: string) =>
    formatDate(getLocalDate(instant, localization.getTimeZone()), 'full');

  const {title, message} = {
    trial: {
      title: t('plan.daysLeft', {count: dayCount}),
      message: t('plan.trialEnds', {date: formatDay(trialEndsAt)}),
    },
    active: {
      title: t('plan.activeTitle'),
      message: paidUntil && t('plan.paidUntil', {date: formatDay(paidUntil)}),
    },
    expired: {title: t('plan.expiredTitle'), message: t('plan.expiredMessage')},
  }[plan];

  return (
    <Card tone={tone} className="gap-2">
      <AppText variant="label" color={tone}>
        {t(`plan.status.${plan}`)}
      </AppText>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {plan === 'trial' && (
        <ProgressBar
          progress={dayCount / TRIAL_DAY_COUNT}
          color={tone}
          label={title}
        />
      )}
      {message ? <AppText variant="note">{message}</AppText> : null}
    </Card>
  );
};

export default PlanStatusCard;

import type {MyWorkspace} from '../api/generatedApi';
import {moment} from './moment';

export const TRIAL_DAY_COUNT = 14;
const WARNING_DAY_COUNT = 3;

export type PlanState = Pick<MyWorkspace, 'plan' | 'trialEndsAt'>;

/** Rounds up. The result is clamped, because the device's clock can differ from the server's. */
export const countTrialDaysLeft = ({trialEndsAt}: PlanState): number => {
  const dayCount = Math.ceil(
    moment.utc(trialEndsAt).diff(moment.utc(), 'days', true),
  );
  return Math.min(Math.max(dayCount, 1), TRIAL_DAY_COUNT);
};

export const isTrialEnding = (planState: PlanState): boolean =>
  planState.plan === 'trial' &&
  countTrialDaysLeft(planState) <= WARNING_DAY_COUNT;

import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import OfflineBanner from '../../components/layout/OfflineBanner';
import ReadOnlyBanner from '../../components/layout/ReadOnlyBanner';
import ScreenFrame from '../../components/layout/ScreenFrame';
import AppText from '../../components/ui/AppText';
import Button, {type ButtonProps} from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import ProgressBar from '../../components/ui/ProgressBar';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';

export interface StepNavigation {
  index: number;
  count: number;
  goBack: () => void;
  goForward: () => void;
  /** Undefined for a required step. */
  skipStep: (() => void) | undefined;
}

export interface OptionalStepProps {
  step: StepNavigation;
  brandId: string;
}

interface StepLayoutProps {
  step: StepNavigation;
  title: string;
  message: string;
  /** Overrides of the footer's Continue button. */
  action?: Partial<ButtonProps>;
  children: React.ReactNode;
}

const StepLayout: React.FC<StepLayoutProps> = ({
  step,
  title,
  message,
  action,
  children,
}) => {
  const {t} = useTranslation(['brands', 'common']);
  const navigation = useAppNavigation();

  const header = (
    <>
      <View className="min-h-14 flex-row items-center gap-3 px-4">
        {step.index > 0 && (
          <IconButton
            icon={faChevronLeft}
            label={t('common:actions.back')}
            onPress={step.goBack}
            className="-ml-3 -mr-2"
          />
        )}
        <View className="flex-1">
          <ProgressBar
            progress={(step.index + 1) / step.count}
            trackColor="border"
            label={t('onboarding.progress', {
              number: step.index + 1,
              total: step.count,
            })}
          />
        </View>
        {step.skipStep === undefined ? (
          <IconButton
            icon={faGear}
            label={t('common:navigation.settings')}
            onPress={() => navigation.navigate('Settings')}
            className="-mr-3"
          />
        ) : (
          <Button
            variant="link"
            isCompact
            label={t('onboarding.skip')}
            onPress={step.skipStep}
          />
        )}
      </View>
      <OfflineBanner />
      <ReadOnlyBanner />
    </>
  );

  return (
    <ScreenFrame
      header={header}
      footer={
        <Button
          label={t('common:actions.continue')}
          onPress={step.goForward}
          {...action}
        />
      }>
      <View className="gap-1.5 pb-1">
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </View>
      {children}
    </ScreenFrame>
  );
};

export default StepLayout;

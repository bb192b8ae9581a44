import {useIsFocused} from '@react-navigation/native';
import React, {useState} from 'react';
import {useNewBrand} from '../../components/brands/useNewBrand';
import {useAndroidBack} from '../../lib/hooks/useAndroidBack';
import {useBrands} from '../../lib/hooks/useBrands';
import type {StackRouteProps} from '../../types/navigation';
import BrandStep from './BrandStep';
import ChannelsStep from './ChannelsStep';
import ConnectionsStep from './ConnectionsStep';
import type {StepNavigation} from './StepLayout';
import VoiceStep from './VoiceStep';

const OPTIONAL_STEPS = [ChannelsStep, VoiceStep, ConnectionsStep];
const STEP_COUNT = OPTIONAL_STEPS.length + 1;

const OnboardingScreen: React.FC<StackRouteProps<'Onboarding'>> = ({
  navigation,
}) => {
  const {brands} = useBrands();
  const newBrand = useNewBrand();
  const [stepIndex, setStepIndex] = useState(0);

  const goBack = () => setStepIndex(stepIndex - 1);
  useAndroidBack(useIsFocused() && stepIndex > 0, goBack);

  const finishOnboarding = () => navigation.replace('Tabs');
  const goForward =
    stepIndex + 1 < STEP_COUNT
      ? () => setStepIndex(stepIndex + 1)
      : finishOnboarding;
  const step: StepNavigation = {
    index: stepIndex,
    count: STEP_COUNT,
    goBack,
    goForward,
    skipStep: goForward,
  };

  if (stepIndex === 0 || newBrand.brand === undefined) {
    // A teammate, or the user through Settings, can add a brand while this step is open.
    const hasOtherBrand = newBrand.brand === undefined && brands.length > 0;
    return (
      <BrandStep
        step={{...step, skipStep: hasOtherBrand ? finishOnboarding : undefined}}
        newBrand={newBrand}
      />
    );
  }
  const OptionalStep = OPTIONAL_STEPS[stepIndex - 1];
  return <OptionalStep step={step} brandId={newBrand.brand.id} />;
};

export default OnboardingScreen;

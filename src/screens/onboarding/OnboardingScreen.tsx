import {useFocusEffect} from '@react-navigation/native';
import React, {useCallback, useState} from 'react';
import {BackHandler} from 'react-native';
import {useNewBrand} from '../../components/brands/useNewBrand';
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
  const newBrand = useNewBrand();
  const [stepIndex, setStepIndex] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setStepIndex(Math.max(stepIndex - 1, 0));
          return stepIndex > 0;
        },
      );
      return () => subscription.remove();
    }, [stepIndex]),
  );

  const finishOnboarding = () => navigation.replace('Tabs');
  const step: StepNavigation = {
    index: stepIndex,
    count: STEP_COUNT,
    goBack: () => setStepIndex(stepIndex - 1),
    goForward:
      stepIndex + 1 < STEP_COUNT
        ? () => setStepIndex(stepIndex + 1)
        : finishOnboarding,
  };

  if (stepIndex === 0 || newBrand.brand === undefined) {
    return <BrandStep step={step} newBrand={newBrand} />;
  }
  const OptionalStep = OPTIONAL_STEPS[stepIndex - 1];
  return <OptionalStep step={step} brandId={newBrand.brand.id} />;
};

export default OnboardingScreen;

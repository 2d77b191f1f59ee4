import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AccountStep } from '@/components/account/AccountStep';
import { HealthStep } from '@/components/health/HealthStep';
import { TargetsStep } from '@/components/onboarding/TargetsStep';
import { UnitsStep } from '@/components/onboarding/UnitsStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useCompleteOnboarding } from '@/hooks/onboarding/useOnboarding';
import { useHardwareBack } from '@/hooks/useHardwareBack';

const STEPS = [WelcomeStep, UnitsStep, TargetsStep, AccountStep, HealthStep];

export default function OnboardingScreen(): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const completeOnboarding = useCompleteOnboarding();
  const isFocused = useIsFocused();
  const Step = STEPS[stepIndex] ?? WelcomeStep;

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  function showNextStep(): void {
    if (stepIndex === STEPS.length - 1) completeOnboarding();
    else setStepIndex(stepIndex + 1);
  }

  useHardwareBack(isFocused && stepIndex > 0, showPreviousStep);

  return (
    <>
      <Step
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={showPreviousStep}
        onContinue={showNextStep}
      />
      <DoubleTapGuard key={stepIndex} />
    </>
  );
}

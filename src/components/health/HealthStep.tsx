import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingStep, type StepProps } from '@/components/onboarding/OnboardingStep';
import { Button } from '@/components/ui/Button';

// SLOT
export function HealthStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      step={step}
      actions={<Button variant="plain" label={t('common.notNow')} onPress={step.onContinue} />}
    />
  );
}

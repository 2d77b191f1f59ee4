import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricRing } from '@/components/charts/MetricRing';
import { TargetInputs } from '@/components/settings/TargetInputs';
import { Button } from '@/components/ui/Button';
import { ScrollToFirstError } from '@/components/ui/ScrollToFirstError';
import { DiscardSheet } from '@/components/ui/sheets/DiscardSheet';
import { useSheets } from '@/context/sheets';
import { FIRST_EFFECTIVE_DATE } from '@/domain/targets';
import { useTargetsForm } from '@/hooks/settings/useTargetsForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { OnboardingStep, type StepProps } from './OnboardingStep';
import { StepHeading } from './StepHeading';

export function TargetsStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const form = useTargetsForm(FIRST_EFFECTIVE_DATE, step.onContinue);

  function confirmBack(): void {
    openSheet(<DiscardSheet onDiscard={step.onBack} />);
  }

  useHardwareBack(form.hasChanges, confirmBack);

  return (
    <OnboardingStep
      step={form.hasChanges ? { ...step, onBack: confirmBack } : step}
      actions={<Button label={t('common.continue')} onPress={form.submit} />}
    >
      <StepHeading title={t('onboarding.targetsTitle')} message={t('onboarding.targetsMessage')}>
        <MetricRing metric="calories" progress={0.7} size={68} />
        <MetricRing metric="protein" progress={0.85} size={68} />
        <MetricRing metric="water" progress={0.6} size={68} />
        <MetricRing metric="steps" progress={0.8} size={68} />
      </StepHeading>
      <TargetInputs form={form} />
      <ScrollToFirstError form={form} />
    </OnboardingStep>
  );
}

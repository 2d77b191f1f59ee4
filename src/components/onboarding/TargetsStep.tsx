import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetInputs } from '@/components/settings/TargetInputs';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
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
      <StepHeading title={t('onboarding.targetsTitle')} message={t('onboarding.targetsMessage')} />
      <Card>
        <TargetInputs form={form} />
      </Card>
    </OnboardingStep>
  );
}

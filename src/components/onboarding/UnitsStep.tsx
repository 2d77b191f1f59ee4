import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitsCard } from '@/components/settings/UnitsCard';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { METRIC_STYLES } from '@/constants/metrics';
import { useUpdateProfile } from '@/hooks/settings/useProfile';

import { OnboardingStep, type StepProps } from './OnboardingStep';
import { StepHeading } from './StepHeading';

export function UnitsStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();

  function confirmProfile(): void {
    // Stores the defaults too, so that a later change of region does not change the currency.
    if (updateProfile({})) step.onContinue();
  }

  return (
    <OnboardingStep
      step={step}
      actions={<Button label={t('common.continue')} onPress={confirmProfile} />}
    >
      <StepHeading title={t('settings.units')} message={t('onboarding.unitsMessage')}>
        <IconBadge {...METRIC_STYLES.weight} size={68} />
        <IconBadge {...METRIC_STYLES.water} size={68} />
        <IconBadge icon="wallet" color="calories" size={68} />
      </StepHeading>
      <UnitsCard />
    </OnboardingStep>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingStep, type StepProps } from '@/components/onboarding/OnboardingStep';
import { StepHeading } from '@/components/onboarding/StepHeading';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { useAccount } from '@/hooks/account/useAccount';

import { AccountIntro } from './AccountIntro';
import { SettingsChoiceCard } from './SettingsChoiceCard';
import { SignInButtons } from './SignInButtons';
import { SyncStatusCard } from './SyncStatusCard';

export function AccountStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();

  if (account) {
    return (
      <OnboardingStep
        step={step}
        actions={<Button label={t('common.continue')} onPress={step.onContinue} />}
      >
        <StepHeading
          title={t('account.intro.signedInTitle')}
          message={t('account.intro.signedInMessage')}
        >
          <IconBadge icon="person" color="calories" size={84} />
        </StepHeading>
        <SettingsChoiceCard />
        <SyncStatusCard email={account.email} />
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      step={step}
      actions={
        <>
          <SignInButtons />
          <Button variant="plain" label={t('common.notNow')} onPress={step.onContinue} />
        </>
      }
    >
      <AccountIntro />
    </OnboardingStep>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { Button } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function WelcomeStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <OnboardingStep
      step={step}
      actions={
        <>
          <Button label={t('common.continue')} onPress={step.onContinue} />
          <Text variant="detail" color="muted" className="text-center">
            {t('onboarding.disclaimer')}
          </Text>
        </>
      }
    >
      <View className={`grow items-center justify-center pt-3 ${isCompact ? 'gap-2' : 'gap-5'}`}>
        <Mark size={isCompact ? 72 : 136} />
        <View className="items-center gap-1">
          <Text variant={isCompact ? 'title' : 'display'} role="heading">
            Rundum
          </Text>
          <Text color="muted" className="text-center">
            {t('onboarding.tagline')}
          </Text>
        </View>
      </View>
      <AppearanceSettings />
    </OnboardingStep>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OnboardingStep, type StepProps } from '@/components/onboarding/OnboardingStep';
import { StepHeading } from '@/components/onboarding/StepHeading';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { METRIC_STYLES } from '@/constants/metrics';
import { useConnectionValue } from '@/context/health';
import { HEALTH_TYPES } from '@/domain/health/samples';
import { useAutomaticHealthRefresh } from '@/hooks/health/useAutomaticHealthRefresh';
import { getHealthMetric } from '@/hooks/health/useHealthSeries';
import { useHealthPlatformName } from '@/hooks/health/useHealthStatus';

import { ConnectButton, InstallButton } from './connection/ConnectionButtons';

function HealthMetricGrid(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding="none" className="flex-row flex-wrap gap-y-5 px-1 py-5">
      {HEALTH_TYPES.map(getHealthMetric).map((metric) => (
        <View key={metric} className="w-[33.3%] items-center gap-2">
          <IconBadge {...METRIC_STYLES[metric]} size={52} />
          <Text variant="detail" weight="medium" className="text-center">
            {t(`metrics.names.${metric}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function HealthStep(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const platform = useHealthPlatformName();
  const availability = useConnectionValue('availability');
  // Checks the availability, also on return from the Play Store.
  useAutomaticHealthRefresh();
  return (
    <OnboardingStep
      step={step}
      actions={
        availability === 'unsupported' ? (
          <Button label={t('common.continue')} onPress={step.onContinue} />
        ) : (
          <>
            {availability === 'available' ? (
              <ConnectButton onConnected={step.onContinue} />
            ) : (
              <InstallButton />
            )}
            <Button variant="plain" label={t('common.notNow')} onPress={step.onContinue} />
          </>
        )
      }
    >
      <StepHeading title={t('health.step.title')} message={t('health.step.message', { platform })}>
        <IconBadge icon="heart" color="training" size={64} />
      </StepHeading>
      {availability !== 'available' && (
        <Notice tone="warning" message={t(`health.status.${availability}.message`, { platform })} />
      )}
      <HealthMetricGrid />
      <Notice icon="lock-closed" message={t('health.step.privacy')} />
    </OnboardingStep>
  );
}

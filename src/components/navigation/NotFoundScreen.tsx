import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { useIsOnboardingComplete } from '@/hooks/onboarding/useOnboarding';

/** For an unknown route, and for a route whose parameter names nothing. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const homePath = useIsOnboardingComplete() ? '/' : '/onboarding';
  return (
    <ErrorScreen
      icon="compass"
      title={t('errors.notFoundTitle')}
      message={t('errors.notFoundMessage')}
      actionLabel={t('errors.notFoundAction')}
      onAction={() => router.dismissTo(homePath)}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/context/services';
import type { NotificationPermission } from '@/services/notifier';

interface Props {
  permission: NotificationPermission | null;
  onRequest: () => void;
}

/** Explains why enabled reminders do not appear, and offers the way to allow them. */
export function PermissionNotice({ permission, onRequest }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  if (permission === null || permission === 'granted') return null;

  const canPrompt = permission === 'undetermined';
  return (
    <Notice tone="warning" icon="notifications-off" message={t('reminders.notPermitted')}>
      <PillButton
        variant="plain"
        label={t(canPrompt ? 'reminders.allow' : 'common.openSettings')}
        onPress={canPrompt ? onRequest : systemUi.openSettings}
      />
    </Notice>
  );
}

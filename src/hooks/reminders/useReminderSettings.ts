import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import type { ReminderPreferences } from '@/domain/reminders';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useDeviceValue } from '@/hooks/useStoreQuery';
import { useStoreWrite } from '@/hooks/useStoreWrite';
import type { NotificationPermission } from '@/services/notifier';
import { reminderPreferences } from '@/storage/reminders/reminders';

interface ReminderSettingsState {
  preferences: ReminderPreferences;
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  savePreferences: (changes: Partial<ReminderPreferences>) => void;
  /** Asks for the permission first, so that the write schedules the notifications. */
  registerAndSave: (changes?: Partial<ReminderPreferences>) => void;
}

export function useReminderSettings(): ReminderSettingsState {
  const { t } = useTranslation();
  const { notifier, crashReporter } = useServices();
  const preferences = useDeviceValue(reminderPreferences);
  const writeStore = useStoreWrite();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const refreshPermission = useCallback(() => {
    notifier.getPermission().then(setPermission, crashReporter.reportError);
  }, [notifier, crashReporter]);
  useEffect(refreshPermission, [refreshPermission]);
  useForegroundEffect(refreshPermission);

  function savePreferences(changes?: Partial<ReminderPreferences>): void {
    writeStore((store) =>
      reminderPreferences.setValue(store, { ...reminderPreferences.getValue(store), ...changes }),
    );
  }

  return {
    preferences,
    permission,
    savePreferences,
    registerAndSave: (changes) =>
      void notifier
        .registerDevice(t('reminders.title'))
        .then(setPermission, crashReporter.reportError)
        .then(() => savePreferences(changes)),
  };
}

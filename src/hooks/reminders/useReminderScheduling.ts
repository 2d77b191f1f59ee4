import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { useStore } from '@/context/store';
import { formatReminder } from '@/domain/format/reminders';
import { diffNotifications, type LocalNotification } from '@/domain/reminders';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useFormatter } from '@/hooks/useFormatter';
import type { AppServices } from '@/services/appServices';
import { listReminders, REMINDER_TABLES } from '@/storage/reminders/reminders';
import { subscribeToTables } from '@/storage/store';

async function updateNotifications(
  { notifier, clock, crashReporter }: AppServices,
  notifications: readonly LocalNotification[],
): Promise<void> {
  const isPermitted = (await notifier.getPermission()) === 'granted';
  const { obsoleteIds, missingNotifications } = diffNotifications(
    await notifier.listPending(),
    isPermitted ? notifications : [],
    clock.getTime(),
  );
  for (const id of obsoleteIds) await notifier.cancel(id);
  for (const notification of missingNotifications) {
    // iOS rejects a time that has passed meanwhile, which must not block the later ones.
    await notifier.schedule(notification).catch(crashReporter.reportError);
  }
}

/**
 * Derives the pending notifications from the database after every relevant write, whether this
 * phone or a sync made it, and when the date, language or foreground state changes.
 */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const services = useServices();
  const store = useStore();
  // The formatter changes with the date and the language.
  const formatter = useFormatter();
  const lastUpdate = useRef(Promise.resolve());

  const enqueueUpdate = useCallback(() => {
    lastUpdate.current = lastUpdate.current
      .then(() => listReminders(store).map((reminder) => formatReminder(reminder, formatter, t)))
      .then((notifications) => updateNotifications(services, notifications))
      .catch(services.crashReporter.reportError);
  }, [services, store, formatter, t]);

  // Unlike a query, a subscription also sees the erasure of all data, which unmounts this hook.
  useEffect(() => {
    enqueueUpdate();
    return subscribeToTables(store, REMINDER_TABLES, enqueueUpdate);
  }, [store, enqueueUpdate]);
  useForegroundEffect(enqueueUpdate);
}

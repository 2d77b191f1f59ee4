import type { LocalNotification } from '@/domain/reminders';

/** "undetermined" while the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. Nothing leaves the phone, and no push token is requested. */
export interface Notifier {
  /** Creates Android's notification channel under `channelName` and asks for the permission. */
  registerDevice: (channelName: string) => Promise<NotificationPermission>;
  getPermission: () => Promise<NotificationPermission>;
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Scheduled and not yet delivered, including those from earlier launches. */
  listPending: () => Promise<LocalNotification[]>;
}

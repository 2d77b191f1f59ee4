import type { LocalNotification } from '@/domain/reminders';
import type { NotificationPermission, Notifier } from '@/services/notifier';

import type { FakeDevice } from './FakeDevice';
import { createFakeState, createPersistentFakeState, type FakeState } from './FakeState';

type PromptAnswer = Exclude<NotificationPermission, 'undetermined'>;

export interface FakeNotifier extends Notifier {
  permission: FakeState<NotificationPermission>;
  /** The answer to the prompt that `registerDevice` shows while `permission` is undetermined. */
  promptAnswer: FakeState<PromptAnswer>;
  /** Earliest first. */
  pending: FakeState<LocalNotification[]>;
  /** Oldest first, such as "registerDevice" or "cancel habits/2027-01-22". */
  calls: FakeState<string[]>;
}

export function createFakeNotifier(device: FakeDevice): FakeNotifier {
  const permission = createPersistentFakeState<NotificationPermission>(
    device,
    'notificationPermission',
    'undetermined',
  );
  const pending = createPersistentFakeState<LocalNotification[]>(device, 'notifications', []);
  const promptAnswer = createFakeState<PromptAnswer>('granted');
  const calls = createFakeState<string[]>([]);

  const recordCall = (call: string): void => calls.setValue([...calls.getValue(), call]);
  const listPendingExcept = (id: string): LocalNotification[] =>
    pending.getValue().filter((notification) => notification.id !== id);

  return {
    permission,
    promptAnswer,
    pending,
    calls,
    registerDevice: () => {
      recordCall('registerDevice');
      if (permission.getValue() === 'undetermined') permission.setValue(promptAnswer.getValue());
      return Promise.resolve(permission.getValue());
    },
    getPermission: () => Promise.resolve(permission.getValue()),
    schedule: (notification) => {
      recordCall(`schedule ${notification.id}`);
      const notifications = [...listPendingExcept(notification.id), notification];
      pending.setValue(notifications.sort((a, b) => a.time - b.time));
      return Promise.resolve();
    },
    cancel: (id) => {
      recordCall(`cancel ${id}`);
      pending.setValue(listPendingExcept(id));
      return Promise.resolve();
    },
    listPending: () => Promise.resolve(pending.getValue()),
  };
}

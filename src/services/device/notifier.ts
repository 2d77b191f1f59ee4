import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification } from '@/domain/reminders';
import type { NotificationPermission, Notifier } from '@/services/notifier';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** On Android, `granted` ignores the app's notification switch, which no prompt can turn on. */
export function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function toRequestInput({
  id,
  time,
  title,
  body,
}: LocalNotification): Notifications.NotificationRequestInput {
  return {
    identifier: id,
    // iOS reports a date trigger as a relative interval, so `data` carries the instant.
    content: { title, body, sound: true, data: { time } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: CHANNEL_ID,
    },
  };
}

export function toLocalNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): LocalNotification {
  return {
    id: identifier,
    time: Number(content.data?.time),
    title: content.title ?? '',
    body: content.body ?? '',
  };
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  return {
    registerDevice: async (channelName) => {
      // Android 13 shows its permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    schedule: async (notification) => {
      await Notifications.scheduleNotificationAsync(toRequestInput(notification));
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toLocalNotification),
  };
}

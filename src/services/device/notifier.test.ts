import { PermissionStatus, type NotificationRequest } from 'expo-notifications';

import { toLocalNotification, toPermission, toRequestInput } from './notifier';

// jest-expo presents itself as Expo Go, where importing the library logs a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const NOTIFICATION = { id: 'plan/1', time: 1_800_624_600_000, title: 'Dentist', body: '14:30' };

it.each([
  [PermissionStatus.GRANTED, true, true, 'granted'],
  [PermissionStatus.UNDETERMINED, false, true, 'undetermined'],
  [PermissionStatus.DENIED, false, true, 'undetermined'],
  [PermissionStatus.DENIED, false, false, 'denied'],
  [PermissionStatus.DENIED, true, true, 'denied'],
])('maps status %s, granted %s, canAskAgain %s to %s', (status, granted, canAskAgain, expected) => {
  expect(toPermission({ status, granted, canAskAgain, expires: 'never' })).toBe(expected);
});

it('requests a date trigger on the reminders channel', () => {
  expect(toRequestInput(NOTIFICATION)).toEqual({
    identifier: 'plan/1',
    content: { title: 'Dentist', body: '14:30', sound: true, data: { time: 1_800_624_600_000 } },
    trigger: { type: 'date', date: 1_800_624_600_000, channelId: 'reminders' },
  });
});

it("reads a pending notification's time from its data", () => {
  const request: NotificationRequest = {
    identifier: 'plan/1',
    trigger: { type: 'unknown' },
    content: {
      title: 'Dentist',
      subtitle: null,
      body: '14:30',
      data: { time: 1_800_624_600_000 },
      categoryIdentifier: null,
      sound: 'default',
    },
  };

  expect(toLocalNotification(request)).toEqual(NOTIFICATION);
});

import { PermissionStatus } from 'expo-camera';

import { toCameraPermission } from './camera';

it.each([
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.DENIED, true, 'denied'],
  [PermissionStatus.DENIED, false, 'blocked'],
])('maps status %s with canAskAgain %p to %s', (status, canAskAgain, expected) => {
  const granted = status === PermissionStatus.GRANTED;

  expect(toCameraPermission({ status, canAskAgain, granted, expires: 'never' })).toBe(expected);
});

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui/Notice';

/** The failure of a request that the user is waiting for, so a screen reader announces it. */
export function FailureNotice({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Notice tone="error" message={message} />;
}

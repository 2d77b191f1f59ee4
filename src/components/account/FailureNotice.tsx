import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The failure of a request that the user is waiting for, so a screen reader announces it. */
export function FailureNotice({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <Notice tone="error" message={message} />;
}

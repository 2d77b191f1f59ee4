import type { Unsubscribe } from '@/domain/emitter';

/** Carries JSON messages between the phone and the watch. */
export interface WatchTransport {
  isWatchAppInstalled: () => boolean;
  /** The watch's messages that have not been removed, also from before JavaScript started. */
  listMessages: () => string[];
  removeMessage: (json: string) => void;
  /** Replaces any earlier message that the watch has not received yet. */
  sendMessage: (json: string) => void;
  /** Calls `listener` when a message has arrived or `isWatchAppInstalled` may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

import { createEmitter } from '@/domain/emitter';
import type { EntryContent } from '@/domain/watch/messages';
import type { Clock } from '@/services/clock';
import type { WatchTransport } from '@/services/watchTransport';

import type { FakeDevice } from './FakeDevice';
import { createPersistentFakeState, type FakeState } from './FakeState';
import { createFakeWatch, type FakeWatch } from './FakeWatch';

export interface FakeWatchTransport extends WatchTransport {
  watch: FakeWatch;
  isInRange: FakeState<boolean>;
  /** The phone's last message. The watch gets it as soon as it is in range. */
  lastPhoneMessage: FakeState<string | null>;
  /** Stores a message from the watch, as the native module does. */
  receiveMessage: (json: string) => void;
  /** Adds an entry on the watch, which sends it if the phone is in range. */
  logOnWatch: (content: EntryContent) => void;
}

export function createFakeWatchTransport(device: FakeDevice, clock: Clock): FakeWatchTransport {
  const watch = createFakeWatch(device, clock);
  const isInRange = createPersistentFakeState(device, 'isWatchInRange', true);
  const inbox = createPersistentFakeState<string[]>(device, 'watchInbox', []);
  const lastPhoneMessage = createPersistentFakeState<string | null>(device, 'phoneMessage', null);
  const arrivals = createEmitter();

  function receiveMessage(json: string): void {
    inbox.setValue([...new Set([...inbox.getValue(), json])]);
    arrivals.emit();
  }

  /** The real watch sends both immediately and in the background, so each message arrives twice. */
  function deliverToPhone(): void {
    if (!isInRange.getValue()) return;
    const json = watch.createMessage();
    receiveMessage(json);
    receiveMessage(json);
  }

  function deliverToWatch(): void {
    const json = lastPhoneMessage.getValue();
    if (json && isInRange.getValue()) watch.applyMessage(json);
  }

  lastPhoneMessage.subscribe(deliverToWatch);
  isInRange.subscribe(deliverToWatch);
  isInRange.subscribe(deliverToPhone);

  return {
    isWatchAppInstalled: () => true,
    listMessages: inbox.getValue,
    removeMessage: (json) => inbox.setValue(inbox.getValue().filter((other) => other !== json)),
    sendMessage: lastPhoneMessage.setValue,
    subscribe: arrivals.subscribe,
    watch,
    isInRange,
    lastPhoneMessage,
    receiveMessage,
    logOnWatch: (content) => {
      watch.addEntry(content);
      deliverToPhone();
    },
  };
}

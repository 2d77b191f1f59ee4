import type { Unsubscribe } from '@/domain/emitter';
import type { AppServices } from '@/services/appServices';
import type { HealthStores } from '@/storage/health/samples';

import { applyWatchMessage } from './applyWatchMessage';
import { createPhoneMessage, type Localization } from './createPhoneMessage';

/** Lets the screen show a write first, and turns a burst of writes into one message. */
const SEND_DELAY_MS = 200;

type Services = Pick<AppServices, 'watchTransport' | 'clock' | 'appState' | 'crashReporter'>;

/** Applies the watch's entries and keeps its summary current, until it is disconnected. */
export function connectWatch(
  { watchTransport: transport, clock, appState, crashReporter }: Services,
  stores: HealthStores,
  localization: Localization,
): Unsubscribe {
  let lastSentJson: string | null = null;
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  function applyPendingMessages(): void {
    try {
      for (const json of transport.listMessages()) {
        applyWatchMessage(stores.store, json);
        transport.removeMessage(json);
      }
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  function sendChanges(): void {
    clearTimeout(sendTimer);
    if (!transport.isWatchAppInstalled()) return;
    try {
      const json = JSON.stringify(createPhoneMessage(stores, localization));
      if (json !== lastSentJson) transport.sendMessage(json);
      lastSentJson = json;
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  function scheduleSend(): void {
    clearTimeout(sendTimer);
    sendTimer = setTimeout(sendChanges, SEND_DELAY_MS);
  }

  function exchangeMessages(): void {
    applyPendingMessages();
    sendChanges();
  }

  /** Sends even if nothing has changed, because the watch may have missed the last message. */
  function answerWatch(): void {
    lastSentJson = null;
    exchangeMessages();
  }

  const subscriptions = [
    transport.subscribe(answerWatch),
    stores.store.subscribe(scheduleSend),
    stores.cache?.subscribe(scheduleSend),
    // These start a new day's summary and retry after a failure.
    clock.subscribe(exchangeMessages),
    appState.subscribe(exchangeMessages),
  ];
  exchangeMessages();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe?.());
    // Erasing all data disconnects at once, and the watch must still learn of it.
    sendChanges();
  };
}

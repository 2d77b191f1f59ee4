import type { Unsubscribe } from '@/domain/emitter';

import type { components } from './schema.generated';

type Schemas = components['schemas'];

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface SyncEventOptions {
  apiUrl: string;
  loadToken: () => Promise<string>;
  /** Called with the account's cursor after connecting, and after each push. */
  onCursor: (cursor: number) => void;
  /** Not called after unsubscribing. */
  onClose: (reason: { isUnauthorized: boolean }) => void;
}

export function subscribeSyncEvents(options: SyncEventOptions): Unsubscribe {
  const socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/sync/events`);

  async function sendToken(): Promise<void> {
    const message: Schemas['SyncEventsAuthentication'] = { token: await options.loadToken() };
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  socket.onopen = () => void sendToken().catch(() => socket.close());
  socket.onmessage = ({ data }: MessageEvent<string>) =>
    options.onCursor((JSON.parse(data) as Schemas['SyncEvent']).cursor);
  socket.onclose = ({ code }) =>
    options.onClose({ isUnauthorized: code === UNAUTHORIZED_CLOSE_CODE });

  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}

import { startLiveUpdates } from './liveUpdates';
import { saveToken } from './token';
import { createTestStore } from '../../__tests__/support/createTestStore';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryDevice } from '../../dev/fakes/FakeDevice';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  static OPEN = 1;
  readyState = FakeWebSocket.OPEN;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

async function startUpdates() {
  const services = createFakeServices(await createMemoryDevice({ apiUrl: 'https://rundum.test' }));
  const dependencies = { ...services, store: (await createTestStore()).store };
  await saveToken(dependencies, 'secret');
  const runner = { runSync: jest.fn(), receiveServerCursor: jest.fn() };
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  jest.useFakeTimers();
  return { ...services, runner, stopUpdates: startLiveUpdates(dependencies, runner) };
}

afterEach(() => jest.useRealTimers());

it('sends the token as the first message and not in the address', async () => {
  await startUpdates();

  sockets[0]!.onopen?.();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[0]!.url).toBe('wss://rundum.test/sync/events');
  expect(sockets[0]!.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

it('passes an announced cursor on', async () => {
  const { runner } = await startUpdates();

  sockets[0]!.onmessage?.({ data: '{"cursor":42}' });

  expect(runner.receiveServerCursor.mock.calls).toEqual([[42]]);
});

it('reconnects with backoff', async () => {
  await startUpdates();
  sockets[0]!.onclose?.({ code: 1006 });
  jest.advanceTimersByTime(2000);

  sockets[1]!.onclose?.({ code: 1006 });

  jest.advanceTimersByTime(3999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

it('requests a sync when the server refuses the token', async () => {
  const { runner } = await startUpdates();

  sockets[0]!.onclose?.({ code: 4401 });

  expect(runner.runSync).toHaveBeenCalledTimes(1);
});

it('disconnects in the background and reconnects on foreground', async () => {
  const { appState } = await startUpdates();

  appState.setStatus('background');
  appState.setStatus('active');

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

it('does not reconnect after it is stopped', async () => {
  const { stopUpdates } = await startUpdates();
  sockets[0]!.onclose?.({ code: 1006 });

  stopUpdates();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

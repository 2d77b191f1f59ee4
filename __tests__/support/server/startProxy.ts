import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface RecordedRequest {
  path: string;
  url: string;
  body: string;
}

/** Stands between one phone and the server, and records what the phone really sends. */
export async function startProxy(serverUrl: string) {
  const requests: RecordedRequest[] = [];
  const listeners = new Map<string, () => unknown>();

  const server = createServer(async (request, response) => {
    const { method, headers, url = '' } = request;
    const path = url.split('?')[0]!;
    const body = await text(request);
    requests.push({ path, url, body });
    const listener = listeners.get(path);
    listeners.delete(path);
    await listener?.();
    sendRequest(serverUrl, { method, headers, path: url }, (serverResponse) => {
      serverResponse.pipe(response.writeHead(serverResponse.statusCode!, serverResponse.headers));
    })
      .on('error', () => response.destroy())
      .end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    /** Holds the next request to `path` back until `listener` has finished. */
    onNextRequest: (path: string, listener: () => unknown) => void listeners.set(path, listener),
    stopProxy: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

export interface DevServer {
  apiUrl: string;
  stopServer: () => Promise<void>;
}

/** Builds server/dev and runs it on a free loopback port and a temporary database. */
export async function startDevServer(): Promise<DevServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'rundum-'));
  const binaryPath = path.join(outputDirectory, 'dev-server');
  // `go run` would not pass a termination signal on to the server.
  await promisify(execFile)('go', ['build', '-o', binaryPath, './dev'], {
    cwd: path.join(__dirname, '../../server'),
  });
  const server = spawn(binaryPath, ['-temporary-database'], {
    env: { ...process.env, LISTEN_ADDRESS: '127.0.0.1:0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');

  async function stopServer(): Promise<void> {
    server.kill();
    await exit;
    await rm(outputDirectory, { recursive: true });
  }

  let output = '';
  for await (const line of createInterface(server.stdout)) {
    const apiUrl = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (apiUrl) return { apiUrl, stopServer };
    output += line;
  }
  await stopServer();
  throw new Error(`the dev server exited before it listened: ${output}`);
}

import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { redisUrl } from './prerequisites';

export type DevServerOptions = {
  databaseUrl: string;
  dropsDatabaseOnExit: boolean;
  host: string;
  port: number;
  publicUrl: string;
  mediaDirectory: string;
  logPath: string;
};

const binaryPath = path.resolve('.cache/tercet-dev');
const readinessPollMs = 100;

async function waitUntilReady(server: ChildProcess, options: DevServerOptions): Promise<void> {
  while (server.exitCode === null && server.signalCode === null) {
    await delay(readinessPollMs);
    const response = await fetch(`http://127.0.0.1:${options.port}/readyz`).catch(() => null);
    if (response?.ok) return;
  }
  throw new Error(`The server exited during start-up. Its log is ${options.logPath}.`);
}

/** Builds and starts the server's dev entry, and resolves once it accepts requests. */
export async function startDevServer(options: DevServerOptions): Promise<ChildProcess> {
  execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, './dev'], { stdio: 'inherit' });
  const logDescriptor = openSync(options.logPath, 'w');
  const server = spawn(binaryPath, options.dropsDatabaseOnExit ? ['-drop-database'] : [], {
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      REDIS_URL: redisUrl,
      LISTEN_ADDRESS: `${options.host}:${options.port}`,
      PUBLIC_URL: options.publicUrl,
      MEDIA_DIRECTORY: path.resolve(options.mediaDirectory),
    },
  });
  await waitUntilReady(server, options);
  return server;
}

/** Sends SIGTERM to `child` and resolves once it has exited. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, 'exit');
}

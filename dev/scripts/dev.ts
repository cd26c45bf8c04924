import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import getPort from 'get-port';

import { demoPassword, demoPeople } from '../demo/people';
import { seedDemoOnce } from '../demo/seedDemo';
import { startDevServer } from './devServer';
import { checkServerPrerequisites, databaseUrl } from './prerequisites';

const serverPort = 8080;
const phonePort = 8081;
const previewPort = 8082;
const expoCli = require.resolve('expo/bin/cli');
const children: ChildProcess[] = [];

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

async function requireFreePort(port: number): Promise<void> {
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Stop the program that listens on it.`);
  }
}

function startPreview(): ChildProcess {
  const logDescriptor = openSync('.data/preview.log', 'w');
  return spawn(process.execPath, [expoCli, 'start', '--web', '--port', String(previewPort)], {
    cwd: 'dev/preview',
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: { ...process.env, BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

function startPhoneBundler(): ChildProcess {
  const expoArguments = ['start', 'dev', '--dev-client', '--port', String(phonePort)];
  return spawn(process.execPath, [expoCli, ...expoArguments], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  });
}

function printSummary(publicUrl: string): void {
  const emails = Object.values(demoPeople).map((person) => person.email);
  console.log(`
Tercet is running. Ctrl-C stops everything.

  Browser preview   http://localhost:${previewPort}
  Phone             scan Expo's code below with a development build
  API               ${publicUrl}/api/v1 (log: .data/server.log)
  Mail sink         http://localhost:${serverPort}/dev/mail
  Fake providers    http://localhost:${serverPort}/dev/providers
  Test logins       ${emails.join(', ')}
  Password          ${demoPassword}
`);
}

async function runDevelopmentStack(): Promise<void> {
  await checkServerPrerequisites();
  for (const port of [serverPort, phonePort, previewPort]) await requireFreePort(port);
  mkdirSync('.data', { recursive: true });

  const publicUrl = `http://${getLanAddress()}:${serverPort}`;
  console.log('Building and starting the server…');
  const server = await startDevServer({
    databaseUrl,
    dropsDatabaseOnExit: false,
    host: '',
    port: serverPort,
    publicUrl,
    mediaDirectory: '.data/media',
    logPath: '.data/server.log',
  });
  children.push(server);
  await seedDemoOnce(`http://127.0.0.1:${serverPort}`);

  printSummary(publicUrl);
  children.push(startPreview(), startPhoneBundler());
  const [exitCode] = await Promise.race(children.map((child) => once(child, 'exit')));
  if (exitCode) throw new Error(`A process exited with code ${exitCode}. See the logs in .data/.`);
}

process.on('exit', () => children.forEach((child) => child.kill()));
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

runDevelopmentStack().then(
  () => process.exit(),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);

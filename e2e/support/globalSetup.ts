import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import serveFiles from 'serve-handler';

import { startDevServer, stopProcess } from '../../dev/scripts/devServer';
import { checkServerPrerequisites, databaseUrl } from '../../dev/scripts/prerequisites';

const previewDirectory = path.resolve('dev/preview/dist');

function exportPreview() {
  const expoCli = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev/preview',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

async function servePreview() {
  const port = await getPort();
  const rewrites = [{ source: '**', destination: '/index.html' }];
  const fileServer = createServer((request, response) =>
    serveFiles(request, response, { public: previewDirectory, rewrites }),
  ).listen(port, '127.0.0.1');
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
  return fileServer;
}

async function startServer(mediaDirectory: string) {
  const port = await getPort();
  const temporaryDatabaseUrl = new URL(databaseUrl);
  temporaryDatabaseUrl.pathname = `tercet_e2e_${Date.now()}_${port}`;
  process.env.SERVER_URL = `http://127.0.0.1:${port}`;
  return startDevServer({
    databaseUrl: temporaryDatabaseUrl.href,
    dropsDatabaseOnExit: true,
    host: '127.0.0.1',
    port,
    publicUrl: process.env.SERVER_URL,
    mediaDirectory,
    logPath: '.cache/e2e-server.log',
  });
}

/** Starts the server on a temporary database and serves the preview. Returns the teardown. */
export default async function setUpStack() {
  await checkServerPrerequisites();
  mkdirSync('.cache', { recursive: true });
  if (!process.env.REUSE_PREVIEW) exportPreview();
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'tercet-media-'));
  const server = await startServer(mediaDirectory);
  const fileServer = await servePreview();

  return async () => {
    fileServer.close();
    await stopProcess(server);
    rmSync(mediaDirectory, { recursive: true });
  };
}

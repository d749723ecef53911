import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect } from '@playwright/test';
import sirv from 'sirv';

const START_TIMEOUT_MS = 180_000;

/** Serves `handleRequest` on a free loopback port. */
export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  const stop = async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  };
  return { port, url: `http://127.0.0.1:${port}`, stop };
}

export function startPreviewServer() {
  return startHttpServer(sirv('dev/dist', { single: true, ignores: false }));
}

/** Starts the real server with stand-ins, on a temporary database. */
export async function startApiServer({ empty = false, env = {} } = {}) {
  const { port, url, stop: releasePort } = await startHttpServer();
  await releasePort();
  const server = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev', '--temporary', ...(empty ? ['--empty'] : [])],
    {
      cwd: 'server',
      env: { ...process.env, ...env, PORT: String(port) },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exited = once(server, 'exit');
  const isReady = async () => {
    if (server.exitCode !== null) throw new Error(`The API server exited with ${server.exitCode}`);
    return fetch(`${url}/ready`).then(
      (response) => response.ok,
      () => false,
    );
  };
  await expect.poll(isReady, { timeout: START_TIMEOUT_MS, intervals: [250] }).toBe(true);
  const stop = async () => {
    server.kill();
    await exited;
  };
  return { url, stop };
}

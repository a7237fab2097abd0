import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { isResponding } from '../../dev/scripts/healthCheck.mjs';
import { createSeedCache } from './seedCache.mjs';

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';
const REDIS_URL = process.env.TEST_REDIS_URL ?? 'redis://localhost:6379';
const START_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 200;

// asynq also lists the names of its queues in a set that all namespaces share.
const DELETE_NAMESPACE_SCRIPT = `
  for _, key in ipairs(redis.call('KEYS', '*' .. ARGV[1] .. '*')) do redis.call('DEL', key) end
  for _, queue in ipairs(redis.call('SMEMBERS', 'asynq:queues')) do
    if queue:find(ARGV[1], 1, true) then redis.call('SREM', 'asynq:queues', queue) end
  end`;

function executeSql(statement) {
  execFileSync('psql', ['--command', statement, ADMIN_DATABASE_URL], { stdio: 'pipe' });
}

function deleteNamespace(namespace) {
  executeSql(`DROP DATABASE IF EXISTS ${namespace} WITH (FORCE)`);
  execFileSync('redis-cli', ['-u', REDIS_URL, 'EVAL', DELETE_NAMESPACE_SCRIPT, '0', namespace]);
}

/** Starts the development server. `namespace` names its database and prefixes its Redis keys. */
export function startApiServer({ apiUrl, previewUrl, namespace, mediaDirectory, logPath }) {
  const databaseUrl = new URL(ADMIN_DATABASE_URL);
  databaseUrl.pathname = namespace;
  const logFile = openSync(logPath, 'a');

  const seedCache = createSeedCache({ databaseUrl: databaseUrl.href, mediaDirectory });
  if (seedCache.hasEntry()) {
    executeSql(`CREATE DATABASE ${namespace}`);
    seedCache.restoreEntry();
  }

  // `go run` does not forward signals, so they are sent to a process group of its own.
  const child = spawn('go', ['-C', 'server', 'run', '-ldflags=-s -w', './dev'], {
    detached: true,
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      REDIS_URL,
      REDIS_PREFIX: namespace,
      HTTP_ADDRESS: new URL(apiUrl).host,
      MEDIA_DIRECTORY: mediaDirectory,
      PREVIEW_ORIGIN: previewUrl,
    },
  });
  const closed = once(child, 'close');
  let isRunning = true;

  function terminateServer() {
    if (isRunning) process.kill(-child.pid, 'SIGKILL');
  }

  function cleanUpOnExit() {
    terminateServer();
    deleteNamespace(namespace);
  }

  child.on('close', () => (isRunning = false));
  // Playwright skips the teardown on SIGTERM, and on an interrupt during setup.
  process.once('exit', cleanUpOnExit);
  process.once('SIGTERM', () => process.exit(1));

  return {
    async waitUntilReady() {
      const deadlineMs = Date.now() + START_TIMEOUT_MS;
      while (!(await isResponding(`${apiUrl}/healthz`))) {
        if (!isRunning || Date.now() > deadlineMs) {
          throw new Error(`The API server did not start:\n${readFileSync(logPath, 'utf8')}`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
      if (!seedCache.hasEntry()) seedCache.saveEntry();
    },
    async stop() {
      process.off('exit', cleanUpOnExit);
      terminateServer();
      await closed;
      deleteNamespace(namespace);
    },
  };
}

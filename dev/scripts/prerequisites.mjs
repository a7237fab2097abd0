import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

const CONNECT_TIMEOUT_MS = 3000;

const SERVICES = [
  { name: 'PostgreSQL', variable: 'DATABASE_URL', defaultPort: 5432 },
  { name: 'Redis', variable: 'REDIS_URL', defaultPort: 6379 },
];

async function checkService({ name, variable, defaultPort }) {
  const url = URL.parse(process.env[variable] ?? 'tcp://localhost');
  // Only the server can check a Unix socket or a keyword connection string.
  if (!url?.hostname) return null;

  const port = url.port || defaultPort;
  const socket = connect({ host: url.hostname.replace(/^\[|\]$/g, ''), port });
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return null;
  } catch {
    return `${name} is not reachable at ${url.hostname}:${port}: start it, or set ${variable}.`;
  } finally {
    socket.destroy();
  }
}

function checkGo() {
  const { error } = spawnSync('go', ['version']);
  return error ? 'Go is not on PATH: install Go 1.26 from https://go.dev/dl.' : null;
}

/** Returns one line for each missing prerequisite, which names it and the fix. */
export async function listMissingPrerequisites() {
  return [checkGo(), ...(await Promise.all(SERVICES.map(checkService)))].filter(Boolean);
}

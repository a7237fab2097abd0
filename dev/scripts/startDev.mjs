// `npm run dev`: the API server with its jobs, and Metro for the phone and the browser preview.
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import { API_URL, METRO_PORT } from './devAddresses.mjs';
import { isResponding } from './healthCheck.mjs';
import { listMissingPrerequisites } from './prerequisites.mjs';

const POLL_INTERVAL_MS = 300;
const PREVIEW_URLS = [`http://localhost:${METRO_PORT}`, `http://127.0.0.1:${METRO_PORT}`];

async function printAddressesWhenReady() {
  for (const url of [`${API_URL}/healthz`, `${PREVIEW_URLS[1]}/status`]) {
    while (!(await isResponding(url))) await sleep(POLL_INTERVAL_MS, null, { ref: false });
  }
  const login = JSON.parse(readFileSync(new URL('../data/demoLogin.json', import.meta.url)));
  console.log(`
  Paceflock is running. Press Ctrl-C to stop it.

  Browser preview  ${PREVIEW_URLS[0]}
  API              ${API_URL}
  Phone            npm run ios, or npm run android
  Demo login       ${login.email} / ${login.password}
`);
}

const missingPrerequisites = await listMissingPrerequisites();
if (missingPrerequisites.length > 0) {
  console.error(missingPrerequisites.join('\n'));
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'go -C server run ./dev',
      env: { PREVIEW_ORIGIN: process.env.PREVIEW_ORIGIN ?? PREVIEW_URLS.join(',') },
    },
    { name: 'metro', command: 'node dev/scripts/startMetro.mjs' },
  ],
  { killOthersOn: ['failure', 'success'], prefix: 'name', prefixColors: ['blue', 'magenta'] },
);

printAddressesWhenReady();
await result.catch(() => process.exit(1));

import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';

const CACHE_DIRECTORY = 'build/seed-cache';

function hashServerSources() {
  const hash = createHash('sha256');
  for (const entry of readdirSync('server', { recursive: true, withFileTypes: true })) {
    if (entry.isFile() && !entry.name.endsWith('_test.go')) {
      hash.update(readFileSync(path.join(entry.parentPath, entry.name)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

/**
 * Seeding is the slowest step of a run, so its result is reused while the server's sources are
 * unchanged. An entry expires with the hour, because the seed dates its rows relative to now.
 */
export function createSeedCache({ databaseUrl, mediaDirectory }) {
  const hour = new Date().toISOString().slice(0, 13);
  const entryDirectory = path.join(CACHE_DIRECTORY, hour, hashServerSources());
  const dumpPath = path.join(entryDirectory, 'database.sql');
  const cachedMediaDirectory = path.join(entryDirectory, 'media');

  return {
    hasEntry: () => existsSync(dumpPath),
    /** Fills the empty database and the media directory. */
    restoreEntry() {
      execFileSync('psql', [
        '--single-transaction',
        '--set=ON_ERROR_STOP=1',
        `--file=${dumpPath}`,
        databaseUrl,
      ]);
      cpSync(cachedMediaDirectory, mediaDirectory, { recursive: true });
    },
    saveEntry() {
      mkdirSync(mediaDirectory, { recursive: true });
      cpSync(mediaDirectory, cachedMediaDirectory, { recursive: true });
      // The rename keeps a simultaneous run from reading a partial dump.
      const partialPath = `${dumpPath}.${process.pid}`;
      execFileSync('pg_dump', ['--no-owner', `--file=${partialPath}`, databaseUrl]);
      renameSync(partialPath, dumpPath);

      for (const expiredHour of readdirSync(CACHE_DIRECTORY).filter((name) => name < hour)) {
        rmSync(path.join(CACHE_DIRECTORY, expiredHour), { recursive: true, force: true });
      }
    },
  };
}

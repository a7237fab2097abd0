import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { readTrackSource } from '../../track/files/readTrackSource';
import { createSessionImporter } from './sessionImporter';

/**
 * @typedef {object} ImportResult
 * @property {string} id
 * @property {string} fileName
 * @property {'imported' | 'duplicate' | 'route' | 'failed'} kind Decides the other fields:
 *   `summary, isSportInferred`; `sessionId, startedAt`; `route, routeId?`; `code, value?`.
 */

const TIME_SLICE_MS = 20;

// Years of files would otherwise fill the phone, and delay every other write behind their uploads.
const MAX_QUEUED_UPLOAD_COUNT = 10;
const UPLOAD_POLL_INTERVAL_MS = 250;

const IDLE_STATE = {
  phase: 'idle',
  isWaitingForUploads: false,
  fraction: 0,
  fileName: '',
  results: [],
};

function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function isPendingUpload({ type, error }) {
  return type === 'uploadSession' && !error;
}

/** Returns the function that lets the app render once per time slice, and throws once aborted. */
function createYieldControl(signal) {
  let sliceStartMs = performance.now();
  return async function yieldControl() {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await sleep(0);
      sliceStartMs = performance.now();
    }
    if (signal.aborted) throw new Error('import was canceled');
  };
}

/**
 * One account's import, which outlives the screen that started it. In `store`, `phase` is `idle`,
 * `running`, `finished` or `canceled`, and `results` is a list of `ImportResult`.
 */
export function createFileImport(account) {
  const { platform, writeQueue } = account;
  const store = createStore(() => IDLE_STATE);
  let abortController = null;

  function addResult(result) {
    store.setState(({ results }) => ({
      results: [...results, { id: String(results.length), ...result }],
    }));
  }

  function hasUploadBacklog(minUploadCount) {
    const uploadCount = writeQueue.store.getState().writes.filter(isPendingUpload).length;
    return onlineManager.isOnline() && uploadCount >= minUploadCount;
  }

  /** Lets half of the backlog drain, so that the state does not change with every file. */
  async function waitForUploads(signal) {
    store.setState({ isWaitingForUploads: true });
    while (hasUploadBacklog(MAX_QUEUED_UPLOAD_COUNT / 2) && !signal.aborted)
      await sleep(UPLOAD_POLL_INTERVAL_MS);
    store.setState({ isWaitingForUploads: false });
  }

  async function openSource(file) {
    const sizeBytes = await platform.files.getSizeBytes(file);
    return {
      name: file.name,
      sizeBytes,
      readBytes: (range) => platform.files.readBytes(file, range),
    };
  }

  async function importFiles(files, signal) {
    const importSession = await createSessionImporter(account);
    const yieldControl = createYieldControl(signal);

    async function resolveItem({ session, route, error }) {
      if (error) return { kind: 'failed', code: error.code, value: error.value };
      if (route) return { kind: 'route', route };
      if (hasUploadBacklog(MAX_QUEUED_UPLOAD_COUNT)) await waitForUploads(signal);
      await yieldControl();
      return importSession(session);
    }

    for (const [sourceIndex, file] of files.entries()) {
      try {
        await readTrackSource(await openSource(file), {
          yieldControl,
          onItem: async (item) =>
            addResult({ fileName: item.fileName, ...(await resolveItem(item)) }),
          onFileStart: ({ fileName, fileIndex, fileCount }) =>
            store.setState({
              fileName,
              fraction: (sourceIndex + fileIndex / fileCount) / files.length,
            }),
        });
      } catch {
        if (signal.aborted) return;
        addResult({ fileName: file.name, kind: 'failed', code: 'read_failed' });
      }
    }
  }

  return {
    store,

    /** Imports `files`, a list of `LocalFile`, unless an import is running. */
    async start(files) {
      if (files.length === 0 || store.getState().phase === 'running') return;
      abortController = new AbortController();
      const { signal } = abortController;
      store.setState({ ...IDLE_STATE, phase: 'running', fileName: files[0].name });
      try {
        await importFiles(files, signal);
      } finally {
        store.setState({ phase: signal.aborted ? 'canceled' : 'finished' });
      }
    },

    /** Stops at the next step. The sessions imported so far stay. */
    cancel: () => abortController?.abort(),

    clearResults: () => store.setState(IDLE_STATE),

    setRouteId(resultId, routeId) {
      store.setState(({ results }) => ({
        results: results.map((result) =>
          result.id === resultId ? { ...result, routeId } : result,
        ),
      }));
    },
  };
}

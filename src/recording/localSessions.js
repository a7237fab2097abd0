import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { fromBatches, getBatchCount, toBatches } from '../track/batches';
import { MIN_POINT_COUNT } from '../track/limits';
import { getSimplifiedLines } from '../track/lines';
import { encodePolyline } from '../track/polyline';
import { buildTrack } from '../track/segments';
import { trimTrack } from '../track/trim';
import { createRecordStorage } from './recordStorage';

/**
 * @typedef {object} LocalSummary Also holds the details given to `add`.
 * @property {string} id
 * @property {string} startedAt ISO 8601, like `endedAt`.
 * @property {string} endedAt
 * @property {string} timeZone
 * @property {'private' | 'crew' | 'public'} visibility
 * @property {'run' | 'walk' | 'ride'} sport
 * @property {number} distanceM
 * @property {number} movingTimeS
 * @property {number} elapsedTimeS
 * @property {number} elevGainM
 * @property {import('../track/segments').Segment[]} segments
 * @property {string[]} polylines Encoded and simplified.
 * @property {number} pointCount
 */

function summarizeTrack(track, startTimeMs) {
  const pointCount = track.points.length;
  if (pointCount < MIN_POINT_COUNT) {
    throw new RangeError(`track has ${pointCount} points; the minimum is ${MIN_POINT_COUNT}`);
  }
  return {
    startedAt: new Date(startTimeMs).toISOString(),
    endedAt: new Date(startTimeMs + track.elapsedTimeS * 1000).toISOString(),
    sport: track.sport,
    distanceM: track.distanceM,
    movingTimeS: track.movingTimeS,
    elapsedTimeS: track.elapsedTimeS,
    elevGainM: track.elevGainM,
    segments: track.segments,
    polylines: getSimplifiedLines(track.points).map(encodePolyline),
    pointCount,
  };
}

/**
 * The finished sessions of one account that the server has not confirmed. `store` holds
 * `{ isLoaded, sessions }`, a list of `LocalSummary`, newest first. Each change takes effect in one
 * write of the summary, so a kill leaves a session either as it was or wholly changed.
 */
export function createLocalSessions({ userId, storage = AsyncStorage }) {
  const records = createRecordStorage({ storage, name: 'localSessions', userId });
  const store = createStore(() => ({ isLoaded: false, sessions: [] }));
  let lastOperation = Promise.resolve();

  function publishSessions(sessions) {
    sessions.sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
    store.setState({ isLoaded: true, sessions });
  }

  /** Runs `operation` on the loaded store, after every operation requested earlier. */
  function enqueueOperation(operation) {
    const result = lastOperation.then(async () => {
      if (!store.getState().isLoaded) publishSessions(await records.loadHeaders());
      return operation();
    });
    lastOperation = result.catch(() => {});
    return result;
  }

  /** Returns the summary of `id` from the loaded store, or null. */
  function getSummary(id) {
    return store.getState().sessions.find((summary) => summary.id === id) ?? null;
  }

  /** Runs `operation(summary)`, or resolves null when the session is no longer stored. */
  function enqueueForSession(id, operation) {
    return enqueueOperation(() => {
      const summary = getSummary(id);
      return summary && operation(summary);
    });
  }

  function getOtherSummaries(id) {
    return store.getState().sessions.filter((summary) => summary.id !== id);
  }

  async function writeSummary(summary) {
    await records.writeHeader(summary);
    publishSessions([...getOtherSummaries(summary.id), summary]);
    return summary;
  }

  async function readTrack({ id, pointCount, segments, elapsedTimeS }) {
    const reads = Array.from({ length: getBatchCount(pointCount) }, (_, index) =>
      records.readBatch(id, index),
    );
    // A trim leaves the stored batches as they are, so `pointCount` decides where they end.
    const points = fromBatches(await Promise.all(reads)).slice(0, pointCount);
    return buildTrack(points, segments, elapsedTimeS);
  }

  return {
    store,
    getSummary,
    load: () => enqueueOperation(() => {}),

    /**
     * Stores a measured `track` that began at `startedAt` (epoch milliseconds), and resolves its
     * summary once it is durable. An `id` that is already stored keeps its first version.
     */
    add: ({ id, startedAt, track, ...details }) =>
      enqueueOperation(async () => {
        if (getSummary(id)) return getSummary(id);
        const summary = {
          id,
          visibility: 'private',
          ...details,
          ...summarizeTrack(track, startedAt),
        };
        for (const [index, batch] of toBatches(track.points).entries()) {
          await records.writeBatch(id, index, batch);
        }
        return writeSummary(summary);
      }),

    readTrack: (id) => enqueueForSession(id, readTrack),

    /** Keeps the first `endS` whole seconds. */
    trim: (id, endS) =>
      enqueueForSession(id, async (summary) => {
        const track = trimTrack(await readTrack(summary), endS);
        return writeSummary({
          ...summary,
          ...summarizeTrack(track, Date.parse(summary.startedAt)),
        });
      }),

    remove: (id) =>
      enqueueOperation(async () => {
        await records.removeRecord(id);
        publishSessions(getOtherSummaries(id));
      }),

    clear: () =>
      enqueueOperation(async () => {
        await records.removeAll();
        publishSessions([]);
      }),
  };
}

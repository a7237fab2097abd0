import { getPointMode, isDrawnPoint } from '../track/lines';

const OPEN_COORDINATE_COUNT = 30;
const CLOSED_COORDINATE_COUNT = 200;

/**
 * The line of a recording, as `{ id, mode, coordinates }` chunks, so that a map redraws a bounded
 * part of it. A fix replaces only the short `openChunk`. When that is full it is merged into the
 * last of `closedChunks`, and the others keep their identity.
 */
export function createLiveLine() {
  let closedChunks = [];
  let openChunk = null;
  let nextIndex = 0;

  function closeChunk({ mode, coordinates }) {
    const last = closedChunks.at(-1);
    const isContinuation = last?.mode === mode && last.coordinates.at(-1) === coordinates[0];
    if (isContinuation && last.coordinates.length < CLOSED_COORDINATE_COUNT) {
      const merged = { ...last, coordinates: [...last.coordinates, ...coordinates.slice(1)] };
      closedChunks = [...closedChunks.slice(0, -1), merged];
    } else {
      closedChunks = [...closedChunks, { id: `track-${closedChunks.length}`, mode, coordinates }];
    }
  }

  function addPoint({ lat, lng, startsLine }, mode) {
    let coordinates = openChunk?.coordinates ?? [];
    if (startsLine || mode !== openChunk.mode || coordinates.length === OPEN_COORDINATE_COUNT) {
      if (coordinates.length > 1) closeChunk(openChunk);
      coordinates = startsLine ? [] : coordinates.slice(-1);
    }
    openChunk = { id: 'track-open', mode, coordinates: [...coordinates, { lat, lng }] };
  }

  return {
    /** Adds the points of an accumulator snapshot that are new since the last call. */
    update({ points, modeChanges }) {
      for (; nextIndex < points.length; nextIndex += 1) {
        const point = points[nextIndex];
        if (isDrawnPoint(points, nextIndex)) addPoint(point, getPointMode(point, modeChanges));
      }
      return { closedChunks, openChunk };
    },
  };
}

import { getPointMode, isDrawnPoint } from '../track/lines';

const CHUNK_COORDINATE_COUNT = 250;

/**
 * The line of a recording, as `{ id, mode, coordinates }` chunks. Only `openChunk` changes with a
 * fix; `closedChunks` keep their identity, so a map never redraws them.
 */
export function createLiveLine() {
  let closedChunks = [];
  let openChunk = null;
  let nextIndex = 0;

  function startChunk(mode, coordinates) {
    if (openChunk?.coordinates.length > 1) closedChunks = [...closedChunks, openChunk];
    openChunk = { id: `track-${closedChunks.length}`, mode, coordinates };
  }

  function addPoint({ lat, lng, startsLine }, mode) {
    if (startsLine) {
      startChunk(mode, [{ lat, lng }]);
    } else if (mode !== openChunk.mode || openChunk.coordinates.length === CHUNK_COORDINATE_COUNT) {
      startChunk(mode, [openChunk.coordinates.at(-1), { lat, lng }]);
    } else {
      openChunk = { ...openChunk, coordinates: [...openChunk.coordinates, { lat, lng }] };
    }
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

const BATCH_POINT_COUNT = 500;

const COLUMNS = ['t', 'lat', 'lng', 'altM', 'accuracyM', 'distanceM', 'movingTimeS', 'elevGainM'];

export function getBatchCount(pointCount) {
  return Math.ceil(pointCount / BATCH_POINT_COUNT);
}

/** Converts points to the API's batches: parallel arrays, and the indexes that start a line. */
export function toBatches(points) {
  return Array.from({ length: getBatchCount(points.length) }, (_, batchIndex) => {
    const rows = points.slice(batchIndex * BATCH_POINT_COUNT, (batchIndex + 1) * BATCH_POINT_COUNT);
    return {
      ...Object.fromEntries(COLUMNS.map((column) => [column, rows.map((point) => point[column])])),
      lineStartIndexes: rows.flatMap((point, index) => (point.startsLine ? [index] : [])),
    };
  });
}

export function fromBatches(batches) {
  return batches.flatMap((batch) =>
    batch.t.map((_, index) => {
      const point = { startsLine: batch.lineStartIndexes.includes(index) };
      for (const column of COLUMNS) point[column] = batch[column][index];
      return point;
    }),
  );
}

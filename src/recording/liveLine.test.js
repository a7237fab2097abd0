import { createTrack } from '../../dev/testing/syntheticTrack';
import { createLiveLine } from './liveLine';

const LEGS = [{ distanceM: 3000, durationS: 1000 }];

function listChunks(liveLine, { points, segments }, pointCount = points.length) {
  const { closedChunks, openChunk } = liveLine.update({
    points: points.slice(0, pointCount),
    modeChanges: segments,
  });
  return [...closedChunks, openChunk];
}

function getEdgeCount(chunks) {
  return chunks.reduce((count, { coordinates }) => count + coordinates.length - 1, 0);
}

test('a full chunk keeps its identity as the line grows', () => {
  const track = createTrack(LEGS);
  const liveLine = createLiveLine();

  const [firstChunk] = listChunks(liveLine, track, 250);

  expect(listChunks(liveLine, track)[0]).toBe(firstChunk);
});

test('the chunks draw every edge once, in its mode, except across a pause', () => {
  const commands = [
    { timeS: 600, type: 'mode', mode: 'walk' },
    { timeS: 700, type: 'pause' },
    { timeS: 800, type: 'resume' },
  ];

  const chunks = listChunks(createLiveLine(), createTrack(LEGS, { commands }));

  expect(getEdgeCount(chunks.filter(({ mode }) => mode === 'run'))).toBe(300);
  expect(getEdgeCount(chunks.filter(({ mode }) => mode === 'walk'))).toBe(150);
});

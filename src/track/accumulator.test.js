import fc from 'fast-check';
import { addNoise, createFixes, mapFixesToRoute, ORIGIN } from '../../dev/testing/syntheticTrack';
import { createAccumulator } from './accumulator';
import { fromBatches, toBatches } from './batches';
import { offsetCoordinate } from './geometry';
import { measureTrack } from './measureTrack';
import { MODES } from './modes';
import { getSplits } from './splits';

const PARAMETERS = { seed: 7, numRuns: 100 };

const fixStep = fc.record({
  delayMs: fc.oneof(
    { weight: 20, arbitrary: fc.integer({ min: -500, max: 4000 }) },
    fc.nat(300_000),
  ),
  northM: fc.oneof({ weight: 20, arbitrary: fc.integer({ min: -2, max: 12 }) }, fc.nat(5000)),
  altM: fc.option(fc.integer({ min: -1000, max: 1000 })),
  accuracyM: fc.option(fc.nat(35)),
});
const commandStep = fc.record({
  delayMs: fc.nat(3000),
  type: fc.constantFrom('pause', 'resume', 'resume', 'mode'),
  mode: fc.constantFrom(...MODES),
});

/** Fixes with spikes, gaps and disordered times, mixed with commands in any order. */
const inputs = fc
  .array(fc.oneof({ weight: 15, arbitrary: fixStep }, commandStep), { maxLength: 150, size: 'max' })
  .map((steps) => {
    let t = 0;
    let totalNorthM = 0;
    return steps.map(({ delayMs, northM = 0, ...fields }) => {
      t += delayMs;
      totalNorthM += northM;
      return { ...fields, ...offsetCoordinate(ORIGIN, 0, totalNorthM), t };
    });
  });

function accumulateInputs(entries, { isLive = false } = {}) {
  const accumulator = createAccumulator({ mode: 'run' });
  for (const entry of [...entries, { t: 0, type: 'pause' }]) {
    if (entry.type) accumulator.addCommand(entry);
    else accumulator.addFix(entry);
    if (isLive) accumulator.getSnapshot();
  }
  return accumulator.getTrack();
}

const tracks = inputs.map((entries) => accumulateInputs(entries));

function getSum(items, key) {
  return items.reduce((sum, item) => sum + item[key], 0);
}

test('time increases and no cumulative value decreases', () => {
  function isOrdered(previous, point) {
    const keys = ['distanceM', 'movingTimeS', 'elevGainM'];
    return point.t > previous.t && keys.every((key) => point[key] >= previous[key]);
  }

  fc.assert(
    fc.property(tracks, ({ points }) =>
      points.slice(1).every((point, index) => isOrdered(points[index], point)),
    ),
    PARAMETERS,
  );
});

test('moving time never exceeds elapsed time', () => {
  fc.assert(
    fc.property(tracks, (track) => track.movingTimeS <= track.elapsedTimeS),
    PARAMETERS,
  );
});

test('segments cover the session and sum to its distance', () => {
  fc.assert(
    fc.property(tracks, ({ segments, distanceM, elapsedTimeS }) => {
      expect([0, ...segments.map(({ endS }) => endS)]).toEqual([
        ...segments.map(({ startS }) => startS),
        elapsedTimeS,
      ]);
      expect(getSum(segments, 'distanceM')).toBeCloseTo(distanceM, 5);
    }),
    PARAMETERS,
  );
});

test('splits never sum to more than the moving time', () => {
  fc.assert(
    fc.property(
      tracks,
      ({ points, movingTimeS }) =>
        getSum(getSplits(points, 100), 'durationS') <= movingTimeS + 1e-6,
    ),
    PARAMETERS,
  );
});

test('reading the live state after each input does not change the result', () => {
  fc.assert(
    fc.property(inputs, (entries) => {
      expect(accumulateInputs(entries, { isLive: true })).toEqual(accumulateInputs(entries));
    }),
    { ...PARAMETERS, numRuns: 25 },
  );
});

test('points survive conversion to batches and back', () => {
  fc.assert(
    fc.property(tracks, ({ points }) => {
      expect(fromBatches(toBatches(points))).toEqual(points);
    }),
    { ...PARAMETERS, numRuns: 25 },
  );
});

test('distance on city streets is within 3% under any noise up to 4 m, at any speed', () => {
  const speedsMps = fc.double({ min: 1.4, max: 9, noNaN: true });
  const noisesM = fc.double({ min: 1, max: 4, noNaN: true });

  fc.assert(
    fc.property(speedsMps, noisesM, fc.nat(10_000), (speedMps, noiseM, seed) => {
      const legs = [{ distanceM: 3000, durationS: 3000 / speedMps }];
      const fixes = addNoise(mapFixesToRoute(createFixes(legs), 'Two Bridges 5K'), {
        seed,
        noiseM,
      });

      expect(Math.abs(measureTrack({ mode: 'ride', fixes }).distanceM - 3000)).toBeLessThan(90);
    }),
    { ...PARAMETERS, numRuns: 15 },
  );
});

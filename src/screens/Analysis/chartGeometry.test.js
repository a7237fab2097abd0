import { findNearestIndex, getBarPoints, getLinePoints } from './chartGeometry';

const SIZE = { width: 200, height: 100 };

test('bar heights are proportional to their values', () => {
  expect(getBarPoints([{ value: 10 }, { value: 40 }], SIZE)).toEqual([
    { x: 50, y: 75 },
    { x: 150, y: 0 },
  ]);
});

test('a faster time is drawn higher', () => {
  const [slower, faster] = getLinePoints(
    [
      { date: '2026-06-01', value: 1500 },
      { date: '2026-07-01', value: 1400 },
    ],
    SIZE,
  );

  expect(faster.y).toBeLessThan(slower.y);
});

test('samples that span no days are centered', () => {
  expect(getLinePoints([{ date: '2026-06-01', value: 1500 }], SIZE)).toEqual([{ x: 100, y: 10 }]);
});

test('a touch past the edge selects the last point', () => {
  expect(findNearestIndex([{ x: 10 }, { x: 90 }], 500)).toBe(1);
});

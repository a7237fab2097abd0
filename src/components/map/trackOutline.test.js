import { getOutlinePath } from './trackOutline';

const BOX = { width: 100, height: 100, padding: 10 };

test('keeps true proportions far from the equator', () => {
  const line = [
    { lat: 59.99, lng: 10 },
    { lat: 60.01, lng: 10.02 },
  ];

  expect(getOutlinePath([line], BOX)).toBe('M30.0 90.0L70.0 10.0');
});

test('centers a track that never moved', () => {
  expect(getOutlinePath([[{ lat: 1, lng: 1 }]], BOX)).toBe('M50.0 50.0');
});

import { getBounds, getBoundsAround, getDistanceM, interpolateCoordinate } from './geometry';

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceM({ lat: 45, lng: 7 }, { lat: 46, lng: 7 })).toBeCloseTo(111_195, 0);
});

test('distance takes the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
});

test('interpolation takes the short way across the antimeridian', () => {
  const coordinate = interpolateCoordinate({ lat: 0, lng: 179 }, { lat: 4, lng: -179 }, 0.75);

  expect(coordinate).toEqual({ lat: 3, lng: -179.5 });
});

test('bounds enclose every coordinate', () => {
  const bounds = getBounds([
    { lat: 1, lng: -3 },
    { lat: -2, lng: 4 },
  ]);

  expect(bounds).toEqual({ minLat: -2, minLng: -3, maxLat: 1, maxLng: 4 });
});

test('an empty list has no bounds', () => {
  expect(getBounds([])).toBeNull();
});

test('bounds around a center extend by the radius on both axes', () => {
  const center = { lat: 60, lng: 10 };

  const bounds = getBoundsAround(center, 500);

  expect(getDistanceM(center, { lat: bounds.maxLat, lng: 10 })).toBeCloseTo(500, 1);
  expect(getDistanceM(center, { lat: 60, lng: bounds.minLng })).toBeCloseTo(500, 1);
});

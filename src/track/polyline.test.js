import { decodePolyline, encodePolyline } from './polyline';

const ENCODED = '_p~iF~ps|U_ulLnnqC';
const COORDINATES = [
  { lat: 38.5, lng: -120.2 },
  { lat: 40.7, lng: -120.95 },
];

test('decodes to coordinates', () => {
  expect(decodePolyline(ENCODED)).toEqual(COORDINATES);
});

test('encodes coordinates', () => {
  expect(encodePolyline(COORDINATES)).toBe(ENCODED);
});

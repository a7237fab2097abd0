import { fitCamera, getCoordinate, getScreenPoint, panCamera, zoomCamera } from './camera';

const BOUNDS = { minLat: 39.73, maxLat: 39.74, minLng: -105.02, maxLng: -104.98 };
const SIZE = { width: 400, height: 600 };
const PADDING = { top: 50, right: 20, bottom: 250, left: 40 };
const COORDINATE = { lat: 39.735, lng: -105.01 };
const camera = fitCamera(BOUNDS, SIZE, PADDING);

function expectPoint(point, { x, y }) {
  expect(point).toEqual({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
}

test('wide bounds fill the width inside the padding', () => {
  const topLeft = getScreenPoint(camera, { lat: BOUNDS.maxLat, lng: BOUNDS.minLng });
  const bottomRight = getScreenPoint(camera, { lat: BOUNDS.minLat, lng: BOUNDS.maxLng });

  expect([topLeft.x, bottomRight.x]).toEqual([expect.closeTo(40), expect.closeTo(380)]);
});

test('bounds of a single coordinate are centered inside the padding', () => {
  const { lat, lng } = COORDINATE;
  const bounds = { minLat: lat, maxLat: lat, minLng: lng, maxLng: lng };

  expectPoint(getScreenPoint(fitCamera(bounds, SIZE, PADDING), COORDINATE), { x: 210, y: 200 });
});

test('getCoordinate inverts getScreenPoint', () => {
  const point = { x: 123, y: 456 };

  expectPoint(getScreenPoint(camera, getCoordinate(camera, point)), point);
});

test('panning moves the content by the offset', () => {
  const { x, y } = getScreenPoint(camera, COORDINATE);

  const panned = panCamera(camera, { x: 30, y: -10 });

  expectPoint(getScreenPoint(panned, COORDINATE), { x: x + 30, y: y - 10 });
});

test('zooming keeps the coordinate under the focus', () => {
  const focus = getScreenPoint(camera, COORDINATE);

  expectPoint(getScreenPoint(zoomCamera(camera, 3, focus), COORDINATE), focus);
});

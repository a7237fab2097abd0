import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { readCurrentLocation } from './currentLocation';

const PREVIOUS_COORDINATE = { lat: 39.74, lng: -104.99 };

test('an undetermined permission is reported without a prompt', async () => {
  const { location } = createFakePlatform();
  location.setPermission({ foreground: 'undetermined' });

  expect(await readCurrentLocation(location)).toEqual({ status: 'undetermined' });
});

test('a missing signal is reported as unavailable', async () => {
  const { location } = createFakePlatform();
  location.setSignal(false);

  expect(await readCurrentLocation(location)).toEqual({ status: 'unavailable' });
});

test('a move of 100 m keeps the previous coordinate', async () => {
  const { location } = createFakePlatform();
  location.setPosition({ lat: 39.7409, lng: -104.99 });

  const { coordinate } = await readCurrentLocation(location, PREVIOUS_COORDINATE);

  expect(coordinate).toBe(PREVIOUS_COORDINATE);
});

test('a longer move gives a coordinate rounded to three decimals', async () => {
  const { location } = createFakePlatform();
  location.setPosition({ lat: 39.745678, lng: -104.991234 });

  const { coordinate } = await readCurrentLocation(location, PREVIOUS_COORDINATE);

  expect(coordinate).toEqual({ lat: 39.746, lng: -104.991 });
});

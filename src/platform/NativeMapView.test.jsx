import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { NativeMapView } from './NativeMapView';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ ref, children }) => {
    ref.current = { fitToCoordinates: mockFitToCoordinates };
    return children;
  }),
  Circle: () => null,
  Marker: jest.fn(({ children }) => children),
  Polyline: jest.fn(() => null),
}));

const PROPS = {
  bounds: { minLat: 47, minLng: 8, maxLat: 48, maxLng: 10 },
  padding: { top: 8, right: 8, bottom: 200, left: 8 },
  lines: [],
  markers: [],
  circles: [],
  isInteractive: true,
};
const LINE = { id: 'a', coordinates: [{ lat: 47, lng: 8 }], color: 'white', width: 4 };

function getLastProps(Component) {
  return Component.mock.lastCall[0];
}

function emitLayout(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

function renderReadyMap(props) {
  render(<NativeMapView {...PROPS} {...props} />);
  emitLayout(screen.root, 600);
  act(() => getLastProps(MapView).onMapReady());
}

beforeEach(() => jest.clearAllMocks());

test('does not fit the camera before the map has a size', () => {
  render(<NativeMapView {...PROPS} />);
  act(() => getLastProps(MapView).onMapReady());

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

test('fits the first bounds without animation', () => {
  renderReadyMap();

  const corners = [
    { latitude: 47, longitude: 8 },
    { latitude: 48, longitude: 10 },
  ];
  expect(mockFitToCoordinates.mock.calls).toEqual([[corners, { animated: false }]]);
});

test('moves the camera only when the bounds change identity', () => {
  renderReadyMap();

  screen.rerender(<NativeMapView {...PROPS} padding={{ ...PROPS.padding }} lines={[LINE]} />);
  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);

  screen.rerender(<NativeMapView {...PROPS} bounds={{ ...PROPS.bounds }} />);
  expect(mockFitToCoordinates).toHaveBeenLastCalledWith(expect.any(Array), { animated: true });
});

test('does not redraw a line whose fields are unchanged', () => {
  renderReadyMap({ lines: [LINE] });
  screen.rerender(<NativeMapView {...PROPS} lines={[{ ...LINE }]} />);

  expect(Polyline).toHaveBeenCalledTimes(1);
});

test('reports the coordinate of a press on the map, but not on a marker', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });
  const coordinate = { latitude: 47.5, longitude: 9 };

  getLastProps(MapView).onPress({ nativeEvent: { coordinate, action: 'marker-press' } });
  getLastProps(MapView).onPress({ nativeEvent: { coordinate } });

  expect(onPress.mock.calls).toEqual([[{ lat: 47.5, lng: 9 }]]);
});

test('anchors a marker at its bottom edge for both map providers', () => {
  const content = <View testID="pin" />;
  renderReadyMap({
    markers: [{ id: 'a', coordinate: { lat: 47, lng: 8 }, anchor: 'bottom', content }],
  });

  emitLayout(screen.getByTestId('pin'), 40);

  expect(getLastProps(Marker)).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -20 },
  });
});

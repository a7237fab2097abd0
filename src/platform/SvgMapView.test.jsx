import { fireEvent, render, screen } from '@testing-library/react-native';
import { SvgMapView } from './SvgMapView';

const COORDINATE = { lat: 39.74, lng: -104.99 };

function createMap({ center = COORDINATE, onPress = () => {} } = {}) {
  const { lat, lng } = center;
  return (
    <SvgMapView
      bounds={{ minLat: lat, maxLat: lat, minLng: lng, maxLng: lng }}
      padding={{ top: 0, right: 0, bottom: 0, left: 0 }}
      lines={[{ id: 'track', coordinates: [], color: 'white', width: 4 }]}
      circles={[]}
      markers={[{ id: 'start', label: 'Start', coordinate: COORDINATE, content: null, onPress }]}
      isInteractive={false}
    />
  );
}

function renderMap(options) {
  render(createMap(options));
  fireEvent(screen.getByTestId('map-view'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 300 } },
  });
}

test('a marker can be pressed by its label', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the camera follows new bounds', () => {
  renderMap({ center: { lat: 39.75, lng: -105 } });

  screen.rerender(createMap({ center: COORDINATE }));

  expect(screen.getByRole('button', { name: 'Start' })).toHaveStyle({ left: 200, top: 150 });
});

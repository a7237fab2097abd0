import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { fitCamera, getCoordinate, panCamera, zoomCamera } from './camera';

/** Returns the camera, which fits `bounds` until the user moves it, and the gesture that does. */
export function useMapCamera({ bounds, size, padding, isInteractive, onPress, onPan }) {
  const { top, right, bottom, left } = padding;
  const fittedCamera = useMemo(
    () => fitCamera(bounds, size, { top, right, bottom, left }),
    [bounds, size, top, right, bottom, left],
  );
  const [userMove, setUserMove] = useState(null);

  function selectCamera(move) {
    return move?.bounds === bounds ? move.camera : fittedCamera;
  }

  function moveCamera(transformCamera) {
    setUserMove((move) => ({ bounds, camera: transformCamera(selectCamera(move)) }));
  }

  const camera = selectCamera(userMove);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isInteractive)
    .onStart(() => onPan?.())
    .onChange(({ changeX, changeY }) =>
      moveCamera((current) => panCamera(current, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isInteractive)
    .onStart(() => onPan?.())
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((current) => zoomCamera(current, scaleChange, { x: focalX, y: focalY })),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(isInteractive && !onPress)
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      onPan?.();
      moveCamera((current) => zoomCamera(current, 2, { x, y }));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(Boolean(onPress))
    .onStart((point) => onPress(getCoordinate(camera, point)));

  return { camera, gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap, tap) };
}

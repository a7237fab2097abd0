import { useState } from 'react';
import { useStore } from 'zustand';
import { DEMO_ROUTE_NAMES } from '../../data/demoRoutes';
import { Card, Checkbox, Select } from './fields';

const PERMISSION_STATUSES = ['granted', 'denied', 'undetermined'];
const MULTIPLIER_OPTIONS = [1, 5, 20, 60].map((value) => ({ value, label: `${value}×` }));
const ACCURACY_OPTIONS = [4, 20, 50].map((value) => ({ value, label: `${value} m` }));
const PACE_OPTIONS = [
  { value: 660, label: 'Walk, 11:00 /km' },
  { value: 360, label: 'Jog, 6:00 /km' },
  { value: 300, label: 'Run, 5:00 /km' },
  { value: 240, label: 'Race, 4:00 /km' },
  { value: 144, label: 'Ride, 25 km/h' },
];

function TrackFileInput({ onLoad }) {
  const [errorMessage, setErrorMessage] = useState(null);

  async function handleChange({ target }) {
    const [file] = target.files;
    if (!file) return;
    try {
      const { points } = JSON.parse(await file.text());
      if (!Number.isFinite(points?.[0]?.lat))
        throw new Error('expected { points: [{ lat, lng }] }');
      onLoad({ name: file.name, points });
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(`${file.name}: ${error.message}`);
    }
  }

  return (
    <>
      <label className="preview-row">
        JSON track
        <input type="file" accept=".json" onChange={handleChange} />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}

export function LocationControls({ platform: { appState, location } }) {
  const state = useStore(location.store);
  const routeName = useStore(location.routeStore, ({ name }) => name);
  const { permission } = useStore(location.permissionStore);

  function changePermission(changes) {
    location.setPermission(changes);
    appState.returnFromBackground();
  }

  return (
    <Card title="Location">
      <Select
        label="Route"
        value={routeName}
        options={[...new Set([...DEMO_ROUTE_NAMES, routeName])]}
        onChange={location.setRoute}
      />
      <TrackFileInput onLoad={location.setTrack} />
      <Select
        label="Pace"
        value={state.paceSPerKm}
        options={PACE_OPTIONS}
        onChange={location.setPace}
      />
      <Select
        label="Time"
        value={state.timeMultiplier}
        options={MULTIPLIER_OPTIONS}
        onChange={location.setTimeMultiplier}
      />
      <Select
        label="Accuracy"
        value={state.accuracyM}
        options={ACCURACY_OPTIONS}
        onChange={location.setAccuracy}
      />
      <Checkbox
        label="Move while recording"
        isChecked={state.isMoving}
        onChange={location.setMoving}
      />
      <Checkbox label="GPS signal" isChecked={state.hasSignal} onChange={location.setSignal} />
      <Select
        label="Permission"
        value={permission.foreground}
        options={PERMISSION_STATUSES}
        onChange={(foreground) => changePermission({ foreground })}
      />
      <Select
        label="In the background"
        value={permission.background}
        options={PERMISSION_STATUSES}
        onChange={(background) => changePermission({ background })}
      />
    </Card>
  );
}

import { useState } from 'react';
import demoLogin from '../../data/demoLogin.json';
import { DeviceControls } from './DeviceControls';
import { Card, Select } from './fields';
import { LocationControls } from './LocationControls';
import { PhoneFrame } from './PhoneFrame';
import { SCREEN_SIZES } from './screenSizes';
import { SystemSurfaces } from './SystemSurfaces';

const SIZE_OPTIONS = Object.entries(SCREEN_SIZES).map(([value, { width, height }]) => ({
  value,
  label: `${width} × ${height}`,
}));

export function PreviewFrame() {
  const [platform, setPlatform] = useState(null);
  const [sizeName, setSizeName] = useState('medium');
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <main className="preview">
      <PhoneFrame key={launchCount} size={SCREEN_SIZES[sizeName]} onLaunch={setPlatform} />
      <div className="preview-columns">
        <aside className="preview-column">
          <h1>
            <img src="/icon.svg" alt="" width={32} />
            Paceflock preview
          </h1>
          <Card title="Demo login">
            <p className="preview-row">
              <code>{demoLogin.email}</code> <code>{demoLogin.password}</code>
            </p>
          </Card>
          {platform && <LocationControls platform={platform} />}
          <Card title="Phone">
            <Select label="Screen" value={sizeName} options={SIZE_OPTIONS} onChange={setSizeName} />
            {platform && <DeviceControls platform={platform} />}
            <button onClick={() => setLaunchCount(launchCount + 1)}>
              Kill and relaunch the app
            </button>
          </Card>
        </aside>
        <aside className="preview-column">
          {platform && <SystemSurfaces platform={platform} />}
        </aside>
      </div>
    </main>
  );
}

// The phone frame, and beside it the panel that controls the simulated phone.
import { useEffect, useState } from 'react';
import { updateSettings, useSettings } from '../settingsStore';
import { Choice } from './Choice';
import { SensorControls } from './SensorControls';
import { TestLogins } from './TestLogins';
import './workbench.css';

const PHONE_HEIGHTS: Record<number, number> = { 320: 568, 390: 844, 430: 932 };

export function Workbench() {
  const { isOffline, fontScale } = useSettings();
  const [width, setWidth] = useState(390);
  const [launch, setLaunch] = useState({ count: 0, search: location.search });
  const restartApp = () => setLaunch({ count: launch.count + 1, search: '' });
  useEffect(() => history.replaceState(null, '', '/'), []);

  return (
    <div className="workbench">
      <iframe
        key={`${launch.count} ${width} ${fontScale}`}
        className="phone"
        title="Drumo"
        src={`/${launch.search}`}
        width={width}
        height={PHONE_HEIGHTS[width]}
      />
      <aside className="panel">
        <h1>Drumo preview</h1>
        <Choice
          label="Connection"
          value={isOffline}
          options={[
            [false, 'Online'],
            [true, 'Airplane mode'],
          ]}
          onChange={value => updateSettings({ isOffline: value })}
        />
        <SensorControls />
        <Choice
          label="Screen width"
          value={width}
          options={[
            [320, '320 pt'],
            [390, '390 pt'],
            [430, '430 pt'],
          ]}
          onChange={setWidth}
        />
        <Choice
          label="Text size"
          value={fontScale}
          options={[
            [1, '100%'],
            [1.3, '130%'],
            [1.6, '160%'],
            [2, '200%'],
          ]}
          onChange={value => updateSettings({ fontScale: value })}
        />
        <TestLogins onChange={restartApp} />
        <footer>
          <button onClick={restartApp}>Restart the app</button>
          <a href={`${import.meta.env.PREVIEW_API_URL}/dev`} target="_blank">
            Server controls ↗
          </a>
        </footer>
      </aside>
    </div>
  );
}

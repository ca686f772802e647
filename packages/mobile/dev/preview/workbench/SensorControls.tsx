import { updateSettings, useSettings } from '../settingsStore';
import { Choice } from './Choice';

function parseCoordinates(text: string) {
  const [lat = NaN, lon = NaN] = text.split(',').map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

interface SettingInputProps {
  label: string;
  initialValue: string;
  onCommit: (value: string) => void;
}

/** Commits on Enter or blur, so that a half-typed value has no effect. */
function SettingInput({ label, initialValue, onCommit }: SettingInputProps) {
  return (
    <input
      aria-label={label}
      placeholder={label}
      defaultValue={initialValue}
      onBlur={({ target }) => onCommit(target.value)}
      onKeyDown={({ key, currentTarget }) =>
        key === 'Enter' && currentTarget.blur()
      }
    />
  );
}

export function SensorControls() {
  const settings = useSettings();
  const { coordinates } = settings;
  return (
    <>
      <Choice
        label="Location"
        value={settings.location}
        options={[
          ['allowed', 'Allowed'],
          ['inaccurate', 'Poor'],
          ['no_fix', 'No fix'],
          ['denied', 'Denied'],
        ]}
        onChange={location => updateSettings({ location })}
      >
        <SettingInput
          label="Latitude, longitude (empty: city centre)"
          initialValue={
            coordinates ? `${coordinates.lat}, ${coordinates.lon}` : ''
          }
          onCommit={text =>
            updateSettings({ coordinates: parseCoordinates(text) })
          }
        />
      </Choice>
      <Choice
        label="Camera"
        value={settings.camera}
        options={[
          ['allowed', 'Allowed'],
          ['blocked', 'Denied'],
          ['missing', 'No camera'],
        ]}
        onChange={camera => updateSettings({ camera })}
      >
        <SettingInput
          label="QR code in front of the camera"
          initialValue={settings.scannedCode}
          onCommit={scannedCode => updateSettings({ scannedCode })}
        />
      </Choice>
      <Choice
        label="Notifications"
        value={settings.notifications}
        options={[
          ['allowed', 'Allowed'],
          ['inexact', 'Inexact'],
          ['blocked', 'Denied'],
        ]}
        onChange={notifications => updateSettings({ notifications })}
      />
    </>
  );
}

// Phone entry: passes the native Device and the API's URL to <App>.
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevice } from './src/device/native/createNativeDevice';

const DEV_SERVER_URL = 'http://localhost:3000';

// metro.config.js refuses a release bundle unless the setting is an https URL.
const apiUrl = process.env.DRUMO_API_URL || DEV_SERVER_URL;
const device = createNativeDevice();

function PhoneApp() {
  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);

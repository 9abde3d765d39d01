import { AppRegistry } from 'react-native';
import App from '../App.js';
import { name } from '../app.json';
import { createServices } from '../src/createServices.js';
import { createDevice } from '../src/Device/createDevice.js';
import { DEV_PORTS, localSettings } from './localSettings.js';
import { createLocalPush } from './standIns/createLocalPush.js';
import { withEmulators } from './withEmulators.js';

// The iOS simulator shares the computer's loopback; Android reaches it through `adb reverse`.
const settings = localSettings('127.0.0.1', DEV_PORTS);
const services = createServices({
  device: { ...createDevice(), push: createLocalPush(settings.standInsUrl) },
  settings: withEmulators(settings),
});

AppRegistry.registerComponent(name, () => () => <App services={services} />);

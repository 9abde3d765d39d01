import { AppRegistry } from 'react-native';
import App from '../../App.js';
import { name } from '../../app.json';
import { createServices } from '../../src/createServices.js';
import { createLocalPush } from '../standIns/createLocalPush.js';
import { withEmulators } from '../withEmulators.js';
import { createBrowserDevice } from './createBrowserDevice.js';
import { keepFocusInFront } from './keepFocusInFront.js';
import { phone } from './public/phone.js';

const { settings } = window.preview;
const services = createServices({
  device: {
    ...createBrowserDevice(),
    push: createLocalPush(settings.standInsUrl),
  },
  settings: withEmulators(settings),
});

// For the browser's console and the tests.
Object.assign(window, { services, phone });

const rootTag = document.getElementById('root');
keepFocusInFront(rootTag);
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag,
  initialProps: { services },
});

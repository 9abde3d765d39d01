import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createServices } from './src/createServices';
import { createDevice } from './src/Device/createDevice';
import { readSettings } from './src/Device/settings';

const services = createServices({
  device: createDevice(),
  settings: readSettings(),
});

AppRegistry.registerComponent(name, () => () => <App services={services} />);

import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';
import { registerBackgroundTasks } from './src/services/native/backgroundDelivery';

const services = createNativeServices();
registerBackgroundTasks(services.pushGateway);

function NativeApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => NativeApp);

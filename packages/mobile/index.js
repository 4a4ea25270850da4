// The phone's entry point. Android also runs it without a screen, for background tasks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { createElement } from 'react';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform, registerForegroundService } from './src/platform/native';

const platform = createNativePlatform();

function Root() {
  return createElement(App, { platform });
}

registerForegroundService();
AppRegistry.registerComponent(appName, () => Root);

// The phone's entry point. Android also runs it without a screen, for background tasks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { createElement } from 'react';

import { name as appName } from './app.json';
import { App } from './src/App';
import {
  createNativePlatform,
  registerForegroundService,
  registerHeadlessFetchTask,
} from './src/platform/native';
import { startRuntime } from './src/runtime';

const platform = createNativePlatform();
const { store, runBackgroundFetch } = startRuntime(platform);

function Root() {
  return createElement(App, { platform, store });
}

registerForegroundService();
registerHeadlessFetchTask(runBackgroundFetch);
AppRegistry.registerComponent(appName, () => Root);

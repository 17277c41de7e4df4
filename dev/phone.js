/** The entry point of debug builds: the development server, over HTTP. */
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { createApp } from '../src/App';
import { nativeAdapters } from '../src/infrastructure/nativeAdapters';

// On Android, `adb reverse tcp:8000 tcp:8000` forwards this port to the development machine.
const App = createApp(nativeAdapters, { defaultServerUrl: 'http://localhost:8000', allowsHttp: true });

AppRegistry.registerComponent(appName, () => App);

/** The entry point of debug builds: the development server over HTTP, and stand-ins in the Dev Menu. */
import { AppRegistry, DevSettings } from 'react-native';

import { name as appName } from '../app.json';
import { createApp } from '../src/App';
import { nativeAdapters } from '../src/infrastructure/nativeAdapters';
import { addPhoneStandIns } from './fakes/phoneStandIns';

const adapters = addPhoneStandIns(nativeAdapters, (title, handler) =>
  DevSettings.addMenuItem(title, handler),
);

// On Android, `adb reverse tcp:8000 tcp:8000` forwards this port to the development machine.
const App = createApp(adapters, { defaultServerUrl: 'http://localhost:8000', allowsHttp: true });

AppRegistry.registerComponent(appName, () => App);

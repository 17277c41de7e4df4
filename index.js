import { SERVER_URL } from '@env';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createApp } from './src/App';
import { nativeAdapters } from './src/infrastructure/nativeAdapters';

const App = createApp(nativeAdapters, { defaultServerUrl: SERVER_URL ?? '', allowsHttp: false });

AppRegistry.registerComponent(appName, () => App);

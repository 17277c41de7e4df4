/** The entry point of the browser preview. */
import { createRoot } from 'react-dom/client';

import { createApp } from '../../src/App';
import { createFakeAdapters, type FakeControls } from '../fakes/fakeAdapters';
import { SERVER_URL } from './addresses';
import { browserStorage } from './browserStorage';

declare global {
  interface Window {
    fakeControls: FakeControls;
  }
}

const { adapters, controls } = createFakeAdapters({
  fetch: (request, init) => fetch(request, init),
  languageTag: navigator.language,
  storage: browserStorage,
});
window.fakeControls = controls;

const App = createApp(adapters, { defaultServerUrl: SERVER_URL, allowsHttp: true });

createRoot(document.getElementById('root')!).render(<App />);

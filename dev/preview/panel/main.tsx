import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { createRoot } from 'react-dom/client';

import type { FakeControls } from '../../fakes/fakeAdapters';
import { LocationSection } from './LocationSection';
import { LoginsSection } from './LoginsSection';
import { NetworkSection } from './NetworkSection';
import { PushSection } from './PushSection';
import { SimulatorSection } from './SimulatorSection';

const queryClient = new QueryClient({ defaultOptions: { queries: { refetchInterval: 2000, retry: false } } });

/** The phone frame, and beside it the dev panel. */
function Preview(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getControls = (): FakeControls => frameRef.current!.contentWindow!.fakeControls;
  return (
    <main>
      <iframe ref={frameRef} title="Phone" src={`./app.html${location.search}`} />
      <aside>
        <LoginsSection />
        <NetworkSection getControls={getControls} />
        <LocationSection getControls={getControls} />
        <PushSection getControls={getControls} />
        <SimulatorSection />
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Preview />
  </QueryClientProvider>,
);

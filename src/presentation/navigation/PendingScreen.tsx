import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';

export function PendingScreen({ route }: { route: { name: string } }): ReactNode {
  return <Screen title={route.name} />;
}

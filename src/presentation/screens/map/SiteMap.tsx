import type { ReactNode } from 'react';

import type { Site } from '../../../data/api/types';

export function SiteMap(_props: { sites: readonly Site[] }): ReactNode {
  return null;
}

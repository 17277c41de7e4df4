import { useMemo } from 'react';

import { useSites } from '../../../data/queries/sites';
import { type Bounds, computeBounds } from '../../../domain/geography';

/** The area of all visible sites, for a map that has nothing of its own to frame yet. */
export function useSiteBounds(): Bounds | null {
  const sites = useSites().data;
  return useMemo(() => computeBounds(sites ?? []), [sites]);
}

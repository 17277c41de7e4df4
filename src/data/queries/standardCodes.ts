import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';

export type StandardCode = Schemas['StandardCodeResponse'];

/** The HJ 212 codes. The server names them in the app's `language`. */
export function useStandardCodes(language: string): UseQueryResult<StandardCode[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['standardCodes', language],
    queryFn: async () => (await getData(api.GET('/hj212/codes'))).items,
  });
}

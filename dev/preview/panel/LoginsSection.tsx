import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SERVER_URL } from '../addresses';

interface Login {
  name: string;
  role: string;
  identifier: string;
  latestCode: string | null;
}

export function LoginsSection(): ReactNode {
  const { data: logins } = useQuery<Login[]>({
    queryKey: ['logins'],
    queryFn: async () => (await fetch(`${SERVER_URL}/dev/logins`)).json(),
  });
  return (
    <section>
      <h2>Test logins and their latest code</h2>
      {logins?.map(login => (
        <div key={login.identifier} className="row">
          <span>
            <code>{login.identifier}</code> {login.name} ({login.role})
          </span>
          <code>{login.latestCode ?? '–'}</code>
        </div>
      )) ?? 'Waiting for the server…'}
    </section>
  );
}

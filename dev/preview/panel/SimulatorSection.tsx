import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SIMULATOR_URL } from '../addresses';

interface SimulatedSite {
  key: string;
  name: string;
  scenario: string;
  scenarios: string[];
}

export function SimulatorSection(): ReactNode {
  const { data: sites, refetch } = useQuery<SimulatedSite[]>({
    queryKey: ['simulatedSites'],
    queryFn: async () => (await fetch(`${SIMULATOR_URL}/sites`)).json(),
  });

  async function setScenario(siteKey: string, scenario: string): Promise<void> {
    await fetch(`${SIMULATOR_URL}/sites/${siteKey}/scenario`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ scenario }),
    });
    await refetch();
  }

  return (
    <section>
      <h2>Gateway simulator</h2>
      {sites?.map(site => (
        <label key={site.key} className="row">
          {site.name}
          <select value={site.scenario} onChange={event => setScenario(site.key, event.target.value)}>
            {site.scenarios.map(scenario => (
              <option key={scenario}>{scenario}</option>
            ))}
          </select>
        </label>
      )) ?? 'Waiting for the simulator…'}
    </section>
  );
}

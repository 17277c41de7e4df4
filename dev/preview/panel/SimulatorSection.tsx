import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SIMULATOR_URL } from '../addresses';

const SCENARIO_LABELS = {
  normal: 'Normal',
  high_level: 'High level',
  pump_fault: 'Pump fault',
  pump_fault_high_level: 'Fault and high level',
  low_oxygen: 'Low oxygen',
  high_ammonia: 'High ammonia',
  high_ph: 'High pH',
  low_pressure: 'Low pressure',
  silent: 'Silent site',
};

const COMMAND_MODE_LABELS = { execute: 'Run commands', refuse: 'Refuse commands', ignore: 'Ignore commands' };

interface SimulatedSite {
  key: string;
  name: string;
  scenario: keyof typeof SCENARIO_LABELS;
  scenarios: (keyof typeof SCENARIO_LABELS)[];
  commandMode: keyof typeof COMMAND_MODE_LABELS | null;
}

const NAME_STYLE = { flex: 1 };
const CONTROL_STYLE = { width: 124 };

export function SimulatorSection(): ReactNode {
  const { data: sites, refetch } = useQuery<SimulatedSite[]>({
    queryKey: ['simulatedSites'],
    queryFn: async () => (await fetch(`${SIMULATOR_URL}/sites`)).json(),
  });

  async function updateSite(site: SimulatedSite, setting: string, body: object): Promise<void> {
    await fetch(`${SIMULATOR_URL}/sites/${site.key}/${setting}`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    await refetch();
  }

  return (
    <section>
      <h2>Gateway simulator</h2>
      {sites?.map(site => (
        <div key={site.key} className="row">
          <span style={NAME_STYLE}>{site.name}</span>
          <select
            aria-label={`Scenario of ${site.name}`}
            style={CONTROL_STYLE}
            value={site.scenario}
            onChange={event => updateSite(site, 'scenario', { scenario: event.target.value })}
          >
            {site.scenarios.map(scenario => (
              <option key={scenario} value={scenario}>
                {SCENARIO_LABELS[scenario]}
              </option>
            ))}
          </select>
          {site.commandMode ? (
            <select
              aria-label={`Commands of ${site.name}`}
              style={CONTROL_STYLE}
              value={site.commandMode}
              onChange={event => updateSite(site, 'command-mode', { commandMode: event.target.value })}
            >
              {Object.entries(COMMAND_MODE_LABELS).map(([mode, label]) => (
                <option key={mode} value={mode}>
                  {label}
                </option>
              ))}
            </select>
          ) : (
            <span style={CONTROL_STYLE}>HJ 212</span>
          )}
        </div>
      )) ?? 'Waiting for the simulator…'}
    </section>
  );
}

import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { openTab, pressButton, renderApp, user } from '../../../../dev/testing/renderApp';

const COUNTS = { critical: 0, warning: 1, info: 0 };

async function openAnalysis() {
  const server = new InMemoryServer();
  server.handle('get', '/alarms/analysis', ({ query }) => ({
    from: query.get('from') ?? '2027-01-04',
    to: query.get('to') ?? '2027-01-10',
    totalCount: 1,
    countsByLevel: COUNTS,
    countsByDay: [{ date: '2027-01-04', count: 1, countsByLevel: COUNTS }],
    countsBySite: [],
    topPoints: [],
    meanTimeToCloseS: null,
    repeatingPoints: [],
    longOpenCount: 0,
    longOpenAlarms: [],
  }));
  const app = await renderApp(server);
  await openTab('Alarms');
  await pressButton('Alarm analysis');
  await screen.findByText('By day');
  return { server, ...app };
}

async function openRangePicker() {
  await openAnalysis();
  await user.press(screen.getByRole('tab', { name: 'Custom' }));
}

test('a custom range can be picked backwards across months', async () => {
  await openRangePicker();

  await pressButton('Jan 2, 2027');
  await pressButton('Previous month');
  await pressButton('Dec 30, 2026');
  await pressButton('Show 4 days');

  expect(await screen.findByText('Dec 30, 2026 – Jan 2, 2027')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Custom' })).toBeSelected();
});

test('a day that would make the range longer than 90 days is disabled', async () => {
  await openRangePicker();

  await pressButton('Jan 2, 2027');
  for (let index = 0; index < 3; index++) {
    await pressButton('Previous month');
  }

  expect(screen.getByRole('button', { name: 'Oct 5, 2026' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Oct 4, 2026' })).toBeDisabled();
});

test('a future day is disabled', async () => {
  await openRangePicker();

  expect(await screen.findByRole('button', { name: 'Jan 12, 2027' })).toBeDisabled();
});

test('a refused export shows the reason', async () => {
  const { server } = await openAnalysis();
  server.handle('get', '/alarms/export', () => {
    throw new Refusal(500, 'internal_error', 'The server hit a problem. Try again.');
  });

  await pressButton('Export alarms as CSV');

  expect(await screen.findByText('The server hit a problem. Try again.')).toBeOnTheScreen();
});

test('export is disabled with the reason while the phone is offline', async () => {
  const { controls } = await openAnalysis();

  act(() => controls.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Export alarms as CSV' })).toBeDisabled();
  expect(screen.getByText('Exporting needs a connection to the server.')).toBeOnTheScreen();
});

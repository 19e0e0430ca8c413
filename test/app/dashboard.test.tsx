import { fireEvent, screen } from '@testing-library/react-native';
import { STORM } from './support/inMemoryServer.ts';
import {
  createPhone,
  fillField,
  launchWithVineyard,
  openTab,
  signIn,
  signOut,
  tapButton,
} from './support/phone.tsx';

it('lists the most urgent vineyard first', async () => {
  const { server, user, launchApp } = createPhone();
  server.addVineyard(user, { name: 'A dry field' });
  server.addVineyard(user, { name: 'B wet field', periods: [STORM] });
  await launchApp();
  expect(screen.getAllByText(/ field$/)[0]).toHaveTextContent('B wet field');
});

it('shows the verdict with its deadline and window', async () => {
  await launchWithVineyard({ periods: [STORM] });
  await tapButton(/Spray by tomorrow 16:00/);
  expect(screen.getByText('Best window: tomorrow 05:00–16:00')).toBeVisible();
});

it('reads out the touched day of the timeline', async () => {
  await launchWithVineyard({ periods: [STORM] });
  await tapButton(/River Terrace/);
  const chart = screen.getByLabelText(/^Downy mildew timeline/);
  // 15 days of 20 points follow the 30-point axis, so tomorrow spans 190 to 210.
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 200 } });
  expect(screen.getByText('Tomorrow: 9 mm, 6 wet hours, risk 0.25, cover 0.00')).toBeVisible();
});

it.each([
  ['Phenology', 'This season’s stages'],
  ['Insects', 'Log an insecticide'],
  ['Abiotic', 'Water stress'],
  ['Nutrients', 'Phosphorus'],
  ['Weeds', 'Log weeding'],
])('shows the %s tab', async (tabName, expectedText) => {
  await launchWithVineyard();
  await tapButton(/River Terrace/);
  await openTab(tabName);
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('acknowledges an alarm and keeps it listed', async () => {
  await launchWithVineyard({ periods: [STORM] });
  await openTab('Alarms');
  await tapButton('Acknowledge');
  expect(screen.getByText('Acknowledged')).toBeVisible();
});

it("opens the alarm's own disease", async () => {
  await launchWithVineyard({ periods: [STORM] });
  await openTab('Alarms');
  await tapButton(/^Black rot/);
  expect(screen.getByLabelText(/^Black rot timeline/)).toBeVisible();
});

it('opens the right tab from a notification', async () => {
  const { vineyard, tapNotification } = await launchWithVineyard({
    periods: [{ from: '06-14T03', hours: 2, tempC: -2 }],
  });
  await tapNotification({ kind: 'alarm', vineyard_id: vineyard.id, model: 'frost' });
  expect(screen.getByText('Frost from tomorrow 03:00')).toBeVisible();
});

it('converts a rain gauge reading from inches', async () => {
  const { server } = await launchWithVineyard({}, { units: 'imperial' });
  await tapButton(/River Terrace/);
  await tapButton(/Rain gauge/);
  await fillField('Rain on that day (in)', '0,5');
  await tapButton('Save observation');
  expect(server.observations).toEqual([
    { kind: 'rain', date: '2024-06-13', rain_mm: expect.closeTo(12.7) },
  ]);
});

it('reports alarms as unknown while a vineyard has weather but no run', async () => {
  const { server, launchApp } = await launchWithVineyard();
  server.vineyards[0].verdict = null;
  await launchApp();
  await openTab('Alarms');
  expect(screen.getByText('Alarms are unknown')).toBeVisible();
});

describe('after a cold start', () => {
  it('without a signal, a dashboard that was never opened shows with its timestamp', async () => {
    const { server, launchApp } = await launchWithVineyard({ periods: [STORM] });
    server.isOffline = true;
    await launchApp();
    await tapButton(/River Terrace/);
    expect(screen.getByText('Best window: tomorrow 05:00–16:00')).toBeVisible();
    expect(screen.getByText('Offline. Showing data as of today 08:00.')).toBeVisible();
  });

  it('with a slow server, the cached alarms show at once', async () => {
    const { server, launchApp } = await launchWithVineyard({ periods: [STORM] });
    server.delayMs = 60_000;
    await launchApp();
    await openTab('Alarms');
    expect(screen.getByText('Downy mildew')).toBeVisible();
  });

  it('a 12 h old cache does not read as all clear', async () => {
    const { server, launchApp } = await launchWithVineyard();
    Object.assign(server, { isOffline: true, nowMs: server.nowMs + 12 * 3_600_000 });
    await launchApp();
    await tapButton(/Risk unknown/);
    expect(screen.queryByText(/^Low|No alarm/)).toBeNull();
    await tapButton('Back');
    await openTab('Alarms');
    expect(screen.getByText('Alarms are unknown')).toBeVisible();
  });

  it('a spray order from 12 h old data shows its timestamp on the card', async () => {
    const { server, launchApp } = await launchWithVineyard({ periods: [STORM] });
    Object.assign(server, { isOffline: true, nowMs: server.nowMs + 12 * 3_600_000 });
    await launchApp();
    expect(screen.getByText('Data as of today 08:00')).toBeVisible();
  });

  it("another account sees nothing of the previous account's cache", async () => {
    const { server, launchApp } = await launchWithVineyard();
    server.addUser({ email: 'marco@example.com' });
    await signOut();
    await signIn('marco@example.com');
    server.isOffline = true;
    await launchApp();
    expect(screen.getByText('No vineyards yet')).toBeVisible();
  });
});

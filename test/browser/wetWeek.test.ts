import { expect, it } from 'vitest';
import { createHours } from '../support/testBackend.ts';
import { setUpBrowserApp } from './support/browserApp.ts';

const { backend, openApp } = setUpBrowserApp();

/** Checks the card, the dashboard and the downy mildew alarm, and returns to the vineyard list. */
async function expectVerdictEverywhere(app, headline, { isAlarmOpen }) {
  await app.returnToForeground();
  await app.expectText(headline);
  await app.tapButton(/River Terrace/);
  await app.expectText('Infections');
  await app.expectText(headline);
  await app.tapButton('Back');
  await app.openTab('Alarms');
  const downyAlarms = app.page.getByRole('button', { name: /^Downy mildew/ });
  await expect
    .poll(() => downyAlarms.allInnerTexts())
    .toEqual(isAlarmOpen ? [expect.stringContaining(headline)] : []);
  await app.openTab('Vineyards');
}

async function advanceTo(vineyard, now, hours = []) {
  await backend.setClock(now);
  await backend.setWeather(vineyard, hours);
}

it('keeps the card, the dashboard and the alarm list in agreement through a wet week', async () => {
  const { grower, vineyard } = await backend.createGrowerWithVineyard({ black_rot_advice: false });
  const app = await openApp(grower);
  await expectVerdictEverywhere(app, 'Low risk, no spray needed', { isAlarmOpen: false });

  // 12 mm is forecast from 18:00 local time tomorrow.
  await advanceTo(
    vineyard,
    '2024-06-13T09:00Z',
    createHours('2024-06-14T16:00Z', 8, { rain_mm: 1.5 }),
  );
  await expectVerdictEverywhere(app, 'Spray by tomorrow 16:00', { isAlarmOpen: true });

  await advanceTo(vineyard, '2024-06-14T06:30Z');
  await app.tapButton(/Spray by today 16:00/);
  await app.tapButton('Log a spray');
  await app.tapButton('Copper');
  await app.fillField('Dose', '2');
  await app.tapButton('Save operation');
  await app.expectText('Protected until');
  await app.tapButton('Back');
  await expectVerdictEverywhere(app, 'Protected until Fri 21 June 08:00', { isAlarmOpen: false });

  // The storm brings 72 mm instead, and rains on long after it has washed the copper off.
  await advanceTo(
    vineyard,
    '2024-06-15T17:00Z',
    createHours('2024-06-14T16:00Z', 24, { rain_mm: 3 }),
  );
  await expectVerdictEverywhere(app, 'Spray as soon as it is dry', { isAlarmOpen: true });

  // A repeat spray on a rainy day takes four taps from the verdict.
  await app.tapButton(/River Terrace/);
  await app.expectText('was washed off today at 00:00');
  await app.tapButton('Log a spray');
  await app.tapButton('Copper');
  await app.tapButton('Just now');
  await app.tapButton('Save operation');
  await app.expectText('It outlasted the cover.');
  await app.tapButton('Back');
  await expectVerdictEverywhere(app, 'Scout for oil spots from', { isAlarmOpen: false });
});

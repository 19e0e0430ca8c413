import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createHours, createSprayInput, STORM_HOURS } from '../support/testBackend.ts';
import { setUpBrowserApp } from './support/browserApp.ts';

const { backend, openApp } = setUpBrowserApp();

const OWN_PRODUCT = {
  name: 'Own copper',
  category: 'protection',
  targets: ['downy'],
  persistence_days: 10,
  rainfastness_mm: 15,
};

async function openVineyardEditor(areaText) {
  const grower = await backend.createUser();
  const app = await openApp(grower);
  await app.tapButton('Add your first vineyard');
  await app.fillField('Name', 'River Terrace');
  await app.fillField('Area (ha)', areaText);
  await app.selectOption('Variety', 'Merlot');
  await app.fillField('Location (latitude, longitude)', '45.07, 7.68');
  return { app, grower };
}

async function startSprayRecord(app) {
  await app.openTab('Register');
  await app.tapButton('Add operation');
  await app.tapButton('Copper');
  await app.fillField('Dose', '1,5');
}

it('1. shows a new grower the empty state', async () => {
  const app = await openApp(null);
  await app.fillField('E-mail address', ' Anna@Example.com ');
  await app.tapButton('Send me a code');
  await app.expectText('Check your e-mail');
  await app.fillField('Code', backend.services.mail.findLatestCode('anna@example.com').code);
  await app.tapButton('Sign in');
  await app.fillField('Your name', 'Anna Berg');
  await app.tapButton('Continue');
  await app.expectText('Add your first vineyard');
});

it('2. blocks saving a vineyard with area 0', async () => {
  const { app, grower } = await openVineyardEditor('0');
  await app.tapButton('Save vineyard');
  await app.expectText('The area must be more than 0.');
  expect(await grower.listItems('/vineyards')).toEqual([]);
});

it('3. shows the stage and a forecast date of a new Merlot vineyard', async () => {
  const { app } = await openVineyardEditor('3,2');
  await app.tapButton('Save vineyard');
  await app.openTab('Phenology');
  await app.expectText(/^[A-Z][a-z -]+ \(BBCH \d\d\)$/);
  await app.expectText(/\(BBCH \d\d\), expected (tomorrow|(on|around) \w+ \d+ \w+)/);
});

it('4. lists a downy mildew alarm after 12 mm of rain at 14 °C', async () => {
  const { grower } = await backend.createGrowerWithVineyard({
    hours: createHours('2024-06-13T02:00Z', 4, { rain_mm: 3 }),
  });
  const app = await openApp(grower);
  await app.openTab('Alarms');
  await app.tapButton(/^Downy mildew Warning River Terrace/);
  await app.expectText('12 mm of rain, 4 wet hours at 14 °C');
});

it('5. reads coverage 1.0 and resolves the alarm after a spray', async () => {
  const { grower } = await backend.createGrowerWithVineyard({ hours: STORM_HOURS });
  await grower.post('/products', OWN_PRODUCT);
  const app = await openApp(grower);
  await app.openTab('Alarms');
  await app.tapButton(/^Downy mildew Critical/);
  await app.tapButton('Log a spray');
  await app.tapButton('Own copper');
  await app.fillField('Dose', '2');
  await app.tapButton('Save operation');
  await app.expectText(/^Cover 1\.00$/);
  await app.tapButton('Back');
  await app.expectNoText(/^Downy mildew$/);
});

it('6. halves the coverage after 20 mm on a rainfastness of 15 mm', async () => {
  const { grower, vineyard } = await backend.createGrowerWithVineyard();
  const { body: product } = await grower.post('/products', OWN_PRODUCT);
  await grower.post(
    '/operations',
    createSprayInput(vineyard, { products: [{ product_id: product.id, dose: 2, unit: 'kg_ha' }] }),
  );
  const app = await openApp(grower);
  await app.tapButton(/River Terrace/);
  await app.tapButton(/Treatment coverage/);
  await app.expectText('Today: cover 1.00');
  await backend.setClock('2024-06-13T13:00Z');
  await backend.setWeather(vineyard, createHours('2024-06-13T10:00Z', 2, { rain_mm: 10 }));
  await app.returnToForeground();
  await app.expectText('Today: cover 0.50, heavy rain halves it');
});

it("7. refuses an operation with tomorrow's date", async () => {
  const { grower } = await backend.createGrowerWithVineyard();
  const app = await openApp(grower);
  await startSprayRecord(app);
  await app.fillField('Date', '2024-06-14');
  await app.tapButton('Save operation');
  await app.expectText('The date cannot be in the future.');
  expect(await grower.listItems('/operations')).toEqual([]);
});

it('8. shows only systemic products for systemic plus fungicide', async () => {
  const app = await openApp(await backend.createUser(), { height: 5_000 });
  await app.openTab('Products');
  await app.tapButton('Filters');
  await app.selectOption('Mobility', 'Systemic');
  await app.selectOption('Function', 'Fungicide');
  await app.tapButton(/^Show \d+ products$/);
  await app.expectText('Tebuconazole');
  const resultTexts = await app.page
    .getByRole('button', { name: /Generic product/ })
    .allInnerTexts();
  expect(resultTexts.filter((text) => !text.includes('Fungicide · systemic'))).toEqual([]);
});

it('9. marks an offline operation as pending and syncs it on reconnect', async () => {
  const { grower } = await backend.createGrowerWithVineyard();
  const app = await openApp(grower);
  await app.openTab('Products');
  await app.expectText('Ametoctradin');
  await app.page.context().setOffline(true);
  await startSprayRecord(app);
  await app.fillField('Area treated (ha)', '0,75');
  await app.tapButton('Save operation');
  await app.expectText('Pending');
  await app.page.context().setOffline(false);
  await app.expectNoText('Pending');
  expect(await grower.listItems('/operations')).toMatchObject([
    { area_ha: 0.75, products: [{ dose: 1.5 }] },
  ]);
});

it("10. lists two growers' alarms for a technician and plans a visit from one", async () => {
  const technician = await backend.createUser('technician');
  for (const name of ['Anna Berg', 'Luca Conti']) {
    const grower = await backend.createUser('grower', name);
    await backend.createVineyard(grower, {
      hours: createHours('2024-06-14T02:00Z', 2, { rain_mm: 6 }),
    });
    await backend.createLink(grower, technician);
  }
  const app = await openApp(technician);
  await app.openTab('Alarms');
  await app.expectText('River Terrace · Anna Berg');
  await app.expectText('River Terrace · Luca Conti');
  await app.tapButton('Add to visit plan');
  await app.tapButton('Save visit');
  await app.expectText('Visit planned for 13 June');
  expect(await technician.listItems('/visits')).toMatchObject([
    { status: 'planned', alarm: { model: 'downy' } },
  ]);
});

it('11. refuses a vineyard in a second lot of the same season', async () => {
  const { grower } = await backend.createGrowerWithVineyard();
  await backend.createVineyard(grower, { name: 'Old Mill', variety_id: 'chardonnay' });
  const manager = await backend.createUser('org_manager');
  const app = await openApp(manager);
  await app.tapButton('Enter an invitation code');
  await app.fillField(
    'Invitation code',
    (await grower.post('/invitations', { role: 'org_manager' })).body.code.toLowerCase(),
  );
  await app.tapButton('Link');
  await app.openTab('Board');
  await app.tapButton('Lots');
  for (const name of ['First lot', 'Second lot']) {
    await app.tapButton('Build a lot');
    await app.fillField('Name of the lot', name);
    await app.selectOption('Variety', 'Merlot');
    await app.expectNoText('Old Mill');
    await app.tapOption(/River Terrace/, 'checkbox');
    await app.tapButton('Save lot');
  }
  await app.expectText('River Terrace is already in another lot for 2024.');
  expect(await manager.listItems('/lots')).toMatchObject([{ name: 'First lot' }]);
});

it('12. exports five operations in the background and hands the file to another app', async () => {
  const { grower, vineyard } = await backend.createGrowerWithVineyard();
  for (let count = 0; count < 5; count++)
    await grower.post('/operations', createSprayInput(vineyard));
  const app = await openApp(grower);
  await app.openTab('Register');
  await app.tapButton('Export');
  await app.tapButton('Start export');
  await app.expectText('Your export is ready');
  await app.tapButton('View');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Open or share'),
  ]);
  expect(parse(await readFile(await download.path()), { bom: true, columns: true })).toHaveLength(
    5,
  );
});

import { SAMPLE_ACCOUNTS } from '@rowrose/dev/src/samples/sampleAccounts.ts';
import { seedSamples } from '@rowrose/dev/src/samples/seedSamples.ts';
import axe from 'axe-core';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpBrowserApp } from './support/browserApp.ts';

// Set SCREENSHOT_DIRECTORY to also save a picture of every audited screen.

const { backend, openApp } = setUpBrowserApp();
const VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 430, height: 932 },
];

/** Lists the text that is truncated, or extends past the screen outside a horizontal scroller. */
function findClippedText() {
  const { document, innerWidth } = globalThis;
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"], [role="radiogroup"]'),
    )
    .filter(
      (element) =>
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > innerWidth + 1,
    )
    .map((element) => element.textContent);
}

/** Waits for `expectedText`, then checks accessibility and clipping. */
async function auditScreen(app, name, expectedText) {
  const { page } = app;
  await app.expectText(expectedText);
  await page.evaluate(() =>
    Promise.allSettled(
      globalThis.document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations === 1)
        .map((animation) => animation.finished),
    ),
  );
  await page.evaluate(`window.axe || (() => { ${axe.source} })(); 0`);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  const seriousViolations = violations.filter(({ impact }) =>
    ['serious', 'critical'].includes(impact),
  );
  expect
    .soft(seriousViolations.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html}`))
    .toEqual([]);
  expect.soft(await page.evaluate(findClippedText), name).toEqual([]);
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory)
    await page.screenshot({ path: join(directory, `${page.viewportSize().width}-${name}.png`) });
}

/** Opens a screen with the button `buttonName`, audits it and goes back. */
async function auditPushedScreen(app, buttonName, name, expectedText) {
  await app.tapButton(buttonName);
  await auditScreen(app, name, expectedText);
  await app.tapButton('Back');
}

async function openSampleAccount(accountName, viewport) {
  const { body } = await backend
    .createClient()
    .post('/dev/session', { email: SAMPLE_ACCOUNTS[accountName].email });
  return openApp({ ...backend.createClient(body.token), token: body.token }, viewport);
}

describe.each(VIEWPORTS)('at $width points', (viewport) => {
  beforeAll(async () => {
    await backend.queryRows('DELETE FROM users');
    await backend.setClock('2024-06-13T08:00Z');
    await seedSamples(backend.services, backend.services.weather);
  });

  it("a new grower's screens pass the audit", async () => {
    const app = await openApp(null, viewport);
    const email = `new-${viewport.width}@example.com`;
    await auditScreen(app, 'new-sign-in', 'Do I spray');
    await app.fillField('E-mail address', email);
    await app.tapButton('Send me a code');
    await auditScreen(app, 'new-code', 'Check your e-mail');
    await app.fillField('Code', backend.services.mail.findLatestCode(email).code);
    await app.tapButton('Sign in');
    await auditScreen(app, 'new-role', 'Welcome');
    await app.fillField('Your name', 'Anna Berg');
    await app.tapButton('Continue');
    await auditScreen(app, 'new-vineyards', 'No vineyards yet');
    await app.tapButton('Add your first vineyard');
    await app.tapButton('Save vineyard');
    await auditScreen(app, 'new-vineyard-errors', 'Enter a name.');
  });

  it('the dashboard passes the audit', async () => {
    const app = await openSampleAccount('grower', viewport);
    await auditScreen(app, 'dashboard-0-vineyards', 'River Terrace');
    await app.tapButton(/River Terrace/);
    await auditScreen(app, 'dashboard-diseases', 'Log a spray');
    await auditPushedScreen(app, /Treatment coverage/, 'dashboard-coverage', 'Lasts an estimated');
    await auditPushedScreen(app, /^Symptoms/, 'observation-symptoms', 'What did you see?');
    await auditPushedScreen(app, /Past observations/, 'observation-list', 'found nothing');
    await auditPushedScreen(app, /How this is worked out/, 'dashboard-notes', 'Baldacci');
    await auditPushedScreen(app, 'Edit vineyard', 'editor-vineyard', 'Soil texture');
    for (const [tab, text] of Object.entries({
      Phenology: 'season’s stages',
      Insects: 'Vine mealybug',
      Abiotic: 'Frost',
      Nutrients: 'Phosphorus',
      Weeds: 'Log weeding',
    })) {
      await app.openTab(tab);
      await auditScreen(app, `tab-${tab.toLowerCase()}`, text);
    }
  });

  it("a grower's records and settings pass the audit", async () => {
    const app = await openSampleAccount('grower', viewport);
    await app.openTab('Alarms');
    await auditScreen(app, 'dashboard-1-alarms', 'Acknowledge');
    await app.openTab('Register');
    await auditScreen(app, 'records-register', 'Trifloxystrobin');
    await auditPushedScreen(app, 'Add operation', 'editor-operation-new', 'Last mix');
    await auditPushedScreen(app, /^Spray/, 'editor-operation-edit', 'Label maximum');
    await app.tapButton('Export');
    await app.tapButton('Start export');
    await auditScreen(app, 'records-export', 'Your export is ready');
    await app.tapButton('Dismiss');
    await app.tapButton('Back');
    await app.openTab('Products');
    await auditScreen(app, 'records-products', 'Ametoctradin');
    await app.tapButton(/Azoxystrobin/);
    await auditPushedScreen(app, 'Copy and correct', 'editor-product', 'Acts against');
    await auditScreen(app, 'records-product-detail', 'How long it lasts');
    await app.tapButton('Back');
    await app.tapButton('Filters');
    await auditScreen(app, 'records-product-filters', 'Mode of action');
    await app.openTab('Settings');
    await auditScreen(app, 'settings', 'Notifications');
    await auditPushedScreen(app, /^Credits/, 'settings-credits', 'Licence Ouverte');
    await auditPushedScreen(app, /Sofia Gallo/, 'settings-name', 'Your name');
    await app.tapButton(/^Sharing/);
    await app.tapButton('Make an invitation code');
    await auditScreen(app, 'settings-invitation', 'Who is it for?');
    await auditPushedScreen(app, 'Make the code', 'settings-invitation-code', 'It works once');
    await auditScreen(app, 'settings-sharing', 'Unused codes');
  });

  it("a technician's screens pass the audit", async () => {
    const app = await openSampleAccount('technician', viewport);
    await auditScreen(app, 'technician-vineyards', 'Bricco Alto');
    await app.openTab('Alarms');
    await auditScreen(app, 'technician-alarms', 'Add to visit plan');
    await app.tapButton('Add to visit plan');
    await app.tapButton('Save visit');
    await app.openTab('Visits');
    await auditScreen(app, 'technician-visits', /alarm: critical/);
    await auditPushedScreen(app, /alarm: critical/, 'technician-visit-editor', 'Recommendation');
  });

  it("a manager's screens pass the audit", async () => {
    const app = await openSampleAccount('manager', viewport);
    await app.openTab('Board');
    await auditScreen(app, 'manager-members', '3 vineyards');
    await app.tapButton('Targets');
    await app.tapButton('Set a target');
    await app.selectOption('Kind of target', 'Treatment limit');
    await app.fillField('Target (sprays per vineyard)', '8');
    await app.tapButton('Save target');
    await auditScreen(app, 'manager-targets', '3 so far');
    await app.tapButton('Lots');
    await app.tapButton('Build a lot');
    await app.fillField('Name of the lot', 'Early Merlot');
    await app.selectOption('Variety', 'Merlot');
    await app.tapButton('Select all free');
    await auditScreen(app, 'manager-lot-editor', '2 selected');
    await app.tapButton('Save lot');
    await auditScreen(app, 'manager-lots', '2 vineyards · 5.3 ha');
    await app.tapButton('Deliveries');
    await app.tapButton('Plan a delivery');
    await app.fillField('Expected weight (t)', '42,5');
    await auditScreen(app, 'manager-delivery-editor', 'Expected weight');
    await app.tapButton('Save delivery');
    await auditScreen(app, 'manager-deliveries', 'Early Merlot · 42.5 t');
  });

  it('the empty, offline and stale states pass the audit', async () => {
    await auditScreen(
      await openApp(await backend.createUser('technician'), viewport),
      'state-unlinked',
      'No vineyards linked yet',
    );
    const winterApp = await openSampleAccount('southernGrower', viewport);
    await auditPushedScreen(winterApp, /Creek Block/, 'state-harvested', 'The season is over');
    const app = await openSampleAccount('neighbour', viewport);
    await auditPushedScreen(app, /Bricco Alto/, 'state-no-spray-record', 'Log your last spray');
    await app.page.route(`${app.apiUrl}/{vineyards,alarms,links}**`, (route) => route.abort());
    await backend.setClock('2024-06-14T08:00Z');
    await auditScreen(app, 'state-offline-vineyards', 'Risk unknown');
    await auditPushedScreen(app, /Chapel Field/, 'state-offline-dashboard', 'Do not rely on them');
    await app.openTab('Settings');
    await auditPushedScreen(app, /^Sharing/, 'state-no-connection', 'No connection');
  });
});

import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createSprayInput } from '../support/testBackend.ts';
import { setUpBrowserApp } from './support/browserApp.ts';

const { backend, openApp } = setUpBrowserApp();

async function editDose(app, doseText) {
  await app.tapButton(/^Spray/);
  await app.fillField('Dose', doseText);
  await app.tapButton('Save operation');
  await app.expectText(`Copper ${doseText} kg/ha`);
}

it('ends at the later dose on both phones, with the offline one in the notes', async () => {
  const { grower, vineyard } = await backend.createGrowerWithVineyard();
  await grower.post(
    '/operations',
    createSprayInput(vineyard, {
      products: [{ product_id: 'generic-copper', dose: 1, unit: 'kg_ha' }],
    }),
  );
  const phones = [await openApp(grower), await openApp(grower)];
  for (const phone of phones) {
    await phone.openTab('Register');
    await phone.expectText('Copper 1 kg/ha');
  }

  await phones[0].page.context().setOffline(true);
  await editDose(phones[0], '2');
  await editDose(phones[1], '3');
  await phones[0].page.context().setOffline(false);
  for (const phone of phones) await phone.expectNoText('Pending');

  for (const phone of phones) {
    await phone.returnToForeground();
    await phone.expectText(/^Copper 3 kg\/ha$/);
    await phone.expectText(/^Replaced version of .*: Copper 2 kg\/ha\.$/);
  }
});

it('stores 200 queued operations once each while a tenth of the replies are dropped', async () => {
  const { grower, vineyard } = await backend.createGrowerWithVineyard();
  const { body: template } = await grower.post(
    '/operations',
    createSprayInput(vineyard, { notes: 'Calm' }),
  );
  const operations = Array.from({ length: 200 }, () => ({ ...template, id: randomUUID() }));
  const rows = operations.map((operation) => [
    `queue:v1:${grower.id}:${operation.id}`,
    JSON.stringify({ action: 'save', operation, baseUpdatedAt: null, refusal: null }),
  ]);
  const { page, apiUrl } = await openApp(grower);

  const randomDigits = fc.sample(fc.noBias(fc.nat(9)), { seed: 6, numRuns: 1_000 });
  let droppedCount = 0;
  await page.route(`${apiUrl}/operations/*`, async (route) => {
    if (randomDigits.pop() !== 0) return route.continue();
    await route.fetch();
    droppedCount++;
    return route.abort();
  });
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    rows,
  );
  await page.reload();

  const countQueuedRows = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('queue:')).length);
  await expect.poll(countQueuedRows, { timeout: 150_000 }).toBe(0);
  const stored = await grower.listItems('/operations?limit=1000');
  expect(droppedCount).toBeGreaterThan(10);
  expect(stored.map(({ id, notes }) => `${id} ${notes}`).sort()).toEqual(
    [template, ...operations].map(({ id }) => `${id} Calm`).sort(),
  );
});

import { beforeEach, describe, expect, it } from 'vitest';
import { createSprayInput, setUpTestBackend } from '../support/testBackend.ts';

const backend = setUpTestBackend();
let grower;
let vineyard;
let manager;
let link;

function createLot(fields) {
  return manager.post('/lots', {
    name: 'Merlot',
    season: 2024,
    vineyard_ids: [vineyard.id],
    ...fields,
  });
}

async function measureTarget(metric, season = 2024) {
  return (await manager.post('/targets', { metric, value: 10, season })).body.actual;
}

beforeEach(async () => {
  ({ grower, vineyard } = await backend.createGrowerWithVineyard());
  manager = await backend.createUser('org_manager');
  link = await backend.createLink(grower, manager);
});

describe('lots', () => {
  it('take a vineyard once when two requests arrive at the same moment', async () => {
    const responses = await Promise.all([createLot(), createLot()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await manager.listItems('/lots')).toHaveLength(1);
  });

  it('take the same vineyard in another season', async () => {
    await createLot();
    expect((await createLot({ season: 2025 })).status).toBe(201);
  });

  it("lose a member's vineyards when the link ends", async () => {
    await createLot();
    await grower.delete(`/links/${link.id}`);
    expect(await manager.listItems('/lots')).toMatchObject([{ vineyard_ids: [], area_ha: 0 }]);
  });

  it('have delivery slots', async () => {
    const { body: lot } = await createLot();
    await manager.post('/deliveries', { lot_id: lot.id, date: '2024-09-20', expected_t: 12.5 });
    expect(await manager.listItems('/deliveries?season=2024')).toMatchObject([
      { lot_name: 'Merlot', expected_t: 12.5 },
    ]);
  });
});

describe('target progress', () => {
  function logHarvest(fields, harvestedVineyard = vineyard) {
    return grower.post(
      '/operations',
      createSprayInput(harvestedVineyard, { type: 'harvest', products: [], ...fields }),
    );
  }

  it('is null without records', async () => {
    expect(await measureTarget('yield_t_ha')).toBeNull();
  });

  it.each([
    ['yield_t_ha', (10 + 24) / 4],
    ['sugar_brix', (20 * 1 + 24 * 3) / 4],
  ])('for %s is %f', async (metric, expected) => {
    await logHarvest({ area_ha: 1, harvest_t: 10, harvest_brix: 20 });
    await logHarvest({ area_ha: 3, harvest_t: 24, harvest_brix: 24 });
    expect(await measureTarget(metric)).toBe(expected);
  });

  it('counts two half-area sprays as one treatment', async () => {
    for (const area_ha of [5, 2.5, 2.5])
      await grower.post('/operations', createSprayInput(vineyard, { area_ha }));
    expect(await measureTarget('treatments_max')).toBe(2);
  });

  it('assigns a southern November spray to the next harvest year', async () => {
    const southernVineyard = await backend.createVineyard(grower, { lat: -34.5, lon: 138.9 });
    await grower.post('/operations', createSprayInput(southernVineyard, { date: '2023-11-10' }));
    expect([
      await measureTarget('treatments_max', 2023),
      await measureTarget('treatments_max', 2024),
    ]).toEqual([null, 1]);
  });
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSprayInput, setUpTestBackend, VINEYARD_FIELDS } from '../support/testBackend.ts';

const backend = setUpTestBackend();

// prettier-ignore
const EDGE_VALUES = [
  null, true, '', ' ', '\0', '\uD800', "'; DROP TABLE users; --", '😀', 'x'.repeat(30_000), [], [null], [''], {},
  0, -1, 0.5, 5e-324, 1e308, 2 ** 31, '0000-01-01', '1900-01-01', '9999-12-31', '1900-01-01T00:00:00+23:59', '24:00',
];

it('answers no edge value in any field with a 5xx, and can read back what it accepted', async () => {
  const { grower, vineyard } = await backend.createGrowerWithVineyard();
  const product = {
    name: 'Own',
    category: 'protection',
    targets: ['downy'],
    persistence_days: 7,
    rainfastness_mm: 20,
    max_dose: 2,
    max_dose_unit: 'kg_ha',
    n_pct: 1,
  };
  const createBodies = () => ({
    '/vineyards': {
      ...VINEYARD_FIELDS,
      planting_year: 2000,
      training: 'Guyot',
      expected_yield_t_ha: 9,
    },
    '/operations': createSprayInput(vineyard, {
      notes: '',
      water_l_ha: 400,
      start_time: '07:00',
      harvest_t: 1,
      base_updated_at: null,
    }),
    '/products': product,
    [`/vineyards/${vineyard.id}/observations`]: { kind: 'rain', date: '2024-06-10', rain_mm: 3 },
  });
  const fields = Object.entries(createBodies()).flatMap(([path, body]) =>
    Object.keys(body).map((name) => [path, name]),
  );

  const property = fc.asyncProperty(
    fc.constantFrom(...fields),
    fc.constantFrom(...EDGE_VALUES),
    async ([path, name], value) => {
      expect(
        (await grower.post(path, { ...createBodies()[path], [name]: value })).status,
      ).toBeLessThan(500);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 2_000, unbiased: true });
  for (const path of [...Object.keys(createBodies()), `/vineyards/${vineyard.id}/outputs`]) {
    expect((await grower.get(`${path}?limit=1000`)).status, path).toBe(200);
  }
});

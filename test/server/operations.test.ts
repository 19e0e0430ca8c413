import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createHours,
  createSprayInput,
  STORM_HOURS,
  setUpTestBackend,
} from '../support/testBackend.ts';

const backend = setUpTestBackend();
let grower;
let vineyard;
let spray;

/** An edit of `spray` with a new dose, made at `time` in Rome. */
function createEdit(dose, time, fields = {}) {
  return {
    ...spray,
    products: [{ ...spray.products[0], dose }],
    updated_at: `2024-06-13T${time}:00+02:00`,
    base_updated_at: spray.updated_at,
    ...fields,
  };
}

function sendEdit(edit) {
  return grower.put(`/operations/${edit.id}`, edit);
}

beforeEach(async () => {
  await backend.setClock('2024-06-13T18:00Z');
  ({ grower, vineyard } = await backend.createGrowerWithVineyard({ hours: STORM_HOURS }));
  spray = createSprayInput(vineyard, {
    notes: 'Calm morning',
    updated_at: '2024-06-13T06:00:00.000Z',
  });
});

describe('coverage', () => {
  const getCoverage = async () => (await backend.getOutput(grower, vineyard, 'downy')).coverage;

  it('is 1 and the alarm resolved by the time that the save is answered', async () => {
    await grower.post('/operations', spray);
    expect([await getCoverage(), await backend.findAlarm(grower, 'downy')]).toEqual([1, undefined]);
  });

  it('follows a back-dating edit', async () => {
    await grower.post('/operations', spray);
    await sendEdit(createEdit(2, '10:00', { date: '2024-06-06' }));
    expect(await getCoverage()).toBe(0.25);
  });

  it('falls to 0 and the alarm reopens when the spray is deleted', async () => {
    await grower.post('/operations', spray);
    await grower.delete(`/operations/${spray.id}`);
    expect([await getCoverage(), (await backend.findAlarm(grower, 'downy')).level]).toEqual([
      0,
      'critical',
    ]);
  });

  it.each([
    ['18:30', 1],
    ['07:00', 0.5],
  ])('after morning rain, for a spray first saved at %s, is %f', async (time, expectedCoverage) => {
    await backend.setWeather(vineyard, createHours('2024-06-13T07:00Z', 3, { rain_mm: 10 }));
    await grower.post('/operations', createEdit(2, time));
    expect(await getCoverage()).toBe(expectedCoverage);
  });
});

describe('validation', () => {
  it.each([
    ['date', { date: '2024-06-14' }],
    ['date', { date: '2024-02-30' }],
    ['start_time', { start_time: '23:30' }],
    ['area_ha', { area_ha: 5.01 }],
    ['area_ha', { area_ha: 0 }],
    ['products', { products: [] }],
    ['products.0.dose', { products: [{ product_id: 'generic-copper', dose: 0, unit: 'kg_ha' }] }],
    ['products.0.product_id', { products: [{ product_id: 'unknown', dose: 1, unit: 'kg_ha' }] }],
  ])('refuses the field %s in %j', async (field, fields) => {
    expect(await grower.post('/operations', { ...spray, ...fields })).toMatchObject({
      status: 422,
      body: { fields: { [field]: expect.any(String) } },
    });
  });

  it("takes today from the vineyard's time zone", async () => {
    await backend.setClock('2024-06-13T22:30Z');
    expect((await grower.post('/operations', { ...spray, date: '2024-06-14' })).status).toBe(200);
  });

  it('accepts a dose over the label maximum', async () => {
    expect((await sendEdit(createEdit(50, '10:00'))).status).toBe(200);
  });

  it('accepts an edit of a stored record after its vineyard shrinks', async () => {
    await grower.post('/operations', spray);
    await grower.put(`/vineyards/${vineyard.id}`, { ...vineyard, area_ha: 4 });
    expect((await sendEdit(createEdit(3, '10:00'))).status).toBe(200);
  });
});

describe('a repeated request', () => {
  it('leaves one row and unchanged notes', async () => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => grower.post('/operations', spray)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await grower.listItems('/operations')).toMatchObject([{ notes: 'Calm morning' }]);
  });

  it('changes nothing after a later edit', async () => {
    await grower.post('/operations', spray);
    const { body: edited } = await sendEdit(createEdit(3, '10:00'));
    expect((await grower.post('/operations', spray)).body).toEqual(edited);
  });

  it('does not restore a deleted operation', async () => {
    await grower.post('/operations', spray);
    await grower.delete(`/operations/${spray.id}`);
    expect((await grower.post('/operations', spray)).status).toBe(200);
    expect(await grower.listItems('/operations')).toEqual([]);
  });

  it('to delete succeeds', async () => {
    await grower.post('/operations', spray);
    await grower.delete(`/operations/${spray.id}`);
    expect((await grower.delete(`/operations/${spray.id}`)).status).toBe(204);
  });
});

describe('edits', () => {
  beforeEach(() =>
    grower.post('/operations', { ...spray, products: [{ ...spray.products[0], dose: 1 }] }),
  );

  it('leave the notes alone without a conflict', async () => {
    expect((await sendEdit(createEdit(2, '10:00'))).body.notes).toBe('Calm morning');
  });

  it.each([
    [
      'first',
      [
        [2, '10:00'],
        [3, '10:05'],
      ],
    ],
    [
      'last',
      [
        [3, '10:05'],
        [2, '10:00'],
      ],
    ],
  ])('end at the later dose when the earlier one arrives %s', async (_, edits) => {
    for (const [dose, time] of [...edits, ...edits]) await sendEdit(createEdit(dose, time));
    expect(await grower.listItems('/operations')).toMatchObject([
      {
        products: [{ dose: 3 }],
        notes: 'Calm morning\nReplaced version of 13 June 2024, 10:00: Copper 2 kg/ha.',
      },
    ]);
  });

  it("keep the losing version when the winner's phone edits again without having seen it", async () => {
    const winner = createEdit(3, '10:05');
    await sendEdit(winner);
    await sendEdit(createEdit(2, '10:00'));
    expect(
      (await sendEdit(createEdit(4, '10:10', { base_updated_at: winner.updated_at }))).body.notes,
    ).toContain('Copper 2 kg/ha');
  });

  it('from a fast phone clock do not beat later ones', async () => {
    await sendEdit(createEdit(2, '10:00', { updated_at: '2030-01-01T00:00:00Z' }));
    await backend.setClock('2024-06-13T19:00Z');
    expect((await sendEdit(createEdit(3, '20:30'))).body.products[0].dose).toBe(3);
  });

  it('in any order end at the latest, with each other dose in the notes once', async () => {
    const property = fc.asyncProperty(
      fc.shuffledSubarray([11, 12, 13, 14, 11, 13], { minLength: 6 }),
      async (doses) => {
        spray = createSprayInput(vineyard, { updated_at: spray.updated_at });
        let { body: stored } = await grower.post('/operations', spray);
        for (const dose of doses) stored = (await sendEdit(createEdit(dose, `${dose}:00`))).body;
        expect(stored.products[0].dose).toBe(14);
        expect(stored.notes.match(/Copper \d+/g).sort()).toEqual([
          'Copper 11',
          'Copper 12',
          'Copper 13',
        ]);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 10 });
  });
});

it("keeps a product's name and traits after the product changes", async () => {
  const fields = {
    name: 'Own copper',
    category: 'protection',
    targets: ['downy'],
    persistence_days: 10,
    authorisation_number: '0123',
  };
  const { body: product } = await grower.post('/products', fields);
  spray.products[0].product_id = product.id;
  await grower.post('/operations', spray);
  await grower.put(`/products/${product.id}`, { ...fields, name: 'Renamed', persistence_days: 2 });
  const { body } = await sendEdit(createEdit(3, '10:00'));
  expect(body.products).toMatchObject([
    { name: 'Own copper', authorisation_number: '0123', protection: [{ persistence_days: 10 }] },
  ]);
});

it('pages the register by date and filters it by type', async () => {
  for (const date of ['2024-06-02', '2024-06-03', '2024-06-01'])
    await grower.post('/operations', createSprayInput(vineyard, { date }));
  await grower.post('/operations', createSprayInput(vineyard, { type: 'pruning', products: [] }));
  const { body: firstPage } = await grower.get('/operations?type=spray&limit=2');
  const { body: secondPage } = await grower.get(
    `/operations?type=spray&limit=2&cursor=${firstPage.next}`,
  );
  expect([...firstPage.items, ...secondPage.items].map(({ date }) => date)).toEqual([
    '2024-06-03',
    '2024-06-02',
    '2024-06-01',
  ]);
  expect(secondPage.next).toBeNull();
});

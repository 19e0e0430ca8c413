import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import {
  createSprayInput,
  STORM_HOURS,
  setUpTestBackend,
  VINEYARD_FIELDS,
} from '../support/testBackend.ts';

const backend = setUpTestBackend();

describe('a new vineyard', () => {
  it('gets its time zone and a first farm', async () => {
    const grower = await backend.createUser();
    expect((await grower.post('/vineyards', VINEYARD_FIELDS)).body).toMatchObject({
      ...VINEYARD_FIELDS,
      time_zone: 'Europe/Rome',
      farm_name: 'My farm',
    });
  });

  it('shares the first farm with one created at the same moment', async () => {
    const grower = await backend.createUser();
    await Promise.all([
      grower.post('/vineyards', VINEYARD_FIELDS),
      grower.post('/vineyards', VINEYARD_FIELDS),
    ]);
    expect(await grower.listItems('/farms')).toHaveLength(1);
  });

  it('is run by the worker for all 14 models', async () => {
    const grower = await backend.createUser();
    const { body: vineyard } = await grower.post('/vineyards', VINEYARD_FIELDS);
    await backend.runJobs();
    expect(await grower.listItems(`/vineyards/${vineyard.id}/outputs`)).toHaveLength(14);
  });

  it.each([
    [90, 180],
    [-90, -180],
    [0, 0],
    [-34.9, 138.6],
    [27.7, 85.3],
  ])('is run at %f, %f', async (lat, lon) => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard({ lat, lon });
    expect(await grower.listItems(`/vineyards/${vineyard.id}/outputs`)).toHaveLength(14);
  });
});

describe('invalid input', () => {
  it.each([
    ['area_ha', 0],
    ['area_ha', '3'],
    ['lat', 91],
    ['lon', -181],
    ['variety_id', 'no-such-grape'],
    ['soil', 'lava'],
    ['name', '  '],
    ['name', 'a\0b'],
    ['planting_year', 2090],
    ['farm_id', 'not-an-id'],
  ])('%s = %j gets 422 and stores nothing', async (field, value) => {
    const grower = await backend.createUser();
    const response = await grower.post('/vineyards', { ...VINEYARD_FIELDS, [field]: value });
    expect(response).toMatchObject({
      status: 422,
      body: { fields: { [field]: expect.any(String) } },
    });
    expect([await grower.listItems('/vineyards'), await grower.listItems('/farms')]).toEqual([
      [],
      [],
    ]);
  });

  it('gets 422 for a malformed id', async () => {
    const grower = await backend.createUser();
    expect((await grower.get('/vineyards/1;DROP/outputs')).status).toBe(422);
  });

  it('gets 413 for a huge body', async () => {
    const grower = await backend.createUser();
    expect(
      (await grower.post('/vineyards', { ...VINEYARD_FIELDS, name: 'x'.repeat(2_000_000) })).status,
    ).toBe(413);
  });

  it("gets 422 for another grower's farm", async () => {
    const { vineyard } = await backend.createGrowerWithVineyard();
    const stranger = await backend.createUser();
    expect(
      (await stranger.post('/vineyards', { ...VINEYARD_FIELDS, farm_id: vineyard.farm_id })).status,
    ).toBe(422);
  });
});

describe('a moved vineyard', () => {
  it('shows nothing from its previous location', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard({ hours: STORM_HOURS });
    const { body } = await grower.put(`/vineyards/${vineyard.id}`, {
      ...vineyard,
      lat: -34.5,
      lon: 138.9,
    });
    expect(body).toMatchObject({
      time_zone: 'Australia/Adelaide',
      verdict: null,
      alarm_level: null,
    });
  });

  it('gets its new season from the start', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard();
    await grower.put(`/vineyards/${vineyard.id}`, { ...vineyard, lat: -34.5, lon: 138.9 });
    await backend.runJobs();
    expect(await backend.getOutput(grower, vineyard, 'phenology')).toMatchObject({
      value: 89,
      estimated_day_count: 0,
    });
  });
});

describe('observations', () => {
  it('run the models when added and when removed', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard();
    const { body } = await grower.post(`/vineyards/${vineyard.id}/observations`, {
      kind: 'stage',
      date: '2024-06-13',
      bbch: 65,
    });
    expect((await backend.getOutput(grower, vineyard, 'phenology')).value).toBe(65);
    await grower.delete(`/observations/${body.id}`);
    expect((await backend.getOutput(grower, vineyard, 'phenology')).value).toBe(71);
  });

  it('cannot be dated in the future', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard();
    expect(
      (
        await grower.post(`/vineyards/${vineyard.id}/observations`, {
          kind: 'rain',
          date: '2024-06-14',
          rain_mm: 5,
        })
      ).status,
    ).toBe(422);
  });
});

it('deletes the operations with their vineyard', async () => {
  const { grower, vineyard } = await backend.createGrowerWithVineyard();
  await grower.post('/operations', createSprayInput(vineyard));
  await grower.delete(`/vineyards/${vineyard.id}`);
  expect(
    await backend.queryRows('SELECT id FROM operations WHERE vineyard_id = $1', [vineyard.id]),
  ).toEqual([]);
});

it('compresses the outputs for a client that accepts gzip', async () => {
  const { grower, vineyard } = await backend.createGrowerWithVineyard();
  const url = `/vineyards/${vineyard.id}/outputs`;
  const headers = { authorization: `Bearer ${grower.token}`, 'accept-encoding': 'gzip' };
  const { rawPayload } = await backend.router.inject({ url, headers });
  expect(JSON.parse(gunzipSync(rawPayload))).toEqual((await grower.get(url)).body);
});

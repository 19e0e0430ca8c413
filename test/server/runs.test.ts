import { scheduleHourlyRound } from '@rowrose/server/runs/hourlyRound.ts';
import { refreshVineyard } from '@rowrose/server/runs/runVineyard.ts';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createHours,
  createSprayInput,
  STORM_HOURS,
  setUpTestBackend,
  VINEYARD_FIELDS,
} from '../support/testBackend.ts';

const backend = setUpTestBackend();

afterEach(() => vi.restoreAllMocks());

describe('alarms', () => {
  it('are sorted by level', async () => {
    const { grower } = await backend.createGrowerWithVineyard({
      hours: createHours('2024-06-14T12:00Z', 3, { temp_c: 37 }),
    });
    await backend.createVineyard(grower, { hours: STORM_HOURS });
    expect((await grower.listItems('/alarms')).map(({ level }) => level)).toEqual([
      'critical',
      'critical',
      'warning',
    ]);
  });

  it('list diseases first among those of one level and time', async () => {
    const { grower } = await backend.createGrowerWithVineyard({
      hours: [...STORM_HOURS, ...createHours('2024-06-18T10:00Z', 6, { temp_c: 37 })],
    });
    expect((await grower.listItems('/alarms')).map(({ model }) => model)).toEqual([
      'downy',
      'black_rot',
      'heat',
    ]);
  });

  it('stay listed after acknowledgement and another run', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard({ hours: STORM_HOURS });
    const { id } = await backend.findAlarm(grower, 'downy');
    await grower.patch(`/alarms/${id}`, { state: 'acknowledged' });
    await backend.runVineyard(vineyard);
    expect(await backend.findAlarm(grower, 'downy')).toMatchObject({ id, state: 'acknowledged' });
  });

  it('are not doubled by concurrent runs', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard();
    await backend.services.weather.overrideHours(vineyard, STORM_HOURS);
    await Promise.all(
      Array.from({ length: 6 }, () => refreshVineyard(backend.services, vineyard.id)),
    );
    expect((await grower.listItems('/alarms')).map(({ model }) => model).sort()).toEqual([
      'black_rot',
      'downy',
    ]);
  });
});

describe('a feed that dies during an alarm', () => {
  async function createOutage() {
    const { grower, vineyard } = await backend.createGrowerWithVineyard({
      hours: createHours('2024-06-12T16:00Z', 12, { rain_mm: 1.5 }),
    });
    backend.services.weather.isDown = true;
    await backend.setClock('2024-06-18T08:00Z');
    await backend.runVineyard(vineyard);
    return { grower, vineyard };
  }

  it('keeps the alarm open and adds the info alarm', async () => {
    const { grower } = await createOutage();
    expect(await backend.findAlarm(grower, 'downy')).toMatchObject({ level: 'critical' });
    expect(await backend.findAlarm(grower, 'weather')).toMatchObject({ level: 'info' });
  });

  it('keeps "data as of" and makes the verdict unknown', async () => {
    const { grower } = await createOutage();
    expect(await grower.listItems('/vineyards')).toMatchObject([
      { data_as_of: expect.stringContaining('2024-06-13T08:0'), verdict: { kind: 'unknown' } },
    ]);
  });

  it('still lets a spray resolve the alarm', async () => {
    const { grower, vineyard } = await createOutage();
    await grower.post('/operations', createSprayInput(vineyard, { date: '2024-06-18' }));
    expect(await backend.findAlarm(grower, 'downy')).toBeUndefined();
  });

  it('resolves the info alarm on recovery', async () => {
    const { grower, vineyard } = await createOutage();
    backend.services.weather.isDown = false;
    await backend.runVineyard(vineyard);
    expect(await backend.findAlarm(grower, 'weather')).toBeUndefined();
  });
});

describe('weather pulls', () => {
  it.each([
    ['2024-06-13T09:00Z', '2024-06-10'],
    ['2024-06-25T09:00Z', '2024-06-13'],
  ])('at %s start from %s', async (now, expectedDate) => {
    const { vineyard } = await backend.createGrowerWithVineyard();
    const fetchHours = vi.spyOn(backend.services.weather, 'fetchHours');
    await backend.setClock(now);
    await refreshVineyard(backend.services, vineyard.id);
    expect(fetchHours.mock.calls[0][0].startMs).toBe(Date.parse(expectedDate));
  });

  it('leave no trace of forecast rain that did not fall', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard({ hours: STORM_HOURS });
    await backend.setClock('2024-06-15T08:00Z');
    await backend.services.weather.overrideHours(vineyard, createHours('2024-06-14T16:00Z', 12));
    await refreshVineyard(backend.services, vineyard.id);
    expect((await backend.getOutput(grower, vineyard, 'downy')).infections).toEqual([]);
  });

  it('store missing and implausible values as unknown', async () => {
    const { vineyard } = await backend.createGrowerWithVineyard({
      hours: createHours('2024-06-13T05:00Z', 1, { temp_c: 999, rh_pct: null, rain_mm: 1.25 }),
    });
    const rows = await backend.queryRows(
      "SELECT * FROM weather_hours WHERE vineyard_id = $1 AND time = '2024-06-13T05:00Z'",
      [vineyard.id],
    );
    expect(rows).toMatchObject([
      { temp_c: null, rh_pct: null, rain_mm: 1.25, leaf_wet_min: null, source: 'generated' },
    ]);
  });

  it.each([
    ['2024-06-13T19:30Z', []],
    ['2024-06-13T20:30Z', ['weather']],
  ])('that never succeeded give, at %s, the alarms %j', async (now, expectedModels) => {
    const grower = await backend.createUser();
    backend.services.weather.isDown = true;
    const { body: vineyard } = await grower.post('/vineyards', VINEYARD_FIELDS);
    await backend.setClock(now);
    await backend.runVineyard(vineyard);
    expect((await grower.listItems('/alarms')).map(({ model }) => model)).toEqual(expectedModels);
  });
});

describe('a vineyard whose run throws', () => {
  async function breakVineyard(vineyard) {
    await backend.queryRows(
      "INSERT INTO varieties VALUES ('broken', 'Broken', '{}', 'estimated', 'null') ON CONFLICT DO NOTHING",
    );
    await backend.queryRows("UPDATE vineyards SET variety_id = 'broken' WHERE id = $1", [
      vineyard.id,
    ]);
  }

  it('does not stop the hourly round', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard();
    await breakVineyard(await backend.createVineyard(grower));
    await backend.runJobs();
    await backend.setClock('2024-06-13T09:00Z');
    await scheduleHourlyRound(backend.services, Infinity);
    await backend.runJobs();
    expect((await backend.getOutput(grower, vineyard, 'downy')).run_at).toContain(
      '2024-06-13T09:0',
    );
  });

  it('still saves a spray', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard();
    await breakVineyard(vineyard);
    expect((await grower.post('/operations', createSprayInput(vineyard))).status).toBe(200);
  });
});

it('spaces the pulls of a round to the configured rate', async () => {
  await backend.createGrowerWithVineyard();
  await backend.createGrowerWithVineyard();
  await backend.queryRows(
    'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );
  await scheduleHourlyRound(backend.services, 30);
  const [first, second] = await backend.queryRows(
    'SELECT run_at FROM graphile_worker.jobs ORDER BY run_at',
  );
  expect(Date.parse(second.run_at) - Date.parse(first.run_at)).toBe(2_000);
});

describe('with the worker stopped', () => {
  it('the health check reports overdue runs', async () => {
    await backend.queryRows('DELETE FROM vineyards');
    await backend.createGrowerWithVineyard();
    await backend.setClock('2024-06-13T10:30Z');
    expect(await backend.createClient().get('/health')).toEqual({
      status: 200,
      body: { status: 'behind', overdue_run_count: 1, overdue_weather_count: 1 },
    });
  });

  it('a stored all-clear is served as unknown after 12 h', async () => {
    const { grower, vineyard } = await backend.createGrowerWithVineyard();
    await backend.setClock('2024-06-13T21:00Z');
    expect((await backend.getOutput(grower, vineyard, 'downy')).verdict.kind).toBe('unknown');
  });
});

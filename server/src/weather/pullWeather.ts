import { findSeasonGrid, FORECAST_DAY_COUNT, MS_PER_DAY } from '@rowrose/agronomy';
import { queryOptionalRow, runInTransaction } from '../db/pool.ts';
import type { Services } from '../services.ts';
import { lockVineyard, type VineyardLocation } from '../vineyards/lockVineyard.ts';
import { storeWeather } from './weatherStore.ts';

interface PullTarget extends VineyardLocation {
  data_as_of: string | null;
  started_at: string;
}

const REPLACED_PAST_DAY_COUNT = 3;

function floorToUtcDay(epochMs: number): number {
  return Math.floor(epochMs / MS_PER_DAY) * MS_PER_DAY;
}

/** The first UTC midnight that lies after the last forecast day in every time zone. */
export function getForecastEndMs(nowMs: number): number {
  return floorToUtcDay(nowMs) + (FORECAST_DAY_COUNT + 2) * MS_PER_DAY;
}

function getPullStartMs(target: PullTarget, nowMs: number, isWholeSeason: boolean): number {
  const seasonStartMs = findSeasonGrid(nowMs, target.time_zone, target.lat).startMs;
  if (isWholeSeason || target.data_as_of === null) return floorToUtcDay(seasonStartMs);
  const gapStartMs = Math.max(seasonStartMs, Date.parse(target.data_as_of));
  return floorToUtcDay(Math.min(gapStartMs, nowMs - REPLACED_PAST_DAY_COUNT * MS_PER_DAY));
}

/** Replaces the last three days and the forecast, and fills any gap since the last successful pull. */
export async function pullWeather(
  { db, clock, weather: provider }: Services,
  vineyardId: string,
  isWholeSeason: boolean,
): Promise<void> {
  const target = await queryOptionalRow<PullTarget>(
    db,
    `SELECT id, lat, lon, time_zone, data_as_of, now()::text AS started_at
     FROM vineyards JOIN vineyard_states ON vineyard_id = id WHERE id = $1`,
    [vineyardId],
  );
  if (!target) return;

  const nowMs = clock.getNowMs();
  const { lat, lon } = target;
  const weather = await provider.fetchHours({
    lat,
    lon,
    startMs: getPullStartMs(target, nowMs, isWholeSeason),
    endMs: getForecastEndMs(nowMs),
  });
  if (weather.tempC.every(Number.isNaN))
    throw new Error(`${provider.name} returned no temperature values`);

  await runInTransaction(db, async (client) => {
    const vineyard = await lockVineyard(client, vineyardId);
    // The vineyard can be moved or deleted, or a later pull stored, while the request is in flight.
    if (vineyard?.lat !== lat || vineyard.lon !== lon) return;
    const latestPull = await queryOptionalRow(
      client,
      `UPDATE vineyard_states SET data_as_of = $2, pull_started_at = $3
       WHERE vineyard_id = $1 AND (pull_started_at IS NULL OR pull_started_at <= $3) RETURNING vineyard_id`,
      [vineyardId, new Date(nowMs), target.started_at],
    );
    if (latestPull) await storeWeather(client, vineyardId, weather, provider.name);
  });
}

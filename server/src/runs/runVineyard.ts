import {
  createWeatherCondition,
  planAlarmChanges,
  planNotifications,
  runModels,
} from '@rowrose/agronomy';
import { isDataStale } from '@rowrose/contract';
import type { PoolClient } from 'pg';
import { applyAlarmChanges } from '../alarms/alarmQueries.ts';
import { runInTransaction } from '../db/pool.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';
import { queueNotifications } from '../push/queueNotifications.ts';
import type { Services } from '../services.ts';
import { lockVineyard } from '../vineyards/lockVineyard.ts';
import { pullWeather } from '../weather/pullWeather.ts';
import { loadRunInput, type RunState } from './loadRunInput.ts';
import { storeRunResult } from './outputStore.ts';

/** Before the first successful pull, only the no-data alarm applies. */
async function runWithoutWeather(
  client: PoolClient,
  vineyardId: string,
  state: RunState,
  nowMs: number,
): Promise<void> {
  const condition = createWeatherCondition(isDataStale(state.locatedAt, nowMs));
  const changes = planAlarmChanges(state.openAlarms, [condition], {
    nowMs,
    dataAsOfMs: nowMs,
    previousRunAtMs: nowMs,
  });
  await client.query(
    'UPDATE vineyard_states SET run_at = $2, round_due_at = NULL WHERE vineyard_id = $1',
    [vineyardId, new Date(nowMs)],
  );
  await applyAlarmChanges(client, vineyardId, changes, nowMs);
  if (changes.some(({ kind }) => kind === 'opened'))
    await queueNotifications(client, vineyardId, ['weather']);
}

/** Runs the models on stored weather. Outputs, alarm changes and notifications commit together. */
export async function runVineyard({ db, clock }: Services, vineyardId: string): Promise<void> {
  await runInTransaction(db, async (client) => {
    const location = await lockVineyard(client, vineyardId);
    if (!location) return;
    const nowMs = clock.getNowMs();
    const { input, state } = await loadRunInput(client, location, nowMs);
    if (state.dataAsOf === null) return runWithoutWeather(client, vineyardId, state, nowMs);

    const dataAsOfMs = Date.parse(state.dataAsOf);
    const previousRunAtMs = Date.parse(state.runAt ?? state.locatedAt);
    const run = runModels({
      ...input,
      nowMs,
      dataAsOfMs,
      isDataStale: isDataStale(state.dataAsOf, nowMs),
    });
    const changes = planAlarmChanges(state.openAlarms, run.alarmConditions, {
      nowMs,
      dataAsOfMs,
      previousRunAtMs,
    });
    const { topics, history } = planNotifications(run, changes, state.notificationHistory, nowMs);
    await storeRunResult(client, vineyardId, run, history, nowMs);
    await applyAlarmChanges(client, vineyardId, changes, nowMs);
    await queueNotifications(client, vineyardId, topics);
  });
}

/** Runs after a saved change. It never rejects: a failed run is left to the worker. */
export async function runAfterChange(services: Services, vineyardId: string): Promise<void> {
  const logError = (error: unknown): void =>
    services.logger.error({ err: error, vineyardId }, 'Model run after a change failed');
  try {
    await runVineyard(services, vineyardId);
  } catch (error) {
    logError(error);
    await enqueueJob(services.db, 'refresh_vineyard', { vineyardId }).catch(logError);
  }
}

/** Pulls weather, then runs the models even if the pull failed. */
export async function refreshVineyard(
  services: Services,
  vineyardId: string,
  { isWholeSeason = false } = {},
): Promise<{ isPullSuccessful: boolean }> {
  let isPullSuccessful = true;
  try {
    await pullWeather(services, vineyardId, isWholeSeason);
  } catch (error) {
    isPullSuccessful = false;
    services.logger.warn({ err: error, vineyardId }, 'Weather pull failed');
  }
  await runVineyard(services, vineyardId);
  return { isPullSuccessful };
}

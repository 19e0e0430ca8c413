import {
  findSeasonGrid,
  type AlarmSnapshot,
  type NotificationHistory,
  type RunInput,
  type RunObservation,
  type RunOperation,
  type RunVineyard,
} from '@rowrose/agronomy';
import { convertDoseToPerHectare, type OperationProduct } from '@rowrose/contract';
import { queryRow, type Queryable } from '../db/pool.ts';
import { SELECT_OPERATION_PRODUCTS } from '../operations/operationQueries.ts';
import type { VineyardLocation } from '../vineyards/lockVineyard.ts';
import { getForecastEndMs } from '../weather/pullWeather.ts';
import { loadWeather } from '../weather/weatherStore.ts';

export interface RunState {
  locatedAt: string;
  dataAsOf: string | null;
  runAt: string | null;
  notificationHistory: NotificationHistory | null;
  openAlarms: AlarmSnapshot[];
}

interface RunInputRow extends RunState {
  vineyard: RunVineyard;
  operations: (Omit<RunOperation, 'products'> & { products: OperationProduct[] })[];
  observations: RunObservation[];
}

type StoredRunInput = Pick<RunInput, 'vineyard' | 'weather' | 'operations' | 'observations'>;

// One statement for everything but the weather, since round trips dominate the cost of a run.
const SELECT_RUN_INPUT = `
  SELECT
    located_at AS "locatedAt", data_as_of AS "dataAsOf", run_at AS "runAt",
    notification_history AS "notificationHistory",
    json_build_object(
      'lat', lat, 'lon', lon, 'timeZone', time_zone, 'areaHa', area_ha, 'soil', soil,
      'irrigated', irrigated, 'expectedYieldTHa', expected_yield_t_ha,
      'phenologyParams', phenology_params, 'calibration', calibration,
      'blackRotAdvice', black_rot_advice, 'greyMouldAdvice', grey_mould_advice,
      'createdAtMs', extract(epoch FROM created_at) * 1000
    ) AS vineyard,
    (SELECT coalesce(json_agg(json_build_object(
        'id', id, 'type', type, 'date', date, 'startedAtMs', extract(epoch FROM started_at) * 1000,
        'areaHa', area_ha, 'waterLHa', water_l_ha, 'harvestBrix', harvest_brix,
        'products', (${SELECT_OPERATION_PRODUCTS})
      ) ORDER BY started_at, id), '[]')
     FROM operations WHERE vineyard_id = $1 AND date >= $2) AS operations,
    (SELECT coalesce(json_agg(json_build_object(
        'kind', kind, 'date', date, 'bbch', bbch, 'rain_mm', rain_mm, 'disease', disease,
        'found', found, 'createdAtMs', extract(epoch FROM created_at) * 1000
      ) ORDER BY date, created_at), '[]')
     FROM observations WHERE vineyard_id = $1 AND date >= $2) AS observations,
    (SELECT coalesce(json_agg(json_build_object(
        'model', model, 'level', level, 'state', state, 'lowSinceMs', extract(epoch FROM low_since) * 1000
      )), '[]')
     FROM alarms WHERE vineyard_id = $1 AND closed_at IS NULL) AS "openAlarms"
  FROM vineyards
  JOIN vineyard_states ON vineyard_states.vineyard_id = vineyards.id
  JOIN varieties ON varieties.id = vineyards.variety_id
  WHERE vineyards.id = $1`;

/** Loads the engine's input for the season that contains `nowMs`, and the previous run's state. */
export async function loadRunInput(
  db: Queryable,
  location: VineyardLocation,
  nowMs: number,
): Promise<{ input: StoredRunInput; state: RunState }> {
  const grid = findSeasonGrid(nowMs, location.time_zone, location.lat);
  const { vineyard, operations, observations, ...state } = await queryRow<RunInputRow>(
    db,
    SELECT_RUN_INPUT,
    [location.id, grid.dates[0]],
  );
  const input: StoredRunInput = {
    vineyard,
    observations,
    weather: await loadWeather(db, location.id, grid.startMs, getForecastEndMs(nowMs)),
    operations: operations.map((operation) => ({
      ...operation,
      products: operation.products.map((product) => ({
        ...product,
        amountPerHa: convertDoseToPerHectare(product, operation.waterLHa),
      })),
    })),
  };
  return { input, state };
}

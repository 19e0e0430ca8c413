import { listRainDates, type NotificationHistory, type RunResult } from '@rowrose/agronomy';
import {
  formatStage,
  MODEL_NAMES,
  type ModelOutput,
  type VineyardOutputs,
} from '@rowrose/contract';
import { queryRow, queryRows, type Queryable } from '../db/pool.ts';

type OutputRow = Pick<ModelOutput, 'id' | 'model' | 'value' | 'stage' | 'series' | 'reason'> & {
  details: object;
};

interface OutputsRow extends Omit<VineyardOutputs, 'items'> {
  run_at: string;
  outputs: OutputRow[];
}

/** Replaces the vineyard's outputs and run summary. */
export async function storeRunResult(
  db: Queryable,
  vineyardId: string,
  run: RunResult,
  history: NotificationHistory,
  nowMs: number,
): Promise<void> {
  const outputs = run.results.map(({ model, value, series, reason, ...details }) => ({
    model,
    value,
    series,
    advice: reason,
    details,
  }));
  await queryRows(
    db,
    `WITH summary AS (
       UPDATE vineyard_states
       SET run_at = $2, round_due_at = NULL, bbch = $5, verdict = $6, sugar = $7,
           leaf_wetness_estimated = $8, rain_dates = $9, notification_history = $10
       WHERE vineyard_id = $1
     )
     INSERT INTO model_outputs (vineyard_id, run_at, stage, model, value, series, advice, details)
     SELECT $1, $2, $3, model, value, series, advice, details
     FROM json_to_recordset($4) AS output (model text, value float, series json, advice json, details json)
     ON CONFLICT (vineyard_id, model) DO UPDATE
     SET run_at = $2, stage = $3, value = excluded.value, series = excluded.series,
         advice = excluded.advice, details = excluded.details`,
    [
      vineyardId,
      new Date(nowMs),
      formatStage(run.phenology.value),
      JSON.stringify(outputs),
      run.phenology.value,
      run.verdict,
      run.phenology.sugar,
      run.season.isLeafWetnessEstimated,
      listRainDates(run.season),
      history,
    ],
  );
}

/** Reads the summary and the outputs in one snapshot. `advice` is left empty for the caller to format. */
export async function loadOutputs(db: Queryable, vineyardId: string): Promise<VineyardOutputs> {
  const { outputs, run_at, ...summary } = await queryRow<OutputsRow>(
    db,
    `SELECT data_as_of, run_at, verdict, leaf_wetness_estimated, to_json(rain_dates) AS rain_dates,
            (SELECT coalesce(json_agg(json_build_object(
                'id', id, 'model', model, 'value', value, 'stage', stage, 'series', series,
                'reason', advice, 'details', details
              ) ORDER BY array_position($2, model)), '[]')
             FROM model_outputs WHERE vineyard_id = $1) AS outputs
     FROM vineyard_states WHERE vineyard_id = $1`,
    [vineyardId, MODEL_NAMES],
  );
  const items = outputs.map(
    ({ details, ...columns }) =>
      ({ ...columns, ...details, vineyard_id: vineyardId, run_at, advice: '' }) as ModelOutput,
  );
  return { ...summary, items };
}

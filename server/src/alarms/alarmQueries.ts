import type { AlarmChange } from '@rowrose/agronomy';
import { alarmModelSchema, type Alarm, type AlarmQuery } from '@rowrose/contract';
import { queryOptionalRow, queryRows, type Queryable } from '../db/pool.ts';
import { createNotFoundError } from '../http/errors.ts';

// The `weather` alarm has no model output, so its reason is built from data_as_of.
const SELECT_PERMITTED_ALARMS = `
  SELECT alarms.*, states.data_as_of, vineyards.name AS vineyard_name, vineyards.time_zone,
         farms.owner_id, owners.display_name AS owner_name,
         coalesce(
           (SELECT advice FROM model_outputs outputs
            WHERE outputs.vineyard_id = alarms.vineyard_id AND outputs.model = alarms.model),
           json_build_object(
             'code', 'data_stale',
             'since', to_char(states.data_as_of AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"')
           )
         ) AS reason
  FROM list_permitted_vineyards($1) permitted
  JOIN alarms ON alarms.vineyard_id = permitted.vineyard_id
  JOIN vineyard_states states ON states.vineyard_id = permitted.vineyard_id
  JOIN vineyards ON vineyards.id = permitted.vineyard_id
  JOIN farms ON farms.id = vineyards.farm_id
  JOIN users owners ON owners.id = farms.owner_id`;

/** Sorted by level, then newest first, then diseases first. A null `limit` returns all. */
export function listOpenAlarms(
  db: Queryable,
  userId: string,
  filters: AlarmQuery,
  limit: number | null,
  offset: number,
): Promise<Alarm[]> {
  return queryRows<Alarm>(
    db,
    `${SELECT_PERMITTED_ALARMS}
     WHERE closed_at IS NULL
       AND ($2::uuid IS NULL OR farms.owner_id = $2) AND ($3::uuid IS NULL OR vineyards.id = $3)
     ORDER BY level DESC, opened_at DESC, array_position($6::text[], alarms.model), alarms.id
     LIMIT $4 OFFSET $5`,
    [userId, filters.grower_id, filters.vineyard_id, limit, offset, alarmModelSchema.options],
  );
}

export async function getAlarm(db: Queryable, userId: string, alarmId: string): Promise<Alarm> {
  const alarm = await queryOptionalRow<Alarm>(
    db,
    `${SELECT_PERMITTED_ALARMS} WHERE alarms.id = $2`,
    [userId, alarmId],
  );
  if (!alarm) throw createNotFoundError('alarm');
  return alarm;
}

export async function applyAlarmChanges(
  db: Queryable,
  vineyardId: string,
  changes: AlarmChange[],
  nowMs: number,
): Promise<void> {
  const now = new Date(nowMs);
  for (const { kind, alarm } of changes) {
    const values = [vineyardId, alarm.model, alarm.level, alarm.state];
    if (kind === 'opened') {
      await db.query(
        `INSERT INTO alarms (vineyard_id, model, level, peak_level, state, opened_at)
         VALUES ($1, $2, $3, $3, $4, $5)`,
        [...values, now],
      );
    } else {
      await db.query(
        `UPDATE alarms
         SET level = $3, peak_level = greatest(peak_level, $3), state = $4, closed_at = $5, low_since = $6
         WHERE vineyard_id = $1 AND model = $2 AND closed_at IS NULL`,
        [
          ...values,
          kind === 'resolved' ? now : null,
          alarm.lowSinceMs === null ? null : new Date(alarm.lowSinceMs),
        ],
      );
    }
  }
}

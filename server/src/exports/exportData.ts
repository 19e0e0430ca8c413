import { findSeasonGrid, runSeasonPhenology } from '@rowrose/agronomy';
import {
  getLocalTimeMs,
  type Alarm,
  type AlarmLevel,
  type ExportJob,
  type Operation,
  type StageDate,
  type Vineyard,
} from '@rowrose/contract';
import { queryRows, type Queryable } from '../db/pool.ts';
import { OPERATION_COLUMNS } from '../operations/operationQueries.ts';
import { loadRunInput } from '../runs/loadRunInput.ts';

export type DateRange = Pick<ExportJob, 'from' | 'to'>;
export type ReportedAlarm = Pick<Alarm, 'model' | 'opened_at' | 'closed_at'> & {
  peak_level: AlarmLevel;
};

export interface ExportedOperation extends Operation {
  /** The modelled stage on `date`; null for a season without stored weather. */
  bbch: number | null;
}

/** The stages of one season that had been reached by `to`. */
interface SeasonStages extends DateRange {
  stages: StageDate[];
}

const OPERATION_BATCH_SIZE = 200;
/** With more days filled from the cosine climate, a season's stages are too uncertain to report. */
const MAX_ESTIMATED_DAY_COUNT = 30;

/** Recomputes the stages of each season in `range` since the vineyard was added. */
async function loadSeasonStages(
  db: Queryable,
  vineyard: Vineyard,
  range: DateRange,
  nowMs: number,
): Promise<SeasonStages[]> {
  const { time_zone: timeZone, lat } = vineyard;
  const firstSeasonStartMs = findSeasonGrid(
    Math.min(nowMs, Date.parse(vineyard.created_at)),
    timeZone,
    lat,
  ).startMs;
  const endMs = Math.min(nowMs, getLocalTimeMs(range.to, '23:59', timeZone));
  const seasons: SeasonStages[] = [];
  let startMs = Math.max(firstSeasonStartMs, getLocalTimeMs(range.from, '00:00', timeZone));
  while (startMs <= endMs) {
    const grid = findSeasonGrid(startMs, timeZone, lat);
    const runAtMs = Math.min(endMs, grid.endMs - 1);
    const { input } = await loadRunInput(db, vineyard, runAtMs);
    const { phenology, season } = runSeasonPhenology({
      ...input,
      nowMs: runAtMs,
      dataAsOfMs: runAtMs,
      isDataStale: false,
    });
    if (phenology.estimated_day_count <= MAX_ESTIMATED_DAY_COUNT) {
      const to = grid.dates[season.today];
      seasons.push({
        from: grid.dates[0],
        to,
        stages: phenology.stages.filter(({ date }) => date <= to),
      });
    }
    startMs = grid.endMs;
  }
  return seasons;
}

function findStageOn(seasons: SeasonStages[], date: string): number | null {
  const season = seasons.find(({ from, to }) => from <= date && date <= to);
  return season ? (season.stages.findLast((stage) => stage.date <= date)?.bbch ?? 0) : null;
}

/** Streams the vineyard's operations in `range`, oldest first. `db` must be in a transaction. */
async function* readOperations(
  db: Queryable,
  vineyardId: string,
  range: DateRange,
  seasons: SeasonStages[],
): AsyncGenerator<ExportedOperation> {
  await db.query(
    `DECLARE exported_operations NO SCROLL CURSOR FOR
     SELECT ${OPERATION_COLUMNS} FROM operations
     WHERE vineyard_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date, started_at, id`,
    [vineyardId, range.from, range.to],
  );
  let batch: Operation[];
  do {
    batch = (await db.query<Operation>(`FETCH ${OPERATION_BATCH_SIZE} FROM exported_operations`))
      .rows;
    for (const operation of batch)
      yield { ...operation, bbch: findStageOn(seasons, operation.date) };
  } while (batch.length === OPERATION_BATCH_SIZE);
  await db.query('CLOSE exported_operations');
}

/** The alarms that were open at some time in `range`. */
function loadAlarms(db: Queryable, vineyard: Vineyard, range: DateRange): Promise<ReportedAlarm[]> {
  return queryRows<ReportedAlarm>(
    db,
    `SELECT model, peak_level, opened_at, closed_at FROM alarms
     WHERE vineyard_id = $1 AND opened_at <= $3 AND (closed_at IS NULL OR closed_at >= $2)
     ORDER BY opened_at, model`,
    [
      vineyard.id,
      new Date(getLocalTimeMs(range.from, '00:00', vineyard.time_zone)),
      new Date(getLocalTimeMs(range.to, '23:59:59', vineyard.time_zone)),
    ],
  );
}

/** One vineyard's part of an export. `operations` must be consumed before the next section. */
export interface VineyardSection {
  vineyard: Vineyard;
  stages: StageDate[];
  loadAlarms: () => Promise<ReportedAlarm[]>;
  operations: AsyncIterable<ExportedOperation>;
}

export async function* readSections(
  db: Queryable,
  vineyards: Vineyard[],
  range: DateRange,
  nowMs: number,
): AsyncGenerator<VineyardSection> {
  for (const vineyard of vineyards) {
    const seasons = await loadSeasonStages(db, vineyard, range, nowMs);
    yield {
      vineyard,
      stages: seasons.flatMap(({ stages }) => stages).filter(({ date }) => date >= range.from),
      loadAlarms: () => loadAlarms(db, vineyard, range),
      operations: readOperations(db, vineyard.id, range, seasons),
    };
  }
}

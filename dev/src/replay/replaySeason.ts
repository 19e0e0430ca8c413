import {
  describeInfection,
  findSeasonGrid,
  MS_PER_HOUR,
  planAlarmChanges,
  planNotifications,
  runModels,
  type AlarmSnapshot,
  type HourlyWeather,
  type NotificationHistory,
  type RunOperation,
  type RunResult,
  type RunVineyard,
} from '@rowrose/agronomy';
import {
  ALARM_FAMILY_BY_MODEL,
  getLocalTimeMs,
  type AlarmModel,
  type Disease,
} from '@rowrose/contract';
import { createSprayOperation } from './runFixtures.ts';
import type { SprayPolicy } from './sprayPolicies.ts';

export interface ReplayResult {
  stages: { bbch: number; date: string }[];
  infections: {
    model: Disease;
    start: string;
    end: string;
    peak: number;
    critical: boolean;
    primary: boolean;
    protected: boolean;
    outlasted: boolean;
  }[];
  sprays: string[];
  /** The number of steps that notify about a disease. */
  pushes: number;
}

const STEP_LOCAL_TIME = '08:00';

/** One step per day of the season that contains the middle of `weather`. */
function listStepTimesMs(weather: HourlyWeather, { timeZone, lat }: RunVineyard): number[] {
  const endMs = weather.startMs + weather.tempC.length * MS_PER_HOUR;
  const grid = findSeasonGrid((weather.startMs + endMs) / 2, timeZone, lat);
  return grid.dates
    .slice(0, grid.dayCount)
    .map((date) => getLocalTimeMs(date, STEP_LOCAL_TIME, timeZone))
    .filter((timeMs) => timeMs >= weather.startMs && timeMs < endMs);
}

function listInfections({ diseaseRuns, season }: RunResult): ReplayResult['infections'] {
  return diseaseRuns.flatMap(({ assessment, result }) =>
    assessment.infections.map((infection) => {
      const { start, end, peak, level, primary, protection } = describeInfection(
        assessment,
        season,
        infection,
      );
      const outlasted = protection === 'outlasted';
      return {
        model: result.model,
        start,
        end,
        peak,
        critical: level === 'critical',
        primary,
        protected: protection === 'protected' || outlasted,
        outlasted,
      };
    }),
  );
}

export function replaySeason(
  weather: HourlyWeather,
  vineyard: RunVineyard,
  planPass: SprayPolicy,
): ReplayResult {
  const stepTimesMs = listStepTimesMs(weather, vineyard);
  if (stepTimesMs.length === 0)
    throw new Error(`The weather file has no hour at ${STEP_LOCAL_TIME} local time.`);
  const operations: RunOperation[] = [];
  const openAlarms = new Map<AlarmModel, AlarmSnapshot>();
  let history: NotificationHistory | null = null;
  let previousRunAtMs = 0;
  let pushCount = 0;

  function runAt(nowMs: number): RunResult {
    const run = runModels({
      nowMs,
      dataAsOfMs: nowMs,
      isDataStale: false,
      vineyard,
      weather,
      operations,
      observations: [],
    });
    const changes = planAlarmChanges([...openAlarms.values()], run.alarmConditions, {
      nowMs,
      dataAsOfMs: nowMs,
      previousRunAtMs,
    });
    for (const { kind, alarm } of changes) {
      if (kind === 'resolved') openAlarms.delete(alarm.model);
      else openAlarms.set(alarm.model, alarm);
    }
    const notifications = planNotifications(run, changes, history, nowMs);
    if (
      notifications.topics.some(
        (topic) => topic === 'spray' || ALARM_FAMILY_BY_MODEL[topic] === 'diseases',
      )
    )
      pushCount++;
    history = notifications.history;
    previousRunAtMs = nowMs;
    return run;
  }

  stepTimesMs.forEach((nowMs, index) => {
    const pass = planPass(runAt(nowMs), nowMs);
    if (!pass || pass.timeMs >= (stepTimesMs.at(index + 1) ?? nowMs + 1)) return;
    operations.push(createSprayOperation(pass, vineyard.timeZone));
    // The server also runs the models after each logged spray.
    runAt(pass.timeMs);
  });

  const finalRun = runAt(previousRunAtMs);
  return {
    stages: finalRun.phenology.stages
      .filter(({ basis }) => basis === 'modelled')
      .map(({ bbch, date }) => ({ bbch, date })),
    infections: listInfections(finalRun),
    sprays: operations.map(({ startedAtMs }) => new Date(startedAtMs).toISOString()),
    pushes: pushCount,
  };
}

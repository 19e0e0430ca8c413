export { planAlarmChanges, type AlarmChange, type AlarmSnapshot } from './alarms/alarmChanges.ts';
export { createWeatherCondition } from './alarms/alarmConditions.ts';
export {
  planNotifications,
  type NotificationHistory,
  type NotificationTopic,
} from './alarms/notifications.ts';
export { clampValue, HOURS_PER_DAY, MS_PER_DAY, MS_PER_HOUR, roundToTenth } from './numeric.ts';
export { predictStages } from './phenology/predictStages.ts';
export * from './runInput.ts';
export { runModels, runSeasonPhenology, type RunResult } from './runModels.ts';
export { FORECAST_DAY_COUNT } from './season/buildSeason.ts';
export { estimateMeanTempC } from './season/cosineClimate.ts';
export { listRainDates } from './season/rainDates.ts';
export { findSeasonGrid, getSeasonGrid, type SeasonGrid } from './season/seasonGrid.ts';
export type { PhenologyParams } from './varieties/phenologyParams.ts';
export { VARIETIES, type CalibratedVariety } from './varieties/varieties.ts';
export { describeInfection } from './verdicts/describeInfection.ts';

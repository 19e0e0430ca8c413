import { createHourlyWeather, runModels, VARIETIES } from '@rowrose/agronomy';

export const HOUR_MS = 3_600_000;
const SEASON_START_MS = Date.parse('2024-01-01T00:00Z');
const SEASON_HOUR_COUNT = 380 * 24;

/** `06-10T08` → epoch milliseconds in 2024, UTC. */
export function parseTime(time) {
  return Date.parse(`2024-${time}:00Z`);
}

export function formatTimestamp(time) {
  return new Date(parseTime(time)).toISOString();
}

/** A dry, calm year at a constant temperature, overridden by `periods`. */
export function createWeather(periods = [], tempC = 14) {
  const weather = createHourlyWeather(SEASON_START_MS, SEASON_HOUR_COUNT);
  weather.tempC.fill(tempC);
  weather.rhPct.fill(50);
  weather.rainMm.fill(0);
  weather.windMs.fill(1);
  for (const { from, hours, ...values } of periods) {
    const start = (parseTime(from) - SEASON_START_MS) / HOUR_MS;
    for (const [name, value] of Object.entries(values))
      weather[name].fill(value, start, start + hours);
  }
  return weather;
}

export function createOperation(type, time, fields = {}) {
  return {
    id: `${type} ${time}`,
    type,
    date: `2024-${time.slice(0, 5)}`,
    startedAtMs: parseTime(time),
    areaHa: 5,
    waterLHa: null,
    harvestBrix: null,
    products: [],
    ...fields,
  };
}

export function createProduct({
  targets = ['downy'],
  persistenceDays = 10,
  rainfastnessMm = 30,
  ...fields
} = {}) {
  const protection = targets.map((target) => ({
    target,
    persistence_days: persistenceDays,
    rainfastness_mm: rainfastnessMm,
  }));
  return {
    name: 'Copper',
    category: 'protection',
    protection,
    amountPerHa: 2,
    n_pct: null,
    p_pct: null,
    k_pct: null,
    ...fields,
  };
}

export function createSpray(time, { areaHa = 5, ...product } = {}) {
  return createOperation('spray', time, { areaHa, products: [createProduct(product)] });
}

export function createObservation(time, fields) {
  return { date: `2024-${time.slice(0, 5)}`, createdAtMs: parseTime(time), ...fields };
}

/**
 * Runs 5 ha of Merlot at 45° N, 0° E in UTC. At the default 14 °C, the vines reach BBCH 13 on
 * 26 March, 57 on 9 May, 65 on 30 May, 71 on 10 June, 77 on 8 July and 81 on 22 August.
 */
export function runScenario({ now, periods, tempC, vineyard, ...input }) {
  const merlot = VARIETIES.find(({ id }) => id === 'merlot');
  const run = runModels({
    nowMs: parseTime(now),
    dataAsOfMs: parseTime(now),
    isDataStale: false,
    weather: createWeather(periods, tempC),
    operations: [],
    observations: [],
    vineyard: {
      lat: 45,
      lon: 0,
      timeZone: 'UTC',
      areaHa: 5,
      phenologyParams: merlot.phenology_params,
      calibration: merlot.calibration,
      soil: 'loam',
      irrigated: false,
      expectedYieldTHa: null,
      blackRotAdvice: true,
      greyMouldAdvice: true,
      createdAtMs: 0,
      ...vineyard,
    },
    ...input,
  });
  return { ...run, ...Object.fromEntries(run.results.map((result) => [result.model, result])) };
}

export function getAlarmStatus(run, model) {
  return run.alarmConditions.find((condition) => condition.model === model).status;
}

import type { CalibratedVariety, RunOperation, RunVineyard } from '@rowrose/agronomy';
import { getLocalDate, type Coordinates } from '@rowrose/contract';
import { findTimeZone } from '@rowrose/server/vineyards/timeZone.ts';
import type { PlannedPass } from './sprayPolicies.ts';

const AREA_HA = 1;
const PERSISTENCE_DAYS = 10;
const RAINFASTNESS_MM = 30;

export function createRunVineyard(
  { lat, lon }: Coordinates,
  variety: CalibratedVariety,
): RunVineyard {
  return {
    lat,
    lon,
    timeZone: findTimeZone({ lat, lon }),
    areaHa: AREA_HA,
    phenologyParams: variety.phenology_params,
    calibration: variety.calibration,
    soil: 'loam',
    irrigated: false,
    expectedYieldTHa: null,
    blackRotAdvice: true,
    greyMouldAdvice: true,
    createdAtMs: 0,
  };
}

/** A whole-area spray with a product of 10 days and 30 mm. */
export function createSprayOperation(
  { timeMs, targets }: PlannedPass,
  timeZone: string,
): RunOperation {
  const protection = targets.map((target) => ({
    target,
    persistence_days: PERSISTENCE_DAYS,
    rainfastness_mm: RAINFASTNESS_MM,
  }));
  return {
    id: String(timeMs),
    type: 'spray',
    date: getLocalDate(timeMs, timeZone),
    startedAtMs: timeMs,
    areaHa: AREA_HA,
    waterLHa: null,
    harvestBrix: null,
    products: [
      {
        name: 'Fungicide',
        category: 'protection',
        protection,
        amountPerHa: 1,
        n_pct: null,
        p_pct: null,
        k_pct: null,
      },
    ],
  };
}

export const LEAF_DRY = 0;
export const LEAF_WET = 1;
export const LEAF_UNKNOWN = 2;

// Estimates. Against the Changins leaf sensor, "RH >= 87 or rain" classifies 89% of hours correctly.
export const WETTING_RAIN_MM = 0.2;
const WET_SENSOR_MINUTES = 30;
const WET_RH_PCT = 87;

export function classifyLeafState(sensorMinutes: number, rhPct: number, rainMm: number): number {
  if (rainMm >= WETTING_RAIN_MM) return LEAF_WET;
  if (!Number.isNaN(sensorMinutes))
    return sensorMinutes >= WET_SENSOR_MINUTES ? LEAF_WET : LEAF_DRY;
  if (rhPct >= WET_RH_PCT) return LEAF_WET;
  return Number.isNaN(rhPct) || Number.isNaN(rainMm) ? LEAF_UNKNOWN : LEAF_DRY;
}

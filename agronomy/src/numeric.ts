export const MS_PER_HOUR = 3_600_000;
export const HOURS_PER_DAY = 24;
export const MS_PER_DAY = HOURS_PER_DAY * MS_PER_HOUR;

/** Tolerance for comparing a floating-point sum with a decimal threshold. */
export const SUM_TOLERANCE = 1e-6;

/** `[x, y]` points in ascending order of x. */
export type Curve = readonly (readonly [x: number, y: number])[];

/** Piecewise-linear interpolation, constant beyond the end points of `curve`. */
export function interpolateCurve(curve: Curve, x: number): number {
  if (x <= curve[0][0]) return curve[0][1];
  for (let index = 1; index < curve.length; index++) {
    const upper = curve[index];
    if (x <= upper[0]) {
      const lower = curve[index - 1];
      return lower[1] + ((x - lower[0]) * (upper[1] - lower[1])) / (upper[0] - lower[0]);
    }
  }
  return curve[curve.length - 1][1];
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Converts NaN, the engine's unknown, to null, the API's unknown. */
export function roundOrNull(value: number): number | null {
  return Number.isNaN(value) ? null : roundToTenth(value);
}

/** The maximum of non-negative `values` in `[start, end)`, ignoring NaN; 0 for an empty range. */
export function findMaximum(values: Float64Array, start: number, end: number): number {
  let maximum = 0;
  for (let index = start; index < end; index++) {
    if (values[index] > maximum) maximum = values[index];
  }
  return maximum;
}

/** Interpolates, in place, each run of at most `maxGapLength` NaN values between known values. */
export function interpolateGaps(values: Float64Array, maxGapLength: number): void {
  let previousIndex = -1;
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) continue;
    const gapLength = index - previousIndex - 1;
    if (gapLength > 0 && gapLength <= maxGapLength && previousIndex >= 0) {
      const step = (values[index] - values[previousIndex]) / (gapLength + 1);
      for (let offset = 1; offset <= gapLength; offset++) {
        values[previousIndex + offset] = values[previousIndex] + step * offset;
      }
    }
    previousIndex = index;
  }
}

/** Running sum of the daily degrees between `baseC` and `upperC`, including each day itself. */
export function accumulateDegreeDays(
  meanTempC: Float64Array,
  baseC: number,
  upperC = Infinity,
): Float64Array {
  const sums = new Float64Array(meanTempC.length);
  let sum = 0;
  for (let day = 0; day < sums.length; day++) {
    sum += clampValue(meanTempC[day], baseC, upperC) - baseC;
    sums[day] = sum;
  }
  return sums;
}
